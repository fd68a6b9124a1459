import type { MeasuredPull } from '../body/measure-set';
import type { Posture } from '../body/posture';
import type { Check } from './check';
import { posturesIn, typical } from './reading';

const underLoad = (pull: MeasuredPull): Posture[] =>
  posturesIn(pull, ['lift-off', 'mid-pull', 'finish', 'top'], ['shoulder', 'elbow', 'wrist']);

export const bentArms: Check = {
  id: 'bent-arms',
  name: 'Elbow bend',
  title: 'Bent arms',
  part: 'arms',
  signals: [
    {
      id: 'elbowBend',
      read: (pull) => typical(underLoad(pull), ({ elbowBend }) => elbowBend),
      unit: '°',
      error: 7,
      words: 'of bend',
    },
  ],
  showsFromFront: false,
  cost: 22,
  subScores: ['form', 'injuryRisk'],
  describe: (_, isMarked) => `you pulled with your elbows ${isMarked ? 'clearly bent' : 'bent'}`,
  strength: 'Your arms stayed long.',
  safetyNote: 'Your elbows were bent under load, which puts the weight on your biceps.',
};
