import type { MeasuredPull, MeasuredSet } from '../body/measure-set';
import type { Check } from './check';
import type { SignalValues } from './limits';
import type { Reading } from './reading';

export interface Evidence {
  /** The reading of the check's first signal. */
  lead: Reading;
  values: SignalValues;
}

/** What one pull shows of one check. Null where it was not seen. */
export function readSignals(check: Check, pull: MeasuredPull, set: MeasuredSet): Evidence | null {
  if (set.view === 'front' && !check.showsFromFront) return null;
  const lead = check.signals[0].read(pull);
  if (!lead) return null;
  const values = check.signals.map(({ id, read }) => [id, read(pull)?.value] as const);
  return { lead, values: Object.fromEntries(values) };
}
