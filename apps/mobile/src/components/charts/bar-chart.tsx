import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { dayNumber, type DaySpan } from '@/lib/progress';
import { usePalette } from '@/theme';

import { DateAxis } from './axes';
import { steppingProps, type Cursor } from './cursor';
import { dayValues, usePlot, type Plot } from './plot';
import { PlotFrame } from './plot-frame';

/** Every week that a year can touch, which is also as many as a narrow phone can tell apart. */
export const MAX_BARS = 54;

/** The share of its days that a bar covers. The rest sets it apart from its neighbours. */
const BAR_SHARE = 0.7;

const CORNER = 4;

/** An empty bar keeps a stub, which shows that its days were counted. */
const STUB_HEIGHT = 2;

/** Gives the axis a scale where every bar is empty. */
const LOWEST_TOP = 100;

interface Bar extends DaySpan {
  value: number;
}

type RoundedBox = Record<'x' | 'y' | 'width' | 'height' | 'rx', number>;

interface BarChartProps {
  label: string;
  span: DaySpan;
  /** Oldest first, and together covering the span. */
  bars: Bar[];
  cursor: Cursor;
}

/** Totals over time. The bar being read, or else the latest, takes the accent. */
export function BarChart({ label, span, bars, cursor }: BarChartProps): ReactNode {
  const palette = usePalette();
  const plot = usePlot(dayValues(span), [
    0,
    Math.max(LOWEST_TOP, ...bars.map(({ value }) => value)),
  ]);
  const latest = bars.length - 1;

  function read(touch: { x: number }): void {
    const touchedDay = Math.floor(plot.x.invert(touch.x));
    const barsBefore = bars.filter(({ to }) => dayNumber(to) < touchedDay).length;
    cursor.moveTo(Math.min(barsBefore, latest));
  }

  return (
    <PlotFrame plot={plot} onRead={read} {...steppingProps(label, cursor, bars.length)}>
      <DateAxis plot={plot} span={span} />
      {bars.map((bar, index) => (
        <Rect
          key={bar.from}
          fill={index === (cursor.index ?? latest) ? palette.accent : palette.outline}
          {...barShape(bar, plot)}
        />
      ))}
    </PlotFrame>
  );
}

function barShape({ from, to, value }: Bar, plot: Plot): RoundedBox {
  const left = plot.x(dayNumber(from));
  const right = plot.x(dayNumber(to) + 1);
  const width = (right - left) * BAR_SHARE;
  const height = Math.max(STUB_HEIGHT, plot.bottom - plot.y(value));
  const rx = Math.min(CORNER, width / 2, height / 2);
  return { x: (left + right - width) / 2, y: plot.bottom - height, width, height, rx };
}
