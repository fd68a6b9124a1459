import { formatValue, fromKg, shownTotal, type Unit } from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';

import { BarChart, MAX_BARS } from '@/components/charts/bar-chart';
import { Text } from '@/components/ui';
import { meanWeeklyVolumeKg, weeklyVolume, wholeWeeks, type VolumePeriod } from '@/lib/progress';
import { formatDay } from '@/lib/wording';

import { ChartCard } from './chart-card';
import type { RangedProps } from './ranges';
import { useReadout, type Reading } from './use-readout';

const TITLE = 'Weekly volume';

export function VolumeCard({ history: { days }, span, during, unit }: RangedProps): ReactNode {
  const periods = useMemo(() => weeklyVolume(days, span, MAX_BARS), [days, span]);
  const thisWeekKg = meanWeeklyVolumeKg(days, { from: span.to, to: span.to });
  const average = Math.round(fromKg(meanWeeklyVolumeKg(days, span), unit));
  const readout = useReadout(periods, (period) => describePeriod(period, unit), {
    value: formatValue(shownTotal(thisWeekKg, unit)),
    unit: `${unit} this week`,
    detail: `Averaging ${formatValue(average)} ${unit} a week`,
  });
  const weeksInBar = periods.at(-1)?.weeks ?? 1;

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
      {weeksInBar > 1 && (
        <Text variant="caption" ink="muted">
          Each bar is the average of {weeksInBar} weeks.
        </Text>
      )}
    </ChartCard>
  );
}

function describePeriod({ from, to, weeks, weeklyKg }: VolumePeriod, unit: Unit): Reading {
  const total = shownTotal(weeklyKg, unit);
  const detail = `${formatDay(from)} to ${formatDay(to)}`;
  if (weeks === 1) return { value: formatValue(total), unit, detail };
  return { value: formatValue(Math.round(total)), unit: `${unit} a week`, detail };
}
