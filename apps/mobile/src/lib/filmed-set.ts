import {
  faultsOf,
  type Finding,
  type Lift,
  type ScoredReport,
  type SetCheck,
} from '@chalkline/shared';

/** An analysed set with its report. */
export interface FilmedSet {
  lift: Lift;
  report: ScoredReport;
}

export interface ValueChange {
  name: string;
  unit: string;
  before: number;
  after: number;
}

export function checkOf(report: ScoredReport, id: string): SetCheck | undefined {
  return report.checks.find(({ check }) => check === id);
}

export function outcomeOf(report: ScoredReport, id: string): SetCheck['outcome'] {
  return checkOf(report, id)?.outcome ?? 'unseen';
}

/** One finding for each rep that had the fault. */
export function faultsOfCheck({ reps }: ScoredReport, id: string): Finding[] {
  return reps.flatMap(faultsOf).filter(({ check }) => check === id);
}

/** Each analyser has its own scale, and the first one's also moved with the camera. */
export function haveSameScale(a: ScoredReport, b: ScoredReport): boolean {
  return a.analyserVersion === b.analyserVersion && (a.analyserVersion > 1 || a.view === b.view);
}

/** How a check's value moved between two sets. Null where measuring error could explain it. */
export function valueChange(
  earlier: ScoredReport,
  later: ScoredReport,
  id: string,
): ValueChange | null {
  const [before, after] = [checkOf(earlier, id), checkOf(later, id)];
  if (!before || !after || before.value === null || after.value === null) return null;
  const isClear = Math.abs(after.value - before.value) > Math.max(before.error, after.error);
  if (!isClear || !haveSameScale(earlier, later)) return null;
  return { name: after.name, unit: after.unit, before: before.value, after: after.value };
}
