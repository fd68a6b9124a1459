import type { MeasuredPull } from '../body/measure-set';
import { during } from '../series';
import type { Check } from './check';
import { highest, posturesIn, TRUNK, type Reading } from './reading';

/** The furthest that something falls back from the highest it has been. */
function deepestDip<Frame extends { seconds: number }>(
  frames: Frame[],
  heightOf: (frame: Frame) => number,
): Reading | null {
  const heights = frames.map(heightOf);
  return highest(
    frames,
    (frame, index) => Math.max(...heights.slice(0, index + 1)) - heightOf(frame),
  );
}

/** Either the bar sinks, or the knees bend again and the hips sink under it. */
function dipCm(pull: MeasuredPull): Reading | null {
  const { completed, barHeights, startSeconds, lockoutSeconds } = pull;
  const hips = deepestDip(posturesIn(pull, ['mid-pull', 'finish'], TRUNK), ({ hip }) => hip.up);
  if (!completed || !hips) return null;
  const bar = deepestDip(during(barHeights, startSeconds, lockoutSeconds), ({ cm }) => cm);
  return bar && bar.value > hips.value ? bar : hips;
}

export const hitch: Check = {
  id: 'hitch',
  name: 'Dip on the way up',
  title: 'Hitching',
  part: 'legs',
  signals: [{ id: 'dip', read: dipCm, unit: ' cm', error: 2, words: 'of dip' }],
  showsFromFront: true,
  cost: 32,
  subScores: ['movementPattern'],
  describe: (_, isMarked) =>
    `you ${isMarked ? 'sank' : 'dipped'} under the bar before finishing the pull`,
  strength: 'The bar never dipped on the way up.',
};
