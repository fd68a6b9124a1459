import { sortBy, uniqBy } from 'es-toolkit';
import type { PoseFrame } from '../observation';
import type { Models } from '../pose/models';
import { motionHeights } from '../reps/motion';
import { MIN_TRAVEL } from '../reps/movement';
import type { Platform } from '../reps/platform';
import { findRises } from '../reps/rises';
import { stepsBetween } from '../series';
import type { SparseTracks } from '../tracks';
import type { FrameStore } from '../video/frame-store';
import { followPatches } from './follow-patches';
import { cropAround } from './platform-crop';

const SECONDS_APART = 0.4;

/** A lifter is taller than wide, and the narrow input also keeps bystanders out. */
const INPUT = { width: 128, height: 192 };

/** The sparse pass: what moves on the platform, and coarse poses, twice as often in each rise. */
export async function followPlatform(
  frames: FrameStore,
  models: Models,
  platform: Platform,
): Promise<SparseTracks> {
  const crop = cropAround(platform, INPUT);
  const posesAt = (moments: number[]): Promise<PoseFrame[]> =>
    frames.mapAt(moments, async (frame) => ({
      seconds: frame.seconds,
      pose: await models.coarsePose(frame, crop),
    }));

  const moments = stepsBetween(0, frames.durationSeconds + SECONDS_APART, SECONDS_APART);
  const [regular, motion] = await Promise.all([posesAt(moments), followPatches(frames, platform)]);

  const rises = findRises(motionHeights(motion, platform), MIN_TRAVEL * platform.bodyLength);
  const isInRise = (seconds: number): boolean =>
    rises.some(
      (rise) => seconds >= rise.startSeconds && seconds <= rise.topSeconds + SECONDS_APART,
    );
  const between = await posesAt(
    moments.map((seconds) => seconds + SECONDS_APART / 2).filter(isInRise),
  );

  const poses = uniqBy([...regular, ...between], ({ seconds }) => seconds);
  return { picture: frames.size, coarsePoses: sortBy(poses, ['seconds']), motion };
}
