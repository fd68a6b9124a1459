import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette, type Tone } from '@/theme';

interface ScoreRingProps {
  /** What a screen reader says for the whole ring. */
  label: string;
  /** From 0 to 100. */
  score: number;
  tone: Tone;
  size: number;
}

/** In a drawing 100 wide. */
const THICKNESS = 8;
const RADIUS = 50 - THICKNESS / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: 50, cy: 50, r: RADIUS, strokeWidth: THICKNESS, fill: 'none' };

/** A ring that fills clockwise from the top. Its children stand in the middle. */
export function ScoreRing({
  label,
  score,
  tone,
  size,
  children,
}: PropsWithChildren<ScoreRingProps>): ReactNode {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING} stroke={palette.well} />
        <Circle
          {...RING}
          // A round cap would leave a dot on an empty ring.
          stroke={score > 0 ? palette.fill[tone] : 'none'}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
