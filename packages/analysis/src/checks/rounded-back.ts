import { readingsOf, typical } from '../measure/reading';
import type { Check } from './check';

export const roundedBack: Check = {
  id: 'rounded-back',
  name: 'Back rounding',
  title: 'Rounded back',
  part: 'back',
  views: ['side'],
  measure: (pull) => typical(readingsOf(pull.postures, 'backBulgePercent')),
  unit: '%',
  limit: 8,
  error: 2,
  marked: 15,
  cost: 35,
  subScores: ['form', 'injuryRisk'],
  words: {
    measure: 'curve',
    strength: 'Your back held its shape through the pull.',
    fault: (figure) => `your back rounded, curving out by ${figure} of its length`,
    cue: 'Brace and set your back before the bar moves.',
    drill: 'lighter pulls, three seconds up and three down.',
    safetyNote: 'Your back was rounded under load. If you did not mean it to be, go lighter.',
    inSight: 'your whole back in sight, in a close-fitting top',
  },
};
