import { highest, readingsOf } from '../measure/reading';
import type { Check } from './check';

export const roundedBack: Check = {
  id: 'rounded-back',
  name: 'Back rounding',
  title: 'Rounded back',
  part: 'back',
  views: ['side'],
  measure: ({ rising }) => highest(readingsOf(rising, 'backBulge')),
  unit: '%',
  // Muscle and a shirt give a flat back up to 4%. Backs rounded on purpose read 8 to 12%.
  limit: 7,
  error: 3,
  marked: 10,
  cost: 34,
  subScores: ['form', 'injuryRisk'],
  words: {
    measure: 'curve',
    expected: 'a flat back',
    strength: 'Your back stayed flat through the pull.',
    fault: (figure) => `your back rounded, curving out by ${figure} of its length`,
    cue: 'Brace and set your back before the bar moves.',
    drill: 'lighter pulls, three seconds up and three down.',
    safetyNote: 'Your back was rounded under load. If you cannot hold it flat, go lighter.',
  },
};
