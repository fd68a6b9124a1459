import { isVideoTooLong } from '@chalkline/shared';
import { medianBy } from 'es-toolkit';
import { takeFingerprint } from '../fingerprint/fingerprint';
import { lerp } from '../geometry';
import type { Models } from '../pose/models';
import type { Tracks, TurnDegrees } from '../tracks';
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

  async function withFrames<Result>(
    degrees: number,
    work: (frames: FrameStore) => Promise<Result>,
  ): Promise<Result> {
    const frames = await FrameStore.open(path, turned(video, degrees), signal);
    return work(frames).finally(() => frames.close());
  }
  const track = (frames: FrameStore): Promise<Tracks> => trackFrames(frames, models, showProgress);

  /** The guesses at a hidden lifter can look sideways, so a turn is kept only if it shows a pull. */
  async function trackTurned(uprightTurnDegrees: TurnDegrees): Promise<Tracks> {
    const upright = await withFrames(uprightTurnDegrees, track);
    return upright.pulls.length > 0 ? { ...upright, uprightTurnDegrees } : withFrames(0, track);
  }

  const turnOrTracks = await withFrames(
    0,
    async (frames) => (await findUprightTurn(frames, models)) ?? track(frames),
  );
  const tracks = typeof turnOrTracks === 'number' ? await trackTurned(turnOrTracks) : turnOrTracks;
  showProgress(1);
  return tracks;
}

async function trackFrames(
  frames: FrameStore,
  models: Models,
  onProgress: (share: number) => void,
): Promise<Tracks> {
  frames.onAdvance = (share) => onProgress(SPARSE_SHARE * share);
  const { samples, tracks } = await findLifter(frames, models);
  const pulls = await trackPulls(frames, models, tracks, (share) =>
    onProgress(lerp(SPARSE_SHARE, 1, share)),
  );
  return {
    ...tracks,
    highlights: medianBy(samples, (sample) => sample.highlights),
    isAnyoneThere: pulls.length > 0 || (await isAnyoneThere(frames, models, samples)),
    pulls,
    fingerprint: await takeFingerprint(frames, pulls),
  };
}
