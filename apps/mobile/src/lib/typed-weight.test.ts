import { BODYWEIGHT_RANGE, LIFT_WEIGHT_RANGE } from '@chalkline/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { typedWeightSchema } from './typed-weight';

const read = (text, unit = 'kg', range = LIFT_WEIGHT_RANGE) =>
  typedWeightSchema(range, unit).safeParse(text);
const messagesFor = (...input) => read(...input).error.issues.map((issue) => issue.message);

test.each(['65,5', '65.5', ' 65.50 '])('"%s" is 65.5', (text) => {
  expect(read(text).data).toBe(65.5);
});

test.each(['١٤٢٫٥', '۱۴۲٫۵', '१४२.५', '１４２．５'])('"%s" is 142.5', (text) => {
  expect(read(text).data).toBe(142.5);
});

test('a weight that would read as 0 is refused', () => {
  expect(messagesFor('0.001', 'lb')).toEqual(['Enter at least 0.03 lb.']);
});

test.each(['1,000', '1.000'])('%s is refused with both of its readings', (text) => {
  expect(messagesFor(text, 'lb')).toEqual([expect.stringContaining('could mean 1 or 1000')]);
});

test.each(['', '0', '-5', '1e2', '1.2.3', 'heavy'])('"%s" is refused with one message', (text) => {
  expect(messagesFor(text)).toHaveLength(1);
});

test('a load that is too heavy in pounds gets the limit in pounds', () => {
  expect(messagesFor('1400', 'lb')).toEqual(['Enter at most 1322.77 lb.']);
});

test('the stated limit is itself accepted', () => {
  expect(read('1322.77', 'lb').success).toBe(true);
});

test('a bodyweight under 20 kg is refused', () => {
  expect(messagesFor('19', 'kg', BODYWEIGHT_RANGE)).toEqual(['Enter at least 20 kg.']);
});

test('whatever is typed is either refused or a weight within the limits', () => {
  const keypad = fc.string({ unit: fc.constantFrom(...'0123456789., -'), maxLength: 6 });
  fc.assert(
    fc.property(keypad, (text) => {
      const { success, data } = read(text);
      expect(!success || (data > 0 && data <= 600)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
