import { expect, test } from 'vitest';
import { keepRealPulls } from './what-counts';

function aPull({ comesDown = true, ...fields } = {}) {
  return { completed: true, load: 40, plate: null, rise: { comesDown }, ...fields };
}

const kept = (pulls, otherWork = {}) =>
  keepRealPulls(pulls, { armLoads: [], otherLifts: 0, ...otherWork });

test('standing up without the bar is not a rep, before the set or after it', () => {
  const rep = aPull();

  expect(kept([aPull({ load: 2 }), rep, aPull({ load: 0, comesDown: false })])).toEqual([rep]);
});

test('a plate that rises is load enough', () => {
  expect(kept([aPull(), aPull({ load: 0, plate: {} })])).toHaveLength(2);
});

test('reps with a stick count, though hardly anything is seen to rise', () => {
  expect(kept([aPull({ load: 4 }), aPull({ load: 0 })])).toHaveLength(2);
});

test('bobbing in the set-up is not a missed attempt', () => {
  expect(kept([aPull({ completed: false, load: 1 })])).toEqual([]);
});

test('a pull that the clip cuts short is not a missed attempt', () => {
  expect(kept([aPull(), aPull({ completed: false, comesDown: false })])).toHaveLength(1);
});

test('picking the bar up for a set of rows is not a deadlift', () => {
  expect(kept([aPull()], { armLoads: [35, 40, 38] })).toEqual([]);
});

test('one hinge among many swings is not a deadlift', () => {
  expect(kept([aPull()], { otherLifts: 9 })).toEqual([]);
});

test('waving empty hands after a single does not undo it', () => {
  expect(kept([aPull()], { armLoads: [2, 0, 3] })).toHaveLength(1);
});

test('a run of half-pulls with no lockout is not a deadlift', () => {
  expect(kept(Array(3).fill(aPull({ completed: false })))).toEqual([]);
});
