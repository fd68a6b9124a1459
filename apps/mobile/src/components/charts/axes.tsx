import { formatValue } from '@chalkline/shared';
import { Fragment, type ReactNode } from 'react';
import { Line } from 'react-native-svg';

import { dayNumber } from '@/lib/progress';
import { space, usePalette } from '@/theme';

import { ChartLabel } from './chart-label';
import { dateTicks } from './date-ticks';
import type { Plot } from './plot';

/** Holds the widest label, a month with its year, clear of the next. */
const DATE_LABEL_ROOM = 50;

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

export function DateAxis({ plot }: { plot: Plot }): ReactNode {
  const palette = usePalette();
  const room = Math.floor((plot.right - plot.left) / DATE_LABEL_ROOM);
  return dateTicks(plot.span, room).map(({ day, label }) => {
    const x = plot.x(dayNumber(day));
    const labelX = Math.min(x, plot.width - (label.length * CHARACTER_WIDTH) / 2);
    return (
      <Fragment key={day}>
        <Line x1={x} x2={x} y1={plot.bottom} y2={plot.bottom + space.xs} stroke={palette.outline} />
        <ChartLabel x={labelX} y={plot.bottom + space.lg}>
          {label}
        </ChartLabel>
      </Fragment>
    );
  });
}
