import { GOOD_START, OFF_THE_FLOOR, type Check } from './check';
import { atLiftOff, typical } from './reading';

export const squattedStart: Check = {
  id: 'squatted-start',
  name: 'Knee bend at the start',
  title: 'Squatted start',
  part: 'legs',
  signals: [
    {
      id: 'kneeBend',
      read: (pull) => typical(atLiftOff(pull), ({ kneeBend }) => kneeBend),
      unit: '°',
      error: 6,
      words: 'of knee bend',
    },
    {
      id: 'shinSlope',
      read: (pull) => typical(atLiftOff(pull), ({ shinSlope }) => shinSlope),
      unit: '°',
      error: 4,
      words: 'of forward lean in the shins',
    },
    {
      id: 'trunkRise',
      read: (pull) => typical(atLiftOff(pull), ({ trunkSlope }) => 90 - trunkSlope),
      unit: '°',
      error: 5,
    },
  ],
  showsFromFront: false,
  notFor: [...OFF_THE_FLOOR, 'trap-bar'],
  leeway: { sumo: 0.7, deficit: 0.4 },
  cost: 22,
  subScores: ['form', 'movementPattern'],
  describe: (_, isMarked) =>
    `you started ${isMarked ? 'in a squat' : 'too low'}, with your hips down and your knees forward`,
  strength: GOOD_START,
};
