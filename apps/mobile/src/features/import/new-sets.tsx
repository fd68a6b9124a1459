import {
  formatSet,
  formatValue,
  isDeadlift,
  VARIANT_NAMES,
  type ImportResult,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Stat, Row, RowGroup } from '@/components/ui';
import { topSetOf } from '@/lib/sessions';
import { countOf, formatDay, formatDays, nounFor } from '@/lib/wording';

interface NewSetsProps {
  /** At least one, oldest first. */
  sets: ImportResult['sets'];
  fileName: string;
  unit: Unit;
}

export function NewSets({ sets, fileName, unit }: NewSetsProps): ReactNode {
  const days = [...new Set(sets.map((set) => set.performedAt))];
  const deadlifts = sets.filter(({ variant, warmUp }) => isDeadlift(variant) && !warmUp);
  const best = topSetOf(deadlifts.length > 0 ? deadlifts : sets);
  const [firstDay = best.performedAt] = days;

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
          detail={formatDays(firstDay, days.at(-1) ?? firstDay)}
        />
        <Row
          icon="barbell-outline"
          title={`Best lift ${formatSet(best, unit)}`}
          detail={`${VARIANT_NAMES[best.variant]} · ${formatDay(best.performedAt)}`}
        />
      </RowGroup>
    </>
  );
}
