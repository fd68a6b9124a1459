import { expect, test } from 'vitest';

import { likeliestSet, recentSessions } from './next-set';
import { aLog } from './progress/test/logs';

const LAST_MONDAY = '2026-05-04';
const THURSDAY = '2026-05-07';
const TODAY = '2026-05-11';

const session = (day, weights, fields = {}) =>
  weights.map((weightKg) => ({ day, weightKg, reps: 5, ...fields }));
const logOf = (...sessions) => aLog(sessions.flat()).reverse();
const nextKg = (...sessions) => likeliestSet(logOf(...sessions), TODAY).weightKg;

test("a new day opens on the first of last time's sets", () => {
  expect(nextKg(session(THURSDAY, [60, 100, 140]))).toBe(60);
});

test('a day that follows last time opens on the next of its sets', () => {
  expect(nextKg(session(THURSDAY, [60, 100, 140]), session(TODAY, [60, 100]))).toBe(140);
});

test('a day that has left last time opens on the set just done', () => {
  expect(nextKg(session(THURSDAY, [60, 100, 140]), session(TODAY, [60, 105]))).toBe(105);
});

test("past the end of last time's sets, it opens on the set just done", () => {
  expect(nextKg(session(THURSDAY, [60, 100]), session(TODAY, [60, 100]))).toBe(100);
});

test("last week's session is followed although another day came between", () => {
  const earlier = [session(LAST_MONDAY, [60, 140, 180]), session(THURSDAY, [60, 100, 100])];

  expect(nextKg(...earlier, session(TODAY, [60, 140]))).toBe(180);
});

test('last time is the latest day with the chosen variant', () => {
  const log = logOf(session(LAST_MONDAY, [90], { variant: 'romanian' }), session(THURSDAY, [180]));

  expect(recentSessions(log, TODAY, 'romanian').lastTime.day).toBe(LAST_MONDAY);
});

test('an empty log suggests nothing', () => {
  expect(likeliestSet([], TODAY)).toBeUndefined();
});
