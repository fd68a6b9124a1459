import { shownWeight, toKg } from '@chalkline/shared';
import { expect, test } from 'vitest';

import { drillWeightKg } from './drill-weight';

function aSet(weightKg, changes) {
  return {
    weightKg,
    performedAt: '2025-04-01',
    variant: 'conventional',
    missed: false,
    ...changes,
  };
}

test.each([
  [140, 'kg', 85],
  [315, 'lb', 190],
  [25, 'kg', 20],
  [12, 'kg', 12],
])('0.6 of %d %s is loaded as %d', (weight, unit, expected) => {
  expect(shownWeight(drillWeightKg(0.6, aSet(toKg(weight, unit)), [], unit), unit)).toBe(expected);
});

test("a filmed warm-up takes its drill from the day's top set", () => {
  expect(drillWeightKg(0.6, aSet(60), [aSet(200)], 'kg')).toBe(120);
});

test.each([{ performedAt: '2025-03-01' }, { variant: 'trap-bar' }, { missed: true }])(
  'a heavier set with %o is not the working weight',
  (changes) => {
    expect(drillWeightKg(0.6, aSet(100), [aSet(200, changes)], 'kg')).toBe(60);
  },
);
