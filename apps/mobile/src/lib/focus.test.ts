import fc from 'fast-check';
import { expect, test } from 'vitest';

import { compareFocus } from './focus';

function aCheck(check, value, error = 2) {
  return { check, name: check, value, unit: '%', error, howToFilm: null };
}

function aSet({ back, drift = 3, error = 2, ...overrides }) {
  return {
    view: 'side',
    focus: { check: 'rounded-back', cue: 'Brace.' },
    checks: [aCheck('bar-drift', drift), aCheck('rounded-back', back, error)],
    ...overrides,
  };
}

test('a measurement that fell by more than its error got better', () => {
  expect(compareFocus(aSet({ back: 12 }), aSet({ back: 6 }))).toEqual({
    outcome: 'better',
    name: 'rounded-back',
    unit: '%',
    before: 12,
    after: 6,
  });
});

test('a measurement that rose by more than its error got worse', () => {
  expect(compareFocus(aSet({ back: 12 }), aSet({ back: 15 })).outcome).toBe('worse');
});

test.each([10, 12, 14])('12 then %d, with an error of 2, is neither better nor worse', (back) => {
  expect(compareFocus(aSet({ back: 12 }), aSet({ back })).outcome).toBe('steady');
});

test('the less exact of the two videos sets the error', () => {
  expect(compareFocus(aSet({ back: 12, error: 4 }), aSet({ back: 9 })).outcome).toBe('steady');
});

test("it follows the earlier set's focus, whatever the later one's is", () => {
  const later = aSet({ back: 5, drift: 12, focus: { check: 'bar-drift', cue: 'Lats tight.' } });

  expect(compareFocus(aSet({ back: 12 }), later).name).toBe('rounded-back');
});

test('nothing is claimed after a set with no focus', () => {
  expect(compareFocus(aSet({ back: 3, focus: null }), aSet({ back: 12 }))).toBeNull();
});

test.each([
  [12, null],
  [null, 12],
])('nothing is claimed of a check that read %s and then %s', (before, after) => {
  expect(compareFocus(aSet({ back: before }), aSet({ back: after }))).toBeNull();
});

test('nothing is claimed of a check that the later report lacks', () => {
  expect(compareFocus(aSet({ back: 12 }), aSet({ back: 4, checks: [] }))).toBeNull();
});

test('nothing is claimed across two camera angles', () => {
  expect(compareFocus(aSet({ back: 12 }), aSet({ back: 4, view: 'angled' }))).toBeNull();
});

test('swapping the two sets swaps better and worse', () => {
  const opposite = { better: 'worse', steady: 'steady', worse: 'better' };
  const set = fc.record({ back: fc.nat(40), error: fc.nat(8) }).map(aSet);

  fc.assert(
    fc.property(set, set, (a, b) => {
      expect(compareFocus(b, a).outcome).toBe(opposite[compareFocus(a, b).outcome]);
    }),
    { seed: 1 },
  );
});
