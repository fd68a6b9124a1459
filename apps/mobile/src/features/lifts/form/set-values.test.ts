import { FUTURE_DAY_MESSAGE, PLAIN_SET } from '@chalkline/shared';
import fc from 'fast-check';

import {
  editBetween,
  setValuesSchema,
  startingValues,
  steppedReps,
  steppedWeight,
  TODAY,
  valuesOf,
} from './set-values';

const SET = { performedAt: '2025-04-01', weightKg: 140, reps: 5, note: null, ...PLAIN_SET };

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 3, 1, 12) }));
afterEach(() => jest.useRealTimers());

const read = (typed, unit = 'kg') =>
  setValuesSchema(unit, SET.performedAt).safeParse({ ...valuesOf(SET, unit), ...typed });

test.each([
  ['233', 'lb'],
  ['151', 'lb'],
  ['13.75', 'kg'],
])('%s %s reads back as typed', (weightKg, unit) => {
  expect(valuesOf(read({ weightKg }, unit).data, unit).weightKg).toBe(weightKg);
});

test('a form saved as it opened changes nothing, whatever the weight and unit', () => {
  const weights = fc.double({ min: 0.02, max: 600, noNaN: true });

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

test('a form that was left open for three days saves to the day of the save', () => {
  const values = startingValues(SET, TODAY, 'kg');
  const schema = setValuesSchema('kg', values.performedAt);

  jest.setSystemTime(new Date(2025, 3, 4, 12));

  expect(schema.parse(values).performedAt).toBe('2025-04-04');
});

test('the next set keeps the variant, and not the RPE', () => {
  const values = startingValues({ ...SET, variant: 'sumo', rpe: 9 }, TODAY, 'kg');

  expect(values).toMatchObject({ variant: 'sumo', rpe: null });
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
