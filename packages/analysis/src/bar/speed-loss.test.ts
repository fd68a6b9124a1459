import fc from 'fast-check';
import { expect, test } from 'vitest';
import { speedLossPercent } from './speed-loss';

test('the loss is from the fastest rep to the last', () => {
  expect(speedLossPercent([0.46, 0.5, 0.42, 0.35])).toBe(30);
});

test('one fast rep between two slow ones is no loss', () => {
  expect(speedLossPercent([0.16, 0.25, 0.16])).toBeNull();
});

test('there is no loss where the last rep has no speed', () => {
  expect(speedLossPercent([0.5, 0.3, null])).toBeNull();
});

test('speeds that differ only by their error show no loss', () => {
  const errors = fc.array(fc.double({ min: -0.019, max: 0.019, noNaN: true }));

  fc.assert(
    fc.property(errors, (each) => speedLossPercent(each.map((error) => 0.15 + error)) === null),
    { seed: 1 },
  );
});
