import {
  estimatedMaxKg,
  formatEstimate,
  formatValue,
  formatSet,
  type ImportResult,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Stat, Row, RowGroup } from '@/components/ui';
import { topSetOf } from '@/lib/sessions';
import { countOf, formatDay, nounFor } from '@/lib/wording';

interface NewSetsProps {
  /** At least one, oldest first. */
  sets: ImportResult['sets'];
  fileName: string;
  unit: Unit;
}

export function NewSets({ sets, fileName, unit }: NewSetsProps): ReactNode {
  const days = [...new Set(sets.map((set) => set.performedAt))];
  const firstAndLast = days.filter((_, index) => index === 0 || index === days.length - 1);
  const best = topSetOf(sets);
  const estimate = { ...best, est1rmKg: estimatedMaxKg(best.weightKg, best.reps) };

  return (
    <>
      <Stat
        hero
        label="Ready to import"
        value={formatValue(sets.length)}
        unit={nounFor(sets.length, 'set')}
        detail={`From ${fileName}`}
      />
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={countOf(days.length, 'session')}
          detail={firstAndLast.map(formatDay).join(' – ')}
        />
        <Row
          icon="barbell-outline"
          title={`Best lift ${formatSet(best, unit)}`}
          detail={`${formatDay(best.performedAt)} · Est. 1RM ${formatEstimate(estimate, unit)}`}
        />
      </RowGroup>
    </>
  );
}
