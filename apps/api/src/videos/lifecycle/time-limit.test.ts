import { expect, test } from 'vitest';

import { timeLimitSeconds } from './time-limit';

test.each([
  [10, 720, 1280, 60],
  [60, 720, 1280, 60],
  [60, 1080, 1920, 135],
  [60, 4096, 4096, 600],
])('%i s of %i by %i may take %i s', (durationSeconds, width, height, limit) => {
  expect(timeLimitSeconds({ durationSeconds, width, height, framesPerSecond: 30 }, 60)).toBe(limit);
});
