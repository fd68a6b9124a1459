import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import { corner, usePalette } from '@/theme';

interface VideoThumbnailProps {
  /** Undefined where the video was sent from another phone. */
  fileName: string | undefined;
  style: StyleProp<ViewStyle>;
}

/** A frame of a kept video, whole, over a blurred copy. An icon stands in where there is none. */
export function VideoThumbnail({ fileName, style }: VideoThumbnailProps): ReactNode {
  const palette = usePalette();
  const { videos } = useLogbook();
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', fileName],
    queryFn: fileName === undefined ? skipToken : () => videos.thumbnailOf(fileName),
    staleTime: Infinity,
  });

  return (
    <View
      accessible
      role="img"
      aria-label="Your video"
      style={[styles.frame, { backgroundColor: palette.well }, style]}
    >
      <Icon name="videocam" ink="muted" size={28} />
      {uri !== undefined && (
        <>
          <Image source={{ uri }} blurRadius={24} style={StyleSheet.absoluteFill} />
          <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        </>
      )}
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
