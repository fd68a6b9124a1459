import type { Day } from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';

import { Heatmap } from '@/components/charts/heatmap';
import {
  HEATMAP_WEEKS,
  heatmapDays,
  weekStreak,
  type HeatmapDay,
  type TrainingDay,
} from '@/lib/progress';
import { formatWeekday, nounFor } from '@/lib/wording';

import { ChartCard } from './chart-card';
import { linkToDays } from './links';
import { useReadout, type Reading } from './use-readout';

export function FrequencyCard({ days, today }: { days: TrainingDay[]; today: Day }): ReactNode {
  const cells = useMemo(() => heatmapDays(days, today), [days, today]);
  const streak = useMemo(() => weekStreak(days, today), [days, today]);
  const trained = cells.filter(({ sets }) => sets > 0).length;
  const readout = useReadout(cells, describeCell, {
    value: String(trained),
    unit: `${nounFor(trained, 'day')} in ${HEATMAP_WEEKS} weeks`,
    detail: streak > 0 ? `${streak}-week streak` : 'Lift this week to start a streak',
  });

  return (
    <ChartCard title="Training days" readout={readout}>
      <Heatmap
        label="Sets on each day"
        cells={cells}
        shadeLabels={['0', '1', '2', '3+ sets']}
        cursor={readout.cursor}
      />
    </ChartCard>
  );
}

function describeCell({ day, sets }: HeatmapDay): Reading {
  return {
    value: String(sets),
    unit: nounFor(sets, 'set'),
    detail: formatWeekday(day),
    link: sets > 0 ? linkToDays({ from: day, to: day }) : undefined,
  };
}
