import fc from 'fast-check';
import { expect, test } from 'vitest';

import { estimatedMaxKg, volumeKg } from './strength';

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
