import { estimatedMaxKg, toKg } from '@chalkline/shared';
import { expect, test } from 'vitest';

import { groupSessions, summariseSession } from './sessions';

function aSet(weightKg, reps, fields = {}) {
  const est1rmKg = estimatedMaxKg(weightKg, reps);
  return { performedAt: '2025-04-01', weightKg, reps, formScore: null, est1rmKg, ...fields };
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

test('a score of 0 is still the best form of a session with no other', () => {
  expect(summaryOf(aSet(100, 5), aSet(140, 5, { formScore: 0 })).bestForm.formScore).toBe(0);
});
