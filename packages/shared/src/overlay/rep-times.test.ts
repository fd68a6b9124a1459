import { expect, test } from 'vitest';

import { repAt, spanOf } from './rep-times';

const REPS = [
  { startSeconds: 20.4567, endSeconds: 23 },
  { startSeconds: 25, endSeconds: 28 },
];

test('a set spans from its first set-up to the end of its last rep', () => {
  expect(spanOf(REPS)).toEqual({ fromSeconds: expect.closeTo(20.0567), toSeconds: 28 });
});

test("a set-up that the player has rounded down is still its rep's", () => {
  expect(repAt(REPS, 20.056)).toBe(REPS[0]);
});

test('no rep is under way during a rest', () => {
  expect(repAt(REPS, 24)).toBeUndefined();
});
