import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { corner, usePalette } from '@/theme';

interface StillProps {
  source: ImageSource | undefined;
  style: StyleProp<ViewStyle>;
  onError?: () => void;
}

/** A frame of a video, whole, over a blurred copy. An icon stands in where there is none. */
export function Still({ source, style, onError }: StillProps): ReactNode {
  const palette = usePalette();
  const picture = { source, recyclingKey: source?.uri, style: StyleSheet.absoluteFill };
  return (
    <View
      accessible
      role="img"
      aria-label="Your video"
      style={[styles.frame, { backgroundColor: palette.well }, style]}
    >
      <Icon name="videocam" ink="muted" size={24} />
      <Image {...picture} blurRadius={24} />
      <Image {...picture} contentFit="contain" onError={onError} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
  },
});
