import { FUTURE_DAY_MESSAGE, PLAIN_SET } from '@chalkline/shared';
import fc from 'fast-check';

import { editBetween, setValuesSchema, steppedReps, steppedWeight, valuesOf } from './set-values';

const TODAY = '2025-04-01';
const SET = { performedAt: TODAY, weightKg: 140, reps: 5, note: null, ...PLAIN_SET };

const read = (typed, unit = 'kg') =>
  setValuesSchema(unit, TODAY).safeParse({ ...valuesOf(SET, unit), ...typed });

test.each([
  ['233', 'lb'],
  ['151', 'lb'],
  ['13.75', 'kg'],
])('%s %s reads back as typed', (weightKg, unit) => {
  expect(valuesOf(read({ weightKg }, unit).data, unit).weightKg).toBe(weightKg);
});

test('a form saved as it opened changes nothing, whatever the weight and unit', () => {
  const weights = fc.double({ min: 0.01, max: 600, noNaN: true });

  fc.assert(
    fc.property(weights, fc.constantFrom('kg', 'lb'), (weightKg, unit) => {
      const set = { ...SET, weightKg };
      expect(editBetween(set, read(valuesOf(set, unit), unit).data, unit)).toEqual({});
    }),
    { seed: 1 },
  );
});

test.each(['', '0', '21', '2.5', 'five', '1e1', '0x5'])('"%s" reps are refused', (reps) => {
  expect(read({ reps }).error.issues[0].message).toBe('Enter 1 to 20 reps.');
});

test("reps can be typed in another script's digits", () => {
  expect(read({ reps: '٥' }).data.reps).toBe(5);
});

test("a day after the phone's own today is refused", () => {
  expect(read({ performedAt: '2025-04-02' }).error.issues[0].message).toBe(FUTURE_DAY_MESSAGE);
});

test.each([
  ['102,5', 1, 'kg', '105'],
  ['102.06', -1, 'kg', '99.56'],
  ['', 1, 'lb', '45'],
  ['2.5', -1, 'kg', '2.5'],
  ['600', 1, 'kg', '600'],
])('"%s" stepped by %i in %s is %s', (text, direction, unit, stepped) => {
  expect(steppedWeight(text, direction, unit)).toBe(stepped);
});

test('stepped reps stay within their limits', () => {
  expect([steppedReps('1', -1), steppedReps('20', 1), steppedReps('', 1)]).toEqual([
    '1',
    '20',
    '1',
  ]);
});
