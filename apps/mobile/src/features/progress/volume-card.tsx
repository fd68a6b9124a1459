import { formatValue, fromKg, type Unit } from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';

import { BarChart, MAX_BARS } from '@/components/charts/bar-chart';
import { Legend } from '@/components/charts/legend';
import {
  meanWeeklyVolumeKg,
  weeklyVolume,
  wholeWeeks,
  type TrainingDay,
  type VolumePeriod,
} from '@/lib/progress';
import { formatVolume, shownVolume } from '@/lib/shown-totals';
import { formatDay } from '@/lib/wording';

import { ChartCard } from './chart-card';
import { linkToDays } from './links';
import type { RangedProps } from './ranges';
import { useReadout, type Reading } from './use-readout';

const TITLE = 'Weekly volume';

interface VolumeCardProps extends Omit<RangedProps, 'history'> {
  /** Of every variant. */
  days: TrainingDay[];
}

export function VolumeCard({ days, span, during, unit }: VolumeCardProps): ReactNode {
  const periods = useMemo(() => weeklyVolume(days, span, MAX_BARS), [days, span]);
  // The card's value is always its last bar's, so that the two agree.
  const { weeks, weeklyKg } = periods.at(-1) ?? { weeks: 1, weeklyKg: 0 };
  const readout = useReadout(periods, (period) => describePeriod(period, unit), {
    value: formatValue(shownVolume(weeklyKg, unit)),
    unit: weeks === 1 ? `${unit} this week` : `${unit} a week, last ${weeks} weeks`,
    detail: `Averaging ${formatVolume(meanWeeklyVolumeKg(days, span), unit)} a week`,
  });

  return (
    <ChartCard title={TITLE} readout={readout}>
      <BarChart
        label={`${TITLE} ${during}`}
        span={wholeWeeks(span)}
        bars={periods.map(({ from, to, weeklyKg }) => ({
          from,
          to,
          value: fromKg(weeklyKg, unit),
        }))}
        cursor={readout.cursor}
      />
      <Legend note={weeks > 1 && `Each bar is the average of ${weeks} weeks.`} />
    </ChartCard>
  );
}

function describePeriod({ from, to, weeks, weeklyKg }: VolumePeriod, unit: Unit): Reading {
  return {
    value: formatValue(shownVolume(weeklyKg, unit)),
    unit: weeks === 1 ? unit : `${unit} a week`,
    detail: `${formatDay(from)} to ${formatDay(to)}`,
    link: weeklyKg > 0 ? linkToDays({ from, to }) : undefined,
  };
}
