import { toKg } from '@chalkline/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bodyweightStanding } from './bodyweight';

function reachedBy(bestKg, bodyweightKg) {
  const { milestones } = bodyweightStanding(bestKg, bodyweightKg);
  return milestones.filter(({ reached }) => reached).map(({ multiple }) => multiple);
}

test('163.5 kg at 80 kg is a ratio of 2.04', () => {
  expect(bodyweightStanding(163.5, 80).ratio).toBe(2.04);
});

test('a ratio exactly on a marker reaches it, in pounds too', () => {
  expect(reachedBy(toKg(270, 'lb'), toKg(180, 'lb'))).toEqual([1, 1.5]);
});

test('a ratio that reads 2.00 has reached 2×', () => {
  expect(reachedBy(160, 80.1)).toContain(2);
});

test('a ratio that reads 1.99 has not reached 2×', () => {
  expect(reachedBy(159.5, 80)).not.toContain(2);
});

test('the next milestone comes with the weight still to go', () => {
  expect(bodyweightStanding(163.5, 80).next).toEqual({ multiple: 2.5, toGoKg: 36.5 });
});

test('nothing comes after 2.5×', () => {
  expect(bodyweightStanding(200, 80).next).toBeNull();
});

test('adding the weight still to go reaches the next milestone', () => {
  const anyKg = fc.double({ min: 20, max: 400, noNaN: true });
  fc.assert(
    fc.property(anyKg, anyKg, (bestKg, bodyweightKg) => {
      const { next } = bodyweightStanding(bestKg, bodyweightKg);
      fc.pre(next !== null);

      expect(reachedBy(bestKg + next.toGoKg, bodyweightKg).at(-1)).toBe(next.multiple);
    }),
    { seed: 1 },
  );
});
