import type { MeasuredPull } from '../body/measure-set';
import type { Posture } from '../body/posture';
import { during } from '../series';
import type { Check } from './check';
import { highest, posturesIn, TRUNK, type Reading } from './reading';

const pastShins = (pull: MeasuredPull): Posture[] =>
  pull.completed ? posturesIn(pull, ['mid-pull', 'finish'], TRUNK) : [];

/** The furthest that a measure falls back from the highest it has been. */
function deepestFall<Frame extends { seconds: number }>(
  frames: Frame[],
  measure: (frame: Frame) => number,
): Reading | null {
  const values = frames.map(measure);
  return highest(
    frames,
    (frame, index) => Math.max(...values.slice(0, index + 1)) - measure(frame),
  );
}

/** Either the bar sinks, or the hips sink under it. */
function dipCm(pull: MeasuredPull): Reading | null {
  const { barHeights, startSeconds, lockoutSeconds } = pull;
  const hips = deepestFall(pastShins(pull), ({ hip }) => hip.up);
  const bar = deepestFall(during(barHeights, startSeconds, lockoutSeconds), ({ cm }) => cm);
  return hips && bar && bar.value > hips.value ? bar : hips;
}

export const hitch: Check = {
  id: 'hitch',
  name: 'Dip on the way up',
  title: 'Hitching',
  part: 'legs',
  signals: [
    { id: 'dip', read: dipCm, unit: ' cm', error: 2, words: 'of dip' },
    {
      id: 'kneeRebend',
      read: (pull) => deepestFall(pastShins(pull), ({ kneeBend }) => -kneeBend),
      unit: '°',
      error: 7,
      words: 'of fresh bend in the knees',
    },
  ],
  showsFromFront: true,
  cost: 22,
  subScores: ['movementPattern'],
  describe: (_, isMarked) =>
    `you ${isMarked ? 'sank' : 'dipped'} under the bar before finishing the pull`,
  strength: 'The bar never dipped on the way up.',
};
