import type { PoseFrame } from '../observation';
import type { Models } from '../pose/models';
import type { FrameStore } from '../video/frame-store';
import { cropAround, type Platform } from './platform';

/** The fastest touch-and-go rep still spans six looks. */
const SECONDS_APART = 0.2;

/** A lifter is taller than wide, and the narrow input also keeps bystanders out. */
const INPUT = { width: 128, height: 192 };

/** The quick look: whoever is on the platform, through the whole clip. */
export async function followLifter(
  frames: FrameStore,
  models: Models,
  platform: Platform,
): Promise<PoseFrame[]> {
  const crop = cropAround(platform, INPUT);
  const poses: PoseFrame[] = [];
  for (let look = 0; look <= Math.ceil(frames.durationSeconds / SECONDS_APART); look++) {
    const frame = await frames.frameAt(look * SECONDS_APART);
    if (frame.seconds === poses.at(-1)?.seconds) continue;
    poses.push({ seconds: frame.seconds, pose: await models.quickPose(frame, crop) });
  }
  return poses;
}
