import { isVideoTooLong } from '@chalkline/shared';
import { medianBy } from 'es-toolkit';
import { takeFingerprint } from '../fingerprint/fingerprint';
import { lerp } from '../geometry';
import type { Models } from '../pose/models';
import { findPulls } from '../reps/find-reps';
import { HALF_SEEN_CONFIDENCE, skeletonOf } from '../skeleton';
import type { PullTracks, Tracks } from '../tracks';
import { probeVideo, UnreadableVideoError } from '../video';
import { FrameStore } from '../video/frame-store';
import { turned } from '../video/orientation';
import { findLifter } from './find-lifter';
import { isAnyoneThere } from './presence';
import { trackPulls } from './track-pulls';
import { findUprightTurn } from './upright';

export interface TrackOptions {
  signal?: AbortSignal;
  /** Called with a share that rises from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Roughly the share of the work that the sparse pass takes. */
const SPARSE_SHARE = 0.6;

/** All the pixel work: a sparse pass over the whole clip, then a close one over each pull. */
export async function trackVideo(
  models: Models,
  path: string,
  { signal, onProgress }: TrackOptions = {},
): Promise<Tracks> {
  const video = await probeVideo(path);
  if (isVideoTooLong(video.durationSeconds)) throw new UnreadableVideoError('tooLong');

  // A second try begins again, but the progress that is shown only rises.
  let shown = 0;
  const showProgress = (share: number): void => {
    shown = Math.max(shown, share);
    onProgress?.(shown);
  };

  let frames = await FrameStore.open(path, video, signal);
  async function decodeAgain(turnDegrees: number): Promise<void> {
    await frames.close();
    frames = await FrameStore.open(path, turned(video, turnDegrees), signal);
  }

  try {
    const uprightTurnDegrees = await findUprightTurn(frames, models);
    if (uprightTurnDegrees) {
      await decodeAgain(uprightTurnDegrees);
      const upright = await trackFrames(frames, models, showProgress);
      // The guesses at a hidden lifter can look sideways, and upside down a falling plate seems to rise.
      if (upright.pulls.some(showsLifter)) return { ...upright, uprightTurnDegrees };
      await decodeAgain(0);
    }
    const asFilmed = await trackFrames(frames, models, showProgress);
    showProgress(1);
    return asFilmed;
  } finally {
    await frames.close();
  }
}

function showsLifter({ frames }: PullTracks): boolean {
  return medianBy(frames, (frame) => skeletonOf(frame).confidence) >= HALF_SEEN_CONFIDENCE;
}

async function trackFrames(
  frames: FrameStore,
  models: Models,
  onProgress: (share: number) => void,
): Promise<Tracks> {
  frames.onAdvance = (share) => onProgress(SPARSE_SHARE * share);
  const { samples, tracks } = await findLifter(frames, models);
  const found = findPulls(tracks);
  const rises = found.map(({ rise }) => rise);
  const [pulls, fingerprint] = await Promise.all([
    trackPulls(frames, models, tracks, found, (share) => onProgress(lerp(SPARSE_SHARE, 1, share))),
    takeFingerprint(frames, rises),
  ]);
  return {
    ...tracks,
    highlights: medianBy(samples, (sample) => sample.highlights),
    isAnyoneThere: pulls.length > 0 || (await isAnyoneThere(frames, models, samples)),
    pulls,
    fingerprint,
  };
}
