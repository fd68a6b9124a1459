import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { usePalette, type Tone } from '@/theme';

export const DOT_RADIUS = 3.5;
const HALO_RADIUS = 9;

export interface DotStyle {
  tone: Tone;
  hollow?: boolean;
  radius?: number;
}

interface DotProps extends DotStyle {
  x: number;
  y: number;
}

export function Dot({ x, y, tone, hollow = false, radius = DOT_RADIUS }: DotProps): ReactNode {
  const { card, fill } = usePalette();
  const inside = hollow ? card : fill[tone];
  return <Circle cx={x} cy={y} r={radius} fill={inside} stroke={fill[tone]} strokeWidth={1.25} />;
}

/** The dot that a chart's card is describing. */
export function CurrentDot(dot: DotProps): ReactNode {
  const { fill } = usePalette();
  return (
    <>
      <Circle cx={dot.x} cy={dot.y} r={HALO_RADIUS} fill={fill[dot.tone]} fillOpacity={0.3} />
      <Dot {...dot} />
    </>
  );
}
