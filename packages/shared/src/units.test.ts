import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatWeight, isHeavier, isSameWeight, shownWeight, toKg } from './units';

const EXACT_KG_PER_LB = 0.45359237;

test.each([
  [233, 'lb'],
  [151, 'lb'],
  [13.75, 'kg'],
])('%d %s reads back as typed', (value, unit) => {
  expect(formatWeight(toKg(value, unit), unit)).toBe(`${value} ${unit}`);
});

test('any weight with two decimals reads back as typed', () => {
  const weights = fc.integer({ min: 1, max: 132_000 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(weights, fc.constantFrom('kg', 'lb'), (weight, unit) => {
      expect(shownWeight(toKg(weight, unit), unit)).toBe(weight);
    }),
    { seed: 1 },
  );
});

test('25 lb shows as 11.34 kg', () => {
  expect(formatWeight(toKg(25, 'lb'), 'kg')).toBe('11.34 kg');
});

test('pounds typed here equal the same pounds converted and rounded by another app', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1322 }), (pounds) => {
      const importedKg = Number((pounds * EXACT_KG_PER_LB).toFixed(2));
      expect(isSameWeight(toKg(pounds, 'lb'), importedKg)).toBe(true);
    }),
    { seed: 1, examples: [[225]] },
  );
});

test('0.01 kg more is heavier', () => {
  expect(isHeavier(140.01, 140)).toBe(true);
});
