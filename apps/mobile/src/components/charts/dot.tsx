import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { dark, usePalette, type Ink } from '@/theme';

export const DOT_RADIUS = 3.5;

export interface DotStyle {
  ink: Ink;
  hollow?: boolean;
  radius?: number;
}

interface DotProps extends DotStyle {
  x: number;
  y: number;
}

/** The light palette's inks look alike at this size, so the fill is always the bright one. */
export function Dot({ x, y, ink, hollow = false, radius = DOT_RADIUS }: DotProps): ReactNode {
  const palette = usePalette();
  const fill = hollow ? palette.card : dark[ink];
  return <Circle cx={x} cy={y} r={radius} fill={fill} stroke={palette[ink]} strokeWidth={1.25} />;
}
