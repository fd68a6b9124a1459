import { TRACK_JOINTS } from '@chalkline/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { barPathOf, catchUpFactor, facingOf, sharedSpan } from './alignment';

const REP = { startSeconds: 1, lockoutSeconds: 1.5, pullSeconds: 0.5 };

/** A lifter in the middle of a picture twice as wide as tall, whose bar swings away as it rises. */
function aTrack(facing) {
  const body = { leftShoulder: [500 + 50 * facing, 400], rightHip: [500 - 50 * facing, 500] };
  const joints = TRACK_JOINTS.map((name) => body[name] ?? null);
  const frames = [
    { seconds: 1, joints, bar: [500, 800] },
    { seconds: 1.5, joints, bar: [500 + 20 * facing, 400] },
  ];
  return { aspectRatio: 2, frames };
}

test.each([1, -1])('a lifter faces the way that their shoulders lead: %i', (facing) => {
  expect(facingOf(aTrack(facing), REP)).toBe(facing);
});

test.each([1, -1])('a bar path has its true shape, whichever side was filmed: %i', (facing) => {
  expect(barPathOf(aTrack(facing), REP).at(-1)).toEqual([expect.closeTo(0.1), 1]);
});

test('a bar that was not seen has no path', () => {
  expect(barPathOf({ aspectRatio: 1, frames: [] }, REP)).toEqual([]);
});

test('two reps are shown from the set-up that both videos hold, until past the later lockout', () => {
  const tightlyCut = { startSeconds: 0.25, pullSeconds: 2 };

  expect(sharedSpan(REP, tightlyCut)).toEqual({ fromSeconds: -0.25, toSeconds: 2.5 });
});

test('a video that starts up to 0.3 s out is within a frame after a second', () => {
  fc.assert(
    fc.property(fc.double({ min: -0.3, max: 0.3, noNaN: true }), (start) => {
      let behind = start;
      for (let report = 0; report < 10; report++) behind -= 0.1 * (catchUpFactor(behind) - 1);

      expect(Math.abs(behind)).toBeLessThan(1 / 30);
    }),
    { seed: 1 },
  );
});
