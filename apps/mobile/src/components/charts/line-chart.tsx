import { area } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import type { DaySpan } from '@/lib/progress';
import { usePalette, type Ink } from '@/theme';

import { steppingProps, type Cursor } from './cursor';
import { Dot, DOT_RADIUS } from './dot';
import {
  nearestIndex,
  placePoints,
  splitAtLayOffs,
  uncrowded,
  type LinePoint,
  type PlacedPoint,
} from './line-layout';
import { usePlot, type Plot } from './plot';
import { PlotFrame } from './plot-frame';

/** As many as a narrow phone can tell apart, and enough for every day of three months. */
export const MAX_LINE_POINTS = 120;

/** More dots than this would bury the line, so they shrink. */
const MANY_DOTS = 30;
const SMALL_DOT_RADIUS = 2;

/** Any closer, and two dots read as one. */
const CLOSEST_DOTS = 5;

const HALO_RADIUS = 8;

interface LineStyle {
  ink: Ink;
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
  const plot = usePlot(span, values);
  const placed = placePoints(points, plot);
  const current = placed.at(cursor.index ?? -1);

  return (
    <PlotFrame
      plot={plot}
      onRead={(touch) => cursor.moveTo(nearestIndex(placed, touch))}
      {...steppingProps(label, cursor, points.length)}
    >
      {current && cursor.index !== null && (
        <Line x1={current.x} x2={current.x} y1={0} y2={plot.bottom} stroke={palette.outline} />
      )}
      <Trace plot={plot} points={placed} {...style} />
      <Dots points={placed} />
      {current && <CurrentDot point={current} lineInk={style.ink} />}
    </PlotFrame>
  );
}

/** The line itself: solid through training, and dotted across a lay-off. */
function Trace({
  plot,
  points,
  ink,
  filled = false,
}: LineStyle & { plot: Plot; points: PlacedPoint[] }): ReactNode {
  const colour = usePalette()[ink];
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

function CurrentDot({ point, lineInk }: { point: PlacedPoint; lineInk: Ink }): ReactNode {
  const palette = usePalette();
  const dot = point.dot ?? { ink: lineInk };
  return (
    <>
      <Circle cx={point.x} cy={point.y} r={HALO_RADIUS} fill={palette[dot.ink]} fillOpacity={0.3} />
      <Dot x={point.x} y={point.y} {...dot} />
    </>
  );
}
