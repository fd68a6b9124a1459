import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, usePalette, type Tone } from '@/theme';

interface MeterProps {
  label: string;
  percent: number;
  tone?: Tone;
}

export function Meter({ label, percent, tone = 'accent' }: MeterProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: palette.well }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.fill[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corner.pill },
});
