import { area } from 'd3-shape';
import type { ReactNode } from 'react';
import { G, Line, Path } from 'react-native-svg';

import type { DaySpan } from '@/lib/progress';
import { usePalette, type Tone } from '@/theme';

import { DateAxis } from './axes';
import { steppingProps, type Cursor } from './cursor';
import { CurrentDot, Dot, DOT_RADIUS } from './dot';
import {
  nearestIndex,
  placePoints,
  splitAtLayOffs,
  uncrowded,
  type LinePoint,
  type PlacedPoint,
} from './line-layout';
import { dayValues, usePlot, type Plot } from './plot';
import { PlotFrame } from './plot-frame';

/** Enough for every day of a year, so that only a longer range is ever thinned. */
export const MAX_LINE_POINTS = 367;

/** More dots than this would bury the line, so they shrink. */
const MANY_DOTS = 30;
const SMALL_DOT_RADIUS = 2;

/** Any closer, and two dots read as one. */
const CLOSEST_DOTS = 5;

interface LineStyle {
  tone: Tone;
  /** Tints the area under the line. */
  filled?: boolean;
}

interface LineChartProps extends LineStyle {
  label: string;
  span: DaySpan;
  /** The lowest and highest value that the axis must hold. */
  values: [number, number];
  /** Oldest first, and at least one. */
  points: LinePoint[];
  cursor: Cursor;
}

/** Values over time, spaced by date. */
export function LineChart({
  label,
  span,
  values,
  points,
  cursor,
  ...style
}: LineChartProps): ReactNode {
  const palette = usePalette();
  const plot = usePlot(dayValues(span), values);
  const placed = placePoints(points, plot);
  const current = placed.at(cursor.index ?? -1);

  return (
    <PlotFrame
      plot={plot}
      onRead={(touch) => cursor.moveTo(nearestIndex(placed, touch))}
      {...steppingProps(label, cursor, points.length)}
    >
      <DateAxis plot={plot} span={span} />
      {current && cursor.index !== null && (
        <Line x1={current.x} x2={current.x} y1={0} y2={plot.bottom} stroke={palette.outline} />
      )}
      <Trace plot={plot} points={placed} {...style} />
      <Dots points={placed} />
      {current && <CurrentDot x={current.x} y={current.y} tone={style.tone} {...current.dot} />}
    </PlotFrame>
  );
}

/** The line itself: solid through training, and dotted across a lay-off. */
function Trace({
  plot,
  points,
  tone,
  filled = false,
}: LineStyle & { plot: Plot; points: PlacedPoint[] }): ReactNode {
  const colour = usePalette().fill[tone];
  const areaUnder = area<PlacedPoint>()
    .defined(({ lineValue }) => lineValue !== null)
    .x(({ x }) => x)
    .y0(plot.bottom)
    .y1(({ lineValue }) => plot.y(lineValue ?? 0));
  const lineThrough = areaUnder.lineY1();
  const solid = splitAtLayOffs(points).map((run) => lineThrough(run));

  return (
    <>
      {filled && <Path d={areaUnder(points) ?? ''} fill={colour} fillOpacity={0.1} />}
      <G fill="none" stroke={colour} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d={lineThrough(points) ?? ''} strokeDasharray="0.1 6" />
        <Path d={solid.join('')} />
      </G>
    </>
  );
}

function Dots({ points }: { points: PlacedPoint[] }): ReactNode {
  const dotted = points.filter(({ dot }) => dot !== null);
  const radius = dotted.length > MANY_DOTS ? SMALL_DOT_RADIUS : DOT_RADIUS;
  return uncrowded(dotted, CLOSEST_DOTS).map(
    ({ x, y, dot }) => dot && <Dot key={x} x={x} y={y} radius={radius} {...dot} />,
  );
}
