import type { CheckId } from '@chalkline/shared';
import { sum } from 'es-toolkit';
import type { Check } from './check';
import fitted from './fitted-limits.json' with { type: 'json' };

/** A check's severity is a weighted sum of its signals: 0 for a typical sound lift, 1 for a fault. */
export interface CheckLimits {
  signals: Record<string, { typical: number; severityPerUnit: number }>;
  /** What the sum comes to for a sound lift seen side-on. */
  soundSideOn: number;
  /** How much higher that sum is from ahead of the lifter, and lower from behind. */
  soundAtAngle: number;
}

export type Limits = Record<CheckId, CheckLimits>;

/** Written by `npm run eval -- FOLDER --fit`. */
export const FITTED_LIMITS: Limits = fitted;

/** What one pull showed of a check's signals, by their ids. */
export type SignalValues = Partial<Record<string, number>>;

/** The further round the camera, the less sure a reading is. That doubt favours the lifter. */
const DOUBT_FROM_FRONT = 0.3;

/** What each signal adds to the severity. One that was not seen adds nothing. */
export function termsOf(values: SignalValues, signals: CheckLimits['signals']): number[] {
  return Object.entries(signals).map(
    ([id, { typical, severityPerUnit }]) => ((values[id] ?? typical) - typical) * severityPerUnit,
  );
}

export function surenessOf(
  { doubtFromFront = DOUBT_FROM_FRONT }: Check,
  frontness: number,
): number {
  return 1 - doubtFromFront * frontness ** 2;
}

/** The sine of 30°. On real lifts, an angle shifts the readings no further beyond this. */
const FULL_SHIFT_FRONTNESS = 0.5;

/** How much of an angle's shift applies: next to none near side-on, 1 ahead and -1 behind. */
export function angleShareOf(frontness: number): number {
  return Math.sign(frontness) * Math.min(1, (frontness / FULL_SHIFT_FRONTNESS) ** 2);
}

export function severityOf(
  check: Check,
  values: SignalValues,
  frontness: number,
  limits: CheckLimits,
): number {
  const total = sum(termsOf(values, limits.signals));
  // An angle that flatters sound lifts is not held against them.
  const sound = limits.soundSideOn + Math.max(0, limits.soundAtAngle * angleShareOf(frontness));
  return (total - sound) * surenessOf(check, frontness);
}
