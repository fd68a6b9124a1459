import type { MeasuredPull } from '../body/measure-set';
import type { Posture } from '../body/posture';
import { GOOD_FINISH, type Check } from './check';
import { lowest, posturesIn, TRUNK_AND_LEGS } from './reading';

const atTop = (pull: MeasuredPull): Posture[] =>
  pull.completed ? posturesIn(pull, ['top'], TRUNK_AND_LEGS) : [];

export const softLockout: Check = {
  id: 'soft-lockout',
  name: 'Bend at lockout',
  title: 'Soft lockout',
  part: 'legs',
  // Each is taken at its straightest.
  signals: [
    {
      id: 'hipBend',
      read: (pull) => lowest(atTop(pull), ({ hipBend }) => hipBend),
      unit: '°',
      error: 6,
      words: 'of bend in the hips',
    },
    {
      id: 'kneeBend',
      read: (pull) => lowest(atTop(pull), ({ kneeBend }) => kneeBend),
      unit: '°',
      error: 6,
      words: 'in the knees',
    },
    // A plate often hides the hips here, but never the head.
    {
      id: 'headAhead',
      read: (pull) => lowest(atTop(pull), ({ ear }) => ear.forward),
      unit: ' cm',
      error: 4,
    },
  ],
  showsFromFront: false,
  cost: 24,
  subScores: ['rangeOfMotion'],
  describe: (_, isMarked) => `you stopped ${isMarked ? 'well short' : 'short'} of standing tall`,
  strength: GOOD_FINISH,
};
