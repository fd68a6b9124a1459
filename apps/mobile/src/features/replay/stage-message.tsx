import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { dark, space } from '@/theme';

/** Covers the stage until there is a video to show. */
export function StageMessage({ preparing }: { preparing: boolean }): ReactNode {
  return (
    <View accessible style={[StyleSheet.absoluteFill, styles.message]}>
      <ActivityIndicator color={dark.accent} />
      <Text variant="small" ink="muted" centred>
        {preparing ? 'Preparing your video…' : 'Loading your video…'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    backgroundColor: dark.well,
  },
});
