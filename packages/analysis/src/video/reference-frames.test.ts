import { expect, test } from 'vitest';
import { longestUnreferencedRun } from './reference-frames';

test.each([
  ['no B-frames', [0, 1, 2, 3], 0],
  ['one B-frame at a time', [0, 2, 1, 4, 3], 1],
  ['three B-frames in a row', [0, 4, 1, 2, 3], 3],
  ['a pyramid of three', [0, 4, 2, 1, 3], 1],
])('a video with %s', (_, storedTimes, run) => {
  expect(longestUnreferencedRun(storedTimes)).toBe(run);
});
