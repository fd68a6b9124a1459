import type { Variant } from '@chalkline/shared';
import { barDrift } from './bar-drift';
import { bentArms } from './bent-arms';
import type { Check } from './check';
import { earlyHipRise } from './early-hip-rise';
import { hitch } from './hitch';
import { leanBack } from './lean-back';
import { partialRange } from './partial-range';
import { roundedBack } from './rounded-back';
import { softLockout } from './soft-lockout';
import { squattedStart } from './squatted-start';
import { stiffLeggedStart } from './stiff-legged-start';

/** In the order that a coach would look at them. */
export const CHECKS: Check[] = [
  roundedBack,
  earlyHipRise,
  barDrift,
  softLockout,
  leanBack,
  stiffLeggedStart,
  squattedStart,
  hitch,
  bentArms,
  partialRange,
];

export function checksFor(variant: Variant): Check[] {
  return CHECKS.filter(({ notFor }) => !notFor?.includes(variant));
}
