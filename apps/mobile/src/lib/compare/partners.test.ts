import { expect, test } from 'vitest';

import { partnersOf } from './partners';

function aSet(day, changes) {
  const performedAt = `2025-04-0${day}`;
  const plain = { weightKg: 140, variant: 'conventional', status: 'analysed', formScore: 80 };
  return { id: String(day), performedAt, createdAt: performedAt, ...plain, ...changes };
}

const LIFT = aSet(5);

test('the last set near this weight passes over later and much lighter ones', () => {
  const log = [aSet(6), LIFT, aSet(4, { weightKg: 100 }), aSet(3, { weightKg: 130 }), aSet(2)];

  expect(partnersOf(LIFT, log).nearWeight.id).toBe('3');
});

test('the best-scored set is one of the same lift', () => {
  const log = [LIFT, aSet(4, { formScore: 99, variant: 'romanian' }), aSet(3, { formScore: 90 })];

  expect(partnersOf(LIFT, log).bestScored.id).toBe('3');
});

test('every other analysed set is offered once', () => {
  const log = [LIFT, aSet(4), aSet(3, { status: 'logged' }), aSet(2, { formScore: null })];

  expect(partnersOf(LIFT, log).others.map(({ id }) => id)).toEqual(['2']);
});
