import { PLAIN_SET, toKg } from '@chalkline/shared';
import { expect, test } from 'vitest';

import { groupSessions, summariseSession } from './sessions';

function aSet(weightKg, reps, fields = {}) {
  return { performedAt: '2025-04-01', weightKg, reps, ...PLAIN_SET, ...fields };
}

const summaryOf = (...sets) => summariseSession({ day: '2025-04-01', sets });

test("a session is one day's sets, in the order that they were lifted", () => {
  const [first, second] = [aSet(100, 5), aSet(140, 5)];
  const nextDay = aSet(120, 5, { performedAt: '2025-04-02' });

  expect(groupSessions([nextDay, second, first])).toEqual([
    { day: '2025-04-02', sets: [nextDay] },
    { day: '2025-04-01', sets: [first, second] },
  ]);
});

test('the top set is the heaviest, even where another has the best estimate', () => {
  const { topSet, bestEstimate } = summaryOf(aSet(140, 5), aSet(145, 1));

  expect([topSet.weightKg, bestEstimate.weightKg]).toEqual([145, 140]);
});

test('of two sets at the same weight, however it was entered, the top set has more reps', () => {
  const { topSet } = summaryOf(aSet(toKg(225, 'lb'), 3), aSet(102.05828325, 5));

  expect(topSet.reps).toBe(5);
});

test('a heavier variant or warm-up does not displace the deadlift as top set', () => {
  const others = [aSet(255, 6, { variant: 'trap-bar' }), aSet(200, 1, { warmUp: true })];

  expect(summaryOf(...others, aSet(180, 5)).topSet.weightKg).toBe(180);
});

test('a day of warm-ups has no top set', () => {
  expect(summaryOf(aSet(60, 5, { warmUp: true }))).toBeNull();
});
