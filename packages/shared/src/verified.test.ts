import { expect, test } from 'vitest';

import { editWeight, isVerified, whyNotVerified } from './verified';

const earned = { loggedReps: 5, detectedReps: 5, overall: 40, weightRaised: false };

test('matching reps with a score of 40 are verified', () => {
  expect(isVerified(earned)).toBe(true);
});

test.each([
  [{ detectedReps: 4 }, 'rep-count'],
  [{ detectedReps: 6 }, 'rep-count'],
  [{ overall: 39 }, 'low-score'],
  [{ overall: null }, 'no-score'],
  [{ weightRaised: true }, 'weight-raised'],
])('%o withholds the mark as %s', (change, reason) => {
  expect(whyNotVerified({ ...earned, ...change })).toBe(reason);
});

test.each([
  [10, false],
  [100, false],
  [100.008, false],
  [100.016, true],
])('a set filmed at 100 kg and edited to %d kg is raised: %s', (weightKg, weightRaised) => {
  const lift = { videoWeightKg: 100, weightRaised: !weightRaised };

  expect(editWeight(lift, weightKg)).toEqual({ weightKg, weightRaised });
});

test('a set with no video is not raised by any weight', () => {
  expect(editWeight({ videoWeightKg: null, weightRaised: false }, 600).weightRaised).toBe(false);
});
