import fc from 'fast-check';
import { expect, test } from 'vitest';

import { pointsAt, trailOf } from './motion';

/** One point that moves along x, from pairs of seconds and x. */
function aMotion(...pairs) {
  return pairs.map(([seconds, x]) => ({ seconds, points: [[x, 0]] }));
}

test('between two sightings a point moves evenly', () => {
  expect(pointsAt(aMotion([1, 100], [1.5, 200]), 1.125)).toEqual([[125, 0]]);
});

test('a long gap between sightings is not bridged', () => {
  expect(pointsAt(aMotion([1, 100], [3, 200]), 2)).toEqual([]);
});

test.each([0.97, 1.03])('a lone sighting at 1 s still shows on the frame at %d s', (seconds) => {
  expect(pointsAt(aMotion([1, 100]), seconds)).toEqual([[100, 0]]);
});

test.each([0.5, 2])('nothing shows at %d s, outside the time that was seen', (seconds) => {
  expect(pointsAt(aMotion([1, 100], [1.5, 200]), seconds)).toEqual([]);
});

test('at the moment of a sighting a point is where it was seen', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(200)), (frames) => {
      const motion = aMotion(...frames.sort((a, b) => a - b).map((frame) => [frame / 30, frame]));

      for (const { seconds, points } of motion) expect(pointsAt(motion, seconds)).toEqual(points);
    }),
    { seed: 1 },
  );
});

test('a trail starts and ends between sightings, and passes through those in between', () => {
  const motion = aMotion([1, 100], [1.5, 200], [2, 400]);

  expect(trailOf(motion, 1.25, 1.75).map(([x]) => x)).toEqual([150, 200, 300]);
});

test('there is no trail before its start', () => {
  expect(trailOf(aMotion([1, 100], [1.5, 200]), 1.25, 1.1)).toEqual([]);
});
