import { GOOD_START, OFF_THE_FLOOR, type Check } from './check';
import { atLiftOff, typical } from './reading';

export const stiffLeggedStart: Check = {
  id: 'stiff-legged-start',
  name: 'Trunk lean at the start',
  title: 'Stiff-legged start',
  part: 'legs',
  signals: [
    {
      id: 'trunkSlope',
      read: (pull) => typical(atLiftOff(pull), ({ trunkSlope }) => trunkSlope),
      unit: '°',
      error: 5,
      words: 'of forward lean',
    },
    {
      id: 'kneeAngle',
      read: (pull) => typical(atLiftOff(pull), ({ kneeBend }) => 180 - kneeBend),
      unit: '°',
      error: 6,
      words: 'at the knees',
    },
    // Long thighs also level the trunk, but then the shins still lean forward to the bar.
    {
      id: 'shinsBack',
      read: (pull) => typical(atLiftOff(pull), ({ shinSlope }) => -shinSlope),
      unit: '°',
      error: 4,
    },
    // The higher the bar starts, the straighter the legs rightly are.
    {
      id: 'handsBelowKnees',
      read: (pull) => typical(atLiftOff(pull), ({ knee, wrist }) => knee.up - wrist.up),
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
