import { isVideoTooLong, median } from '@chalkline/shared';
import { timePull } from '../bar/time-pull';
import { takeFingerprint } from '../fingerprint/fingerprint';
import { lerp } from '../geometry';
import type { Facing } from '../observation';
import type { Models } from '../pose/models';
import { secondsAt, type Rise } from '../reps/rises';
import { during } from '../series';
import type { Skeleton } from '../skeleton';
import type { TrackedPull, Tracks } from '../tracks';
import { probeVideo, UnreadableVideoError } from '../video';
import { FrameStore } from '../video/frame-store';
import { findPullsBehindPlate, isHiddenDuring } from './behind-plate';
import { measureCameraDrift } from './camera';
import { findLifter } from './find-lifter';
import { findPulls } from './find-pulls';
import { trackFine } from './fine/track-fine';
import type { Lifter } from './follow';
import { isAnyoneThere } from './presence';

export interface TrackOptions {
  signal?: AbortSignal;
  /** Called with a share that rises from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Roughly the share of the work that the sparse pass takes. */
const SPARSE_SHARE = 0.6;

/** All the pixel work: a sparse pass over the whole clip, then a close one over each likely pull. */
export async function trackVideo(
  models: Models,
  path: string,
  { signal, onProgress }: TrackOptions = {},
): Promise<Tracks> {
  const video = await probeVideo(path);
  if (isVideoTooLong(video.durationSeconds)) throw new UnreadableVideoError('tooLong');

  const frames = await FrameStore.open(path, video, signal);
  const tracks = await trackFrames(frames, models, onProgress).finally(() => frames.close());
  onProgress?.(1);
  return tracks;
}

async function trackFrames(
  frames: FrameStore,
  models: Models,
  onProgress?: (share: number) => void,
): Promise<Tracks> {
  frames.onAdvance = (share) => onProgress?.(SPARSE_SHARE * share);
  const { glances, lifter } = await findLifter(frames, models);
  const { facing, pulls } = lifter
    ? await trackPulls(frames, models, lifter, (share) =>
        onProgress?.(lerp(SPARSE_SHARE, 1, share)),
      )
    : { facing: 1 as const, pulls: [] };
  return {
    picture: frames.size,
    highlights: median(glances.map((glance) => glance.highlights)),
    isAnyoneThere:
      pulls.length > 0 || (lifter !== null && (await isAnyoneThere(frames, models, glances))),
    facing,
    coarsePoses: lifter?.skeletons.map(({ seconds, pose }) => ({ seconds, pose })) ?? [],
    pulls,
    fingerprint: await takeFingerprint(
      frames,
      pulls.map((pull) => pull.rise),
    ),
  };
}

async function trackPulls(
  frames: FrameStore,
  models: Models,
  lifter: Lifter,
  onProgress: (share: number) => void,
): Promise<Pick<Tracks, 'facing' | 'pulls'>> {
  const footage = { frames, drift: await measureCameraDrift(frames) };
  const found = await findPulls(footage, lifter);
  const rises = found.map((pull) => pull.rise);
  const facing = facingOf(lifter.skeletons, rises);

  const isInDoubt = found.length === 0 || isHiddenDuring(lifter.skeletons, rises);
  const byPlate = isInDoubt ? await findPullsBehindPlate(footage, models) : [];
  if (byPlate.length > found.filter((pull) => pull.completed).length)
    return { facing, pulls: byPlate };

  const pulls: TrackedPull[] = [];
  for (const candidate of found) {
    onProgress(pulls.length / found.length);
    const { rise, completed } = candidate;
    const plate = candidate.plate ?? [];
    const timed = { ...candidate, rise: timePull(rise, plate) };
    pulls.push({ rise, completed, plate, frames: await trackFine(footage, models, timed, facing) });
  }
  return { facing, pulls };
}

/** Bent over, the shoulders are ahead of the hips. */
function facingOf(skeletons: Skeleton[], rises: Rise[]): Facing {
  const bent = rises.flatMap((rise) => during(skeletons, rise.startSeconds, secondsAt(rise, 0.5)));
  return median(bent.map(({ shoulder, hip }) => shoulder.x - hip.x)) < 0 ? -1 : 1;
}
