import { FAIR_SCORE_FROM, GOOD_SCORE_FROM } from '@chalkline/shared';

import type { Tone } from './palettes';

/** A score that the camera angle capped says little about form, so it takes no colour. */
export function scoreTone(score: number | null, partlySeen = false): Tone {
  if (score === null || partlySeen) return 'neutral';
  if (score >= GOOD_SCORE_FROM) return 'good';
  return score >= FAIR_SCORE_FROM ? 'fair' : 'poor';
}
