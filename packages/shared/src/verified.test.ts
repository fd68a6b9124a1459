import { expect, test } from 'vitest';

import { editWeight, isVerified, videoUseOf, whyNotVerified } from './verified';

const earned = {
  loggedReps: 5,
  detectedReps: 5,
  overall: 40,
  weightKg: 140,
  weightRaised: false,
  loadedBar: 'seen',
  videoUsed: null,
};

test('matching reps with a score of 40 are verified', () => {
  expect(isVerified(earned)).toBe(true);
});

test.each([
  [{ detectedReps: 4 }, 'rep-count'],
  [{ detectedReps: 6 }, 'rep-count'],
  [{ overall: 39 }, 'low-score'],
  [{ overall: null }, 'no-score'],
  [{ weightRaised: true }, 'weight-raised'],
  [{ loadedBar: 'absent', weightKg: 25.5 }, 'no-loaded-bar'],
  [{ videoUsed: 'another-set' }, 'video-used'],
  [{ videoUsed: 'earlier-day' }, 'later-day'],
])('%o withholds the mark as %s', (change, reason) => {
  expect(whyNotVerified({ ...earned, ...change })).toBe(reason);
});

test('a doubt about the plates favours the lifter', () => {
  expect(isVerified({ ...earned, loadedBar: 'doubtful' })).toBe(true);
});

test('an empty bar is verified at its own weight', () => {
  expect(isVerified({ ...earned, loadedBar: 'absent', weightKg: 25 })).toBe(true);
});

test.each([
  ['its own day', {}, null],
  ['an earlier day', { performedAt: '2025-03-31' }, null],
  ['a later day', { performedAt: '2025-04-02' }, 'earlier-day'],
  ['another lifter', { userId: 'alex' }, 'another-set'],
  ['another lifter on a later day', { userId: 'alex', performedAt: '2026-01-01' }, 'another-set'],
])('a claimed video, sent for %s', (_, change, use) => {
  const claim = { userId: 'sam', performedAt: '2025-04-01' };

  expect(videoUseOf({ lift: { ...claim, ...change }, claim, verifiesAnotherSet: false })).toBe(use);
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
