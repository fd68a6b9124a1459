import type { Check } from './check';
import { roundedBack } from './rounded-back';

export const CHECKS: readonly Check[] = [roundedBack];

/** The back and the hips. A set in which either went unjudged is only partly seen. */
export const ESSENTIAL_CHECKS: readonly Check[] = [roundedBack];
