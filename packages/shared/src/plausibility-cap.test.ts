import { expect, test } from 'vitest';

import { whyCapped } from './plausibility-cap';
import { estimatedMaxKg } from './strength';

test.each([
  [500, 1, null, null],
  [500.5, 1, null, 'over-max-kg'],
  [500, 20, null, 'over-max-kg'],
  [360, 1, 80, null],
  [340, 2, 80, 'over-max-bodyweights'],
])('%d kg × %d at a bodyweight of %s gives %s', (weightKg, reps, bodyweightKg, reason) => {
  const lift = { est1rmKg: estimatedMaxKg(weightKg, reps), verified: false };

  expect(whyCapped(lift, bodyweightKg)).toBe(reason);
});

test('a verified lift is never capped', () => {
  expect(whyCapped({ est1rmKg: 510, verified: true }, 80)).toBeNull();
});
