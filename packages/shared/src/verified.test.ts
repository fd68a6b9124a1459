import { expect, test } from 'vitest';

import { isVerified, whyNotVerified } from './verified';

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
