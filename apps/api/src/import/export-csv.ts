import {
  shownEstimate,
  shownWeight,
  type Lift,
  type Report,
  type ScoreName,
} from '@chalkline/shared';
import { stringify } from 'csv-stringify/sync';

import { addFormulaGuard } from './formula-guard';

export interface ExportedLift extends Pick<
  Lift,
  | 'id'
  | 'performedAt'
  | 'weightKg'
  | 'reps'
  | 'est1rmKg'
  | 'note'
  | 'verified'
  | 'variant'
  | 'rpe'
  | 'warmUp'
> {
  scores: Pick<Report, ScoreName> | null;
}

/** The import reads these back. New columns go last, so that none moves in a lifter's sheet. */
const COLUMNS: Record<string, (lift: ExportedLift) => string | number | null | undefined> = {
  Date: (lift) => lift.performedAt,
  Exercise: () => 'Deadlift',
  // Unrounded, so that it comes back exactly.
  'Weight (kg)': (lift) => lift.weightKg,
  'Weight (lb)': (lift) => shownWeight(lift.weightKg, 'lb'),
  Reps: (lift) => lift.reps,
  'Estimated 1RM (kg)': (lift) => shownEstimate(lift, 'kg'),
  'Estimated 1RM (lb)': (lift) => shownEstimate(lift, 'lb'),
  'Overall score': (lift) => lift.scores?.overall,
  Form: (lift) => lift.scores?.form,
  'Range of motion': (lift) => lift.scores?.rangeOfMotion,
  'Movement pattern': (lift) => lift.scores?.movementPattern,
  'Injury risk (higher is safer)': (lift) => lift.scores?.injuryRisk,
  Verified: (lift) => (lift.verified ? 'yes' : 'no'),
  Note: (lift) => addFormulaGuard(lift.note ?? ''),
  'Chalkline ID': (lift) => lift.id,
  Variant: (lift) => lift.variant,
  RPE: (lift) => lift.rpe,
  'Warm-up': (lift) => (lift.warmUp ? 'yes' : 'no'),
};

export function exportCsv(lifts: ExportedLift[]): string {
  const rows = lifts.map((lift) => Object.values(COLUMNS).map((cellOf) => cellOf(lift)));
  return stringify([Object.keys(COLUMNS), ...rows], {
    // Without the byte-order mark, Excel garbles accents and emoji.
    bom: true,
    // A spreadsheet may split on these too, and so start a new cell with a formula.
    quoted_match: /[;\t]/,
  });
}
