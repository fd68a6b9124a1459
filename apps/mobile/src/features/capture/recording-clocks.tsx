import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { corner, dark, space } from '@/theme';

/** Large enough to read from the bar. */
export function Countdown({ seconds }: { seconds: number }): ReactNode {
  return (
    <View accessible role="timer" aria-label={`Recording in ${seconds}`} style={styles.countdown}>
      <Text variant="distant" ink="accent" allowFontScaling={false}>
        {seconds}
      </Text>
    </View>
  );
}

export function TimeLeft({ seconds }: { seconds: number }): ReactNode {
  return (
    <View accessible role="timer" style={styles.timeLeft}>
      <View style={styles.light} />
      <Text variant="heading">{seconds} s left</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    width: 220,
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: dark.scrim,
  },
  timeLeft: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
    backgroundColor: dark.scrim,
  },
  light: { width: 12, height: 12, borderRadius: corner.pill, backgroundColor: dark.danger },
});
