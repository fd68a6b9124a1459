import type { MeasuredPull } from '../body/measure-set';
import type { Posture } from '../body/posture';
import { GOOD_FINISH, type Check } from './check';
import { peak, posturesIn, TRUNK_AND_LEGS } from './reading';

/** With the head out of the picture, the model misplaces the shoulders. */
const atTop = (pull: MeasuredPull): Posture[] =>
  pull.completed ? posturesIn(pull, ['top'], [...TRUNK_AND_LEGS, 'ear']) : [];

export const leanBack: Check = {
  id: 'lean-back',
  name: 'Lean at the top',
  title: 'Leaning back',
  part: 'trunk',
  signals: [
    {
      id: 'trunkBack',
      read: (pull) => peak(atTop(pull), ({ trunkSlope }) => -trunkSlope),
      unit: '°',
      error: 4,
      words: 'past upright',
    },
    // Hips behind a plate are guessed to be straight, which hides a lean. The head still shows it.
    {
      id: 'headBehind',
      read: (pull) => peak(atTop(pull), ({ ear }) => -ear.forward),
      unit: ' cm',
      error: 4,
    },
    {
      id: 'faceUp',
      read: (pull) => peak(atTop(pull), ({ faceSlope }) => -faceSlope),
      unit: '°',
      error: 10,
    },
  ],
  showsFromFront: false,
  cost: 22,
  subScores: ['form', 'injuryRisk'],
  describe: (_, isMarked) => `you leaned ${isMarked ? 'well back' : 'back'} at the top`,
  strength: GOOD_FINISH,
  safetyNote: 'You arched backwards while holding the load. The lift is over once you are upright.',
};
