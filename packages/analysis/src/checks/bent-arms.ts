import { readingsOf, typical } from '../measure/reading';
import { during } from '../series';
import type { Check } from './check';

export const bentArms: Check = {
  id: 'bent-arms',
  name: 'Elbow bend',
  title: 'Bent arms',
  part: 'arms',
  views: ['side', 'angled'],
  measure: ({ rising, top, startSeconds, endSeconds }) =>
    typical(readingsOf(during([...rising, ...top], startSeconds, endSeconds), 'elbowBend')),
  unit: '°',
  // The elbow is placed at its point, behind the arm's line, so a straight arm reads up to 25°.
  limit: 35,
  error: 7,
  marked: 55,
  cost: 26,
  subScores: ['form', 'injuryRisk'],
  words: {
    measure: 'bend',
    expected: 'straight arms',
    strength: 'Your arms stayed long.',
    fault: (figure) => `your elbows were bent by about ${figure} as you pulled`,
    cue: 'Keep your arms long, and take the slack out before you pull.',
    drill: 'reset at the floor and tense your triceps before each rep.',
    safetyNote: 'Your elbows were bent under load, which puts the weight on your biceps.',
  },
};
