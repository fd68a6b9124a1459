import {
  formatFigure,
  shownEstimate,
  shownTotal,
  volumeKg,
  type LiftFields,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Figure } from '@/components/ui';

interface SetFiguresProps {
  /** Null while a form does not yet hold a set. */
  set: Pick<LiftFields, 'weightKg' | 'reps'> | null;
  unit: Unit;
  centred?: boolean;
}

export function SetFigures({ set, unit, centred }: SetFiguresProps): ReactNode {
  return (
    <>
      <Figure
        label="Estimated 1RM"
        value={set ? formatFigure(shownEstimate(set, unit)) : '–'}
        unit={unit}
        centred={centred}
      />
      <Figure
        label="Volume"
        value={set ? formatFigure(shownTotal(volumeKg(set.weightKg, set.reps), unit)) : '–'}
        unit={unit}
        centred={centred}
      />
    </>
  );
}
