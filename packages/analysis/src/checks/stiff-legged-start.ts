import type { MeasuredPull } from '../body/measure-set';
import type { Posture } from '../body/posture';
import { GOOD_START, OFF_THE_FLOOR, type Check } from './check';
import { posturesIn, TRUNK_AND_LEGS, typical } from './reading';

const liftOff = (pull: MeasuredPull): Posture[] => posturesIn(pull, ['lift-off'], TRUNK_AND_LEGS);

export const stiffLeggedStart: Check = {
  id: 'stiff-legged-start',
  name: 'Trunk lean at the start',
  title: 'Stiff-legged start',
  part: 'legs',
  signals: [
    {
      id: 'trunkSlope',
      read: (pull) => typical(liftOff(pull), ({ trunkSlope }) => trunkSlope),
      unit: '°',
      error: 5,
      words: 'of forward lean',
    },
    {
      id: 'kneeAngle',
      read: (pull) => typical(liftOff(pull), ({ kneeBend }) => 180 - kneeBend),
      unit: '°',
      error: 6,
      words: 'at the knees',
    },
    // Long thighs also level the trunk, but then the shins still lean forward to the bar.
    {
      id: 'shinsBack',
      read: (pull) => typical(liftOff(pull), ({ shinSlope }) => -shinSlope),
      unit: '°',
      error: 4,
    },
    // The higher the bar starts, the straighter the legs rightly are.
    {
      id: 'handsBelowKnees',
      read: (pull) => typical(liftOff(pull), ({ knee, wrist }) => knee.up - wrist.up),
      unit: ' cm',
      error: 4,
    },
  ],
  showsFromFront: true,
  notFor: OFF_THE_FLOOR,
  leeway: { deficit: 0.4 },
  cost: 22,
  subScores: ['form', 'movementPattern'],
  describe: (_, isMarked) =>
    isMarked
      ? 'the bar left the floor with your hips near shoulder height and little bend in your knees'
      : 'the bar left the floor with your hips high and your chest low',
  strength: GOOD_START,
  safetyNote: 'Your legs did little off the floor, which left more of the lift to your back.',
};
