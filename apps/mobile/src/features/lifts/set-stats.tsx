import {
  formatValue,
  shownEstimate,
  volumeKg,
  type LiftFields,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Stat } from '@/components/ui';
import { shownTotal } from '@/lib/shown-totals';

interface SetStatsProps {
  /** Null while a form does not yet hold a set. */
  set: Pick<LiftFields, 'weightKg' | 'reps'> | null;
  unit: Unit;
  centred?: boolean;
}

export function SetStats({ set, unit, centred }: SetStatsProps): ReactNode {
  return (
    <>
      <Stat
        label="Estimated 1RM"
        value={set ? formatValue(shownEstimate(set, unit)) : '–'}
        unit={unit}
        centred={centred}
      />
      <Stat
        label="Volume"
        value={set ? formatValue(shownTotal(volumeKg(set.weightKg, set.reps), unit)) : '–'}
        unit={unit}
        centred={centred}
      />
    </>
  );
}
