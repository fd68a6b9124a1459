import { highest, readingsOf } from '../measure/reading';
import type { Check } from './check';

export const leanBack: Check = {
  id: 'lean-back',
  name: 'Lean at the top',
  title: 'Leaning back',
  part: 'trunk',
  views: ['side', 'angled'],
  measure: ({ completed, top }) => (completed ? highest(readingsOf(top, 'leanBack')) : null),
  unit: '°',
  // Balancing a bar in front takes up to about 10°. Leans made on purpose read 20 to 35°.
  limit: 15,
  error: 6,
  marked: 26,
  cost: 28,
  subScores: ['form', 'injuryRisk'],
  words: {
    measure: 'past straight',
    expected: 'an upright finish',
    fault: (figure) => `you leaned back ${figure} past straight at the top`,
    cue: 'Finish by squeezing your glutes, with your ribs down.',
    drill: 'hold each lockout for three seconds, shoulders over hips.',
    safetyNote:
      'You arched backwards while holding the load. The lift is over once you are upright.',
  },
};
