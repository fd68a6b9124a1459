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

/** In the order that a coach looks at them, which also settles ties. */
export const CHECKS: readonly Check[] = [
  roundedBack,
  earlyHipRise,
  barDrift,
  softLockout,
  leanBack,
  hitch,
  bentArms,
  squattedStart,
  partialRange,
];

/** The back and the hips. A set in which either went unjudged is only partly seen. */
export const ESSENTIAL_CHECKS: readonly Check[] = [roundedBack, earlyHipRise];
