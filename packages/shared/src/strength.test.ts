import fc from 'fast-check';
import { expect, test } from 'vitest';

import { estimatedMaxKg, shownEstimate, volumeKg } from './strength';
import { toKg } from './units';

const poundSet = (pounds, reps) => ({ weightKg: toKg(pounds, 'lb'), reps });

test('140 kg × 5 estimates 163.5 kg', () => {
  expect(estimatedMaxKg(140, 5)).toBe(163.5);
});

test('a single is its own estimate, unrounded', () => {
  expect(estimatedMaxKg(183.71, 1)).toBe(183.71);
});

test('an estimate on an exact quarter rounds up', () => {
  expect(estimatedMaxKg(97.5, 5)).toBe(114);
});

test("an estimate is within a quarter kilo of Epley's formula", () => {
  const weights = fc.double({ min: 1, max: 600, noNaN: true });
  fc.assert(
    fc.property(weights, fc.integer({ min: 2, max: 20 }), (weight, reps) => {
      expect(Math.abs(estimatedMaxKg(weight, reps) - weight * (1 + reps / 30))).toBeLessThan(
        0.2501,
      );
    }),
    { seed: 1 },
  );
});

test('140 kg × 5 is 700 kg of volume', () => {
  expect(volumeKg(140, 5)).toBe(700);
});

test.each([
  [405, 1, 405],
  [402.5, 1, 402.5],
  [225, 10, 300],
  [300, 5, 350],
  [315, 5, 368],
])('the estimate of %d lb × %i is %d lb', (pounds, reps, estimate) => {
  expect(shownEstimate(poundSet(pounds, reps), 'lb')).toBe(estimate);
});

test('an estimate in pounds is what the formula gives in pounds', () => {
  const sets = fc.tuple(fc.integer({ min: 45, max: 1000 }), fc.integer({ min: 2, max: 20 }));
  fc.assert(
    fc.property(sets, ([pounds, reps]) => {
      expect(shownEstimate(poundSet(pounds, reps), 'lb')).toBe(
        Math.round((pounds * (30 + reps)) / 30),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
