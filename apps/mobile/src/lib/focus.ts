import type { ScoredReport } from '@chalkline/shared';

type ComparedSet = Pick<ScoredReport, 'focus' | 'checks' | 'view'>;

/** What became of the measurement that a lifter was told to work on. */
export interface FocusChange {
  /** `steady` is any change that measurement error could explain. */
  outcome: 'better' | 'steady' | 'worse';
  name: string;
  unit: string;
  before: number;
  after: number;
}

/** Null where there was no focus, or where it was not measured the same way both times. */
export function compareFocus(earlier: ComparedSet, later: ComparedSet): FocusChange | null {
  // Moving the camera changes a reading as much as moving the body does.
  if (earlier.view !== later.view) return null;

  const [before, after] = [earlier, later].map(({ checks }) =>
    checks.find(({ check }) => check === earlier.focus?.check),
  );
  if (!before || !after || before.value === null || after.value === null) return null;

  return {
    outcome: outcomeOf(after.value - before.value, Math.max(before.error, after.error)),
    name: after.name,
    unit: after.unit,
    before: before.value,
    after: after.value,
  };
}

function outcomeOf(rise: number, error: number): FocusChange['outcome'] {
  if (Math.abs(rise) <= error) return 'steady';
  return rise < 0 ? 'better' : 'worse';
}
