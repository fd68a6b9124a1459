import { PACE_COLOURS } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { corner, dark, space } from '@/theme';

/** What the bar path's colours mean. It lies in a corner of the video. */
export function PaceKey(): ReactNode {
  return (
    <View aria-hidden style={styles.key}>
      <Text variant="caption" allowFontScaling={false}>
        Bar slower
      </Text>
      <View style={styles.scale}>
        {Object.values(PACE_COLOURS).map((colour) => (
          <View key={colour} style={[styles.swatch, { backgroundColor: colour }]} />
        ))}
      </View>
      <Text variant="caption" allowFontScaling={false}>
        faster
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    backgroundColor: dark.scrim,
    pointerEvents: 'none',
  },
  scale: { flexDirection: 'row', overflow: 'hidden', borderRadius: corner.pill },
  swatch: { width: space.md, height: space.xs },
});
