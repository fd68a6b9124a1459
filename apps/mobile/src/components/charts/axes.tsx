import { formatValue } from '@chalkline/shared';
import { Fragment, type ReactNode } from 'react';
import { Line } from 'react-native-svg';

import { dayNumber, type DaySpan } from '@/lib/progress';
import { space, usePalette } from '@/theme';

import { ChartLabel } from './chart-label';
import { dateTicks } from './date-ticks';
import type { Plot } from './plot';

/** Holds the widest label, a month with its year, clear of the next. */
const DATE_LABEL_ROOM = 50;

const NUMBER_TICKS = 3;

/** Near enough to keep the last label from running off the edge. */
const CHARACTER_WIDTH = 7;

export function ValueAxis({ plot }: { plot: Plot }): ReactNode {
  const palette = usePalette();
  return plot.valueTicks.map((value) => {
    const y = plot.y(value);
    return (
      <Fragment key={value}>
        <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.divider} />
        <ChartLabel x={0} y={y} anchor="start">
          {value >= 1000 ? `${formatValue(value / 1000)}k` : formatValue(value)}
        </ChartLabel>
      </Fragment>
    );
  });
}

export function DateAxis({ plot, span }: { plot: Plot; span: DaySpan }): ReactNode {
  const room = Math.floor((plot.right - plot.left) / DATE_LABEL_ROOM);
  return dateTicks(span, room).map(({ day, label }) => (
    <BottomTick key={day} plot={plot} value={dayNumber(day)} label={label} />
  ));
}

export function NumberAxis({ plot, unit }: { plot: Plot; unit: string }): ReactNode {
  return plot.x
    .ticks(NUMBER_TICKS)
    .map((value) => (
      <BottomTick key={value} plot={plot} value={value} label={`${formatValue(value)} ${unit}`} />
    ));
}

function BottomTick({
  plot,
  value,
  label,
}: {
  plot: Plot;
  value: number;
  label: string;
}): ReactNode {
  const palette = usePalette();
  const x = plot.x(value);
  const labelX = Math.min(x, plot.width - (label.length * CHARACTER_WIDTH) / 2);
  return (
    <>
      <Line x1={x} x2={x} y1={plot.bottom} y2={plot.bottom + space.xs} stroke={palette.outline} />
      <ChartLabel x={labelX} y={plot.bottom + space.lg}>
        {label}
      </ChartLabel>
    </>
  );
}
