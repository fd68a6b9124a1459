import type { Models } from '../pose/models';
import { stepsBetween } from '../series';
import type { FrameStore } from '../video/frame-store';
import { skeletonOf, type Skeleton } from '../skeleton';
import type { Platform } from '../reps/platform';
import { cropAround } from './platform-crop';

/** The fastest pull lasts longer than this, so none can pass unnoticed. */
const SECONDS_APART = 0.4;

/** A lifter is taller than wide, and the narrow input also keeps bystanders out. */
const INPUT = { width: 128, height: 192 };

/** In body lengths: more than each joint jitters by. */
const RISING = { shoulder: 0.03, wrist: 0.08 };

export interface Lifter {
  platform: Platform;
  /** Through the whole clip, in time order. */
  skeletons: Skeleton[];
}

/** The quick look: whoever is on the platform, twice as often around anything that rises. */
export async function followLifter(
  frames: FrameStore,
  models: Models,
  platform: Platform,
): Promise<Lifter> {
  const crop = cropAround(platform, INPUT);
  const seen = new Map<number, Skeleton>();

  async function lookAt(moments: number[]): Promise<Skeleton[]> {
    for (const moment of moments) {
      const frame = await frames.frameAt(moment);
      const { seconds } = frame;
      if (seen.has(seconds)) continue;
      seen.set(seconds, skeletonOf({ seconds, pose: await models.quickPose(frame, crop) }));
    }
    return [...seen.values()].sort((a, b) => a.seconds - b.seconds);
  }

  const first = await lookAt(
    stepsBetween(0, frames.durationSeconds + SECONDS_APART, SECONDS_APART),
  );
  return { platform, skeletons: await lookAt(momentsAroundRises(first, platform.bodyLength)) };
}

function momentsAroundRises(skeletons: Skeleton[], bodyLength: number): number[] {
  return skeletons.flatMap((now, index) => {
    const before = skeletons[index - 1] ?? now;
    const rose = (joint: keyof typeof RISING): boolean =>
      before[joint].y - now[joint].y > RISING[joint] * bodyLength;
    if (!rose('shoulder') && !rose('wrist')) return [];
    return [-1.5, -0.5, 0.5].map((gaps) => now.seconds + gaps * SECONDS_APART);
  });
}
