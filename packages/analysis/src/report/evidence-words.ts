import type { Finding } from '@chalkline/shared';
import type { Check } from '../checks/check';
import type { CheckLimits, SignalValues } from '../checks/limits';
import { listOf } from './phrases';

/** The figures behind a finding, each beside a typical sound lift's. */
export function evidenceWords(
  check: Check,
  values: SignalValues,
  limits: CheckLimits,
): Pick<Finding, 'measured' | 'expected'> {
  const figures = check.signals.flatMap(({ id, unit, words }) => {
    const [value, typical] = [values[id], limits.signals[id]?.typical];
    if (!words || value === undefined || typical === undefined) return [];
    return { measured: `${shown(value)}${unit} ${words}`, typical: `${shown(typical)}${unit}` };
  });
  return {
    measured: listOf(figures.map(({ measured }) => measured)),
    expected: `about ${listOf(figures.map(({ typical }) => typical))}`,
  };
}

/** Zero is the best that a lifter is shown: an arched back is no flatter than a flat one. */
export function shown(value: number): number {
  return Math.max(0, Math.round(value));
}
