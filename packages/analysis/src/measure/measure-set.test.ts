import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anObservedSet } from '../../../../test/support/observed-sets';
import { measureSet } from './measure-set';

function aPullWithPlate(change) {
  const set = anObservedSet();
  set.pulls[0].plate = change(set.pulls[0].plate);
  return measureSet(set).pulls[0];
}

const shrunk = (plate) => plate.map((frame) => ({ ...frame, halfHeight: frame.halfHeight * 0.6 }));

test.each(['side', 'angled', 'front'])('the gap between the arms shows the %s view', (view) => {
  expect(measureSet(anObservedSet([{}], { view })).view).toBe(view);
});

test('mean bar speed is within 5% at any pace', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.15, max: 1, noNaN: true }), (speedMps) => {
      const [pull] = measureSet(anObservedSet([{ speedMps }])).pulls;

      expect(pull.meanSpeedMps / speedMps).toBeCloseTo(1, 1);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a small plate gives no speed', () => {
  expect(aPullWithPlate(shrunk).meanSpeedMps).toBeNull();
});

test("a small plate still gives the bar's path, at the body's scale", () => {
  const fullSize = aPullWithPlate((plate) => plate);

  const small = aPullWithPlate(shrunk);

  expect(small.bar.at(-1).heightCm / fullSize.bar.at(-1).heightCm).toBeCloseTo(1, 1);
});

test('a moving camera gives neither a path nor a speed', () => {
  const handHeld = (plate) => plate.map((frame, x) => ({ ...frame, cameraDrift: { x, y: 0 } }));

  expect(aPullWithPlate(handHeld)).toMatchObject({ bar: [], meanSpeedMps: null });
});

test('a pace that no lifter reaches is withheld', () => {
  const spedUp = (plate) => plate.map((frame) => ({ ...frame, seconds: frame.seconds / 8 }));

  expect(aPullWithPlate(spedUp).meanSpeedMps).toBeNull();
});

test('a missed attempt has no speed', () => {
  const [pull] = measureSet(anObservedSet([{ completed: false }])).pulls;

  expect(pull.meanSpeedMps).toBeNull();
});
