import fc from 'fast-check';
import { expect, test } from 'vitest';
import { secondsAt, findRises } from './rises';

const MIN_TRAVEL = 15;
const REP = [0, 0, 10, 20, 30, 40, 40, 20];

/** One height a second. */
function risesOf(values) {
  return findRises(
    values.map((height, seconds) => ({ seconds, height })),
    MIN_TRAVEL,
  );
}

test('a rise starts at the last moment of rest', () => {
  expect(risesOf([0, 0, 0, 10, 20, 30, 40])).toMatchObject([{ startSeconds: 2, travel: 40 }]);
});

test('raising the chest in the set-up is not yet the pull', () => {
  expect(risesOf([0, 4, 7, 7, 8, 18, 28, 40, 48])).toMatchObject([{ startSeconds: 4 }]);
});

test('the dip of a hitch does not split a rise', () => {
  expect(risesOf([0, 12, 26, 18, 30, 40])).toMatchObject([{ startSeconds: 0, travel: 40 }]);
});

test('fidgeting is no rise', () => {
  expect(risesOf([0, 9, 1, 12, 0])).toEqual([]);
});

test('a clip that starts at the top has no rise until the lifter has been down', () => {
  expect(risesOf([40, 40, 20, 0, 20, 40])).toMatchObject([{ startSeconds: 3 }]);
});

test('a rise that the clip cuts off at the top does not come down', () => {
  expect(risesOf([...REP, 0, 20, 40]).map((rise) => rise.comesDown)).toEqual([true, false]);
});

test('a moment between two looks is interpolated', () => {
  expect(secondsAt(risesOf([0, 10, 30, 40])[0], 0.5)).toBe(1.5);
});

test('jitter changes no count', () => {
  const jitters = fc.array(fc.integer({ min: -5, max: 5 }), { minLength: 80, maxLength: 80 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10 }), jitters, (reps, jitter) => {
      const heights = Array(reps).fill(REP).flat();

      expect(risesOf(heights.map((height, index) => height + jitter[index]))).toHaveLength(reps);
    }),
    { seed: 1 },
  );
});

test('whatever the heights, the moments of all rises are in time order', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -50, max: 50 }), { size: 'medium' }), (heights) => {
      const moments = risesOf(heights).flatMap((rise) => [
        rise.startSeconds,
        secondsAt(rise, 0.5),
        rise.topSeconds,
        rise.leaveSeconds,
        rise.endSeconds,
      ]);

      expect(moments).toEqual(moments.filter(Number.isFinite).sort((a, b) => a - b));
    }),
    { seed: 1, numRuns: 500 },
  );
});
