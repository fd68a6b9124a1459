import type { Tone } from './palettes';

/** A score that the camera angle capped says little about form, so it takes no colour. */
export function scoreTone(score: number, partlySeen = false): Tone {
  if (partlySeen) return 'neutral';
  if (score >= 80) return 'good';
  return score >= 60 ? 'fair' : 'poor';
}
