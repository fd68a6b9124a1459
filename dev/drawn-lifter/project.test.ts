import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { BUILD_NAMES, DRAWN_FAULTS, projectSet } from './index';

/** The plate's rise over the first pull, with its own 45 cm as the scale. */
function plateRiseM({ at, pulls: [{ startSeconds, lockoutSeconds }] }) {
  const [floor, top] = [at(startSeconds).plate, at(lockoutSeconds).plate];
  return (0.45 * (floor.y - top.y)) / (floor.halfHeight + top.halfHeight);
}

test.each([0, 30, -50])('from %i°, the plate rises the distance that is stated', (yawDegrees) => {
  const set = projectSet({ reps: 1, yawDegrees });

  expect(plateRiseM(set)).toBeCloseTo(set.pulls[0].distanceM, 1);
});

test('facing left is the mirror image of facing right', () => {
  const right = projectSet({ reps: 1, yawDegrees: 30 });
  const left = projectSet({ reps: 1, yawDegrees: 30, facing: 'left' });

  const { x, y } = right.at(1).joints.rightKnee;
  expect(left.at(1).joints.leftKnee).toEqual({ x: expect.closeTo(right.size.width - x), y });
});

test.each(BUILD_NAMES)('a %s lifter stays in the picture with every fault', (build) => {
  const sets = DRAWN_FAULTS.flatMap((fault) =>
    ['conventional', 'sumo'].map((stance) =>
      projectSet({ reps: 1, build, stance, faults: { [fault]: 1 } }),
    ),
  );

  const outside = sets.flatMap(({ at, size }) =>
    range(10)
      .flatMap((quarters) => Object.values(at(quarters / 4).joints))
      .filter(({ x, y }) => !(x > 0 && x < size.width && y > 0 && y < size.height)),
  );
  expect(outside).toEqual([]);
});
