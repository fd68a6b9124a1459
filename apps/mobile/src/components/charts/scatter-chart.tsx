import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { usePalette } from '@/theme';

import { NumberAxis } from './axes';
import { steppingProps, type Cursor } from './cursor';
import { CurrentDot } from './dot';
import { usePlot } from './plot';
import { PlotFrame } from './plot-frame';

const RADIUS = 4.5;

interface ScatterPoint {
  x: number;
  y: number;
  highlighted: boolean;
}

interface ScatterChartProps {
  label: string;
  /** The lowest and highest value that each axis must hold. */
  xValues: [number, number];
  yValues: [number, number];
  xUnit: string;
  /** Oldest first. */
  points: ScatterPoint[];
  cursor: Cursor;
}

/** One value against another. The point being read, or else the latest, has a halo. */
export function ScatterChart(props: ScatterChartProps): ReactNode {
  const { label, points, cursor } = props;
  const palette = usePalette();
  const plot = usePlot(props.xValues, props.yValues);
  const placed = points.map((point) => ({ ...point, x: plot.x(point.x), y: plot.y(point.y) }));
  const current = placed.at(cursor.index ?? -1);

  function readNearest(touch: { x: number; y: number }): void {
    const distances = placed.map(({ x, y }) => Math.hypot(x - touch.x, y - touch.y));
    cursor.moveTo(distances.lastIndexOf(Math.min(...distances)));
  }

  return (
    <PlotFrame plot={plot} onRead={readNearest} {...steppingProps(label, cursor, points.length)}>
      <NumberAxis plot={plot} unit={props.xUnit} />
      {placed.map(({ x, y, highlighted }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={RADIUS}
          fill={highlighted ? palette.accent : palette.outline}
        />
      ))}
      {current && (
        <CurrentDot
          x={current.x}
          y={current.y}
          tone={current.highlighted ? 'accent' : 'neutral'}
          radius={RADIUS}
        />
      )}
    </PlotFrame>
  );
}
