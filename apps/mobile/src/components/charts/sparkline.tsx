import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/theme';

const WIDTH = 96;
const HEIGHT = 48;
const END_RADIUS = 4;

/** The axis reaches this share below the lowest value, so that a small change looks small. */
const FLOOR_SHARE = 0.03;

/** Two points are a line, and not yet a trend. */
const FEWEST_POINTS = 3;

type Point = [x: number, y: number];

/** A trend with no axes, beside words that say the same. Its points run left to right. */
export function Sparkline({ points }: { points: Point[] }): ReactNode {
  const { accent } = usePalette();
  const first = points.at(0);
  const last = points.at(-1);
  if (!first || !last || points.length < FEWEST_POINTS) return null;

  const values = points.map(([, value]) => value);
  const floor = Math.min(...values) * (1 - FLOOR_SHARE);
  const x = scaleLinear([first[0], last[0]], [1, WIDTH - END_RADIUS]);
  const y = scaleLinear([floor, Math.max(...values)], [HEIGHT, END_RADIUS]);
  const areaUnder = area<Point>(
    (point) => x(point[0]),
    HEIGHT,
    (point) => y(point[1]),
  ).curve(curveMonotoneX);

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path d={areaUnder(points) ?? ''} fill={accent} fillOpacity={0.12} />
      <Path
        d={areaUnder.lineY1()(points) ?? ''}
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle cx={x(last[0])} cy={y(last[1])} r={END_RADIUS} fill={accent} />
    </Svg>
  );
}
