import { isVideoTooLong } from '@chalkline/shared';
import { limitAsync, medianBy } from 'es-toolkit';
import { timePull } from '../bar/time-pull';
import { takeFingerprint } from '../fingerprint/fingerprint';
import { lerp } from '../geometry';
import type { PlateFrame } from '../observation';
import type { Models } from '../pose/models';
import { facingOf, findPulls } from '../reps/find-reps';
import { driftAt } from '../reps/motion';
import type { PullTracks, SparseTracks, Tracks } from '../tracks';
import { probeVideo, UnreadableVideoError } from '../video';
import { FrameStore } from '../video/frame-store';
import { turned } from '../video/orientation';
import { candidateOf, type Candidate } from './candidate';
import { findLifter } from './find-lifter';
import { trackFine } from './fine/track-fine';
import { measurePlateCover } from './plate/plate-cover';
import { trackPlate } from './plate/track-plate';
import { isAnyoneThere } from './presence';
import { findUprightTurn } from './upright';

export interface TrackOptions {
  signal?: AbortSignal;
  /** Called with a share that rises from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Roughly the share of the work that the sparse pass takes. */
const SPARSE_SHARE = 0.6;

/** The second keeps the models busy as the first ends. More would only hold more frames in memory. */
const PULLS_AT_ONCE = 2;

/** All the pixel work: a sparse pass over the whole clip, then a close one over each pull. */
export async function trackVideo(
  models: Models,
  path: string,
  { signal, onProgress }: TrackOptions = {},
): Promise<Tracks> {
  const video = await probeVideo(path);
  if (isVideoTooLong(video.durationSeconds)) throw new UnreadableVideoError('tooLong');

  let frames = await FrameStore.open(path, video, signal);
  try {
    const uprightTurnDegrees = await findUprightTurn(frames, models);
    if (uprightTurnDegrees) {
      await frames.close();
      frames = await FrameStore.open(path, turned(video, uprightTurnDegrees), signal);
    }
    return { ...(await trackFrames(frames, models, onProgress)), uprightTurnDegrees };
  } finally {
    await frames.close();
  }
}

async function trackFrames(
  frames: FrameStore,
  models: Models,
  onProgress?: (share: number) => void,
): Promise<Tracks> {
  frames.onAdvance = (share) => onProgress?.(SPARSE_SHARE * share);
  const { samples, tracks } = await findLifter(frames, models);
  const pulls = await trackPulls(frames, models, tracks, (share) =>
    onProgress?.(lerp(SPARSE_SHARE, 1, share)),
  );
  onProgress?.(1);
  return {
    ...tracks,
    highlights: medianBy(samples, (sample) => sample.highlights),
    isAnyoneThere: pulls.length > 0 || (await isAnyoneThere(frames, models, samples)),
    pulls,
    fingerprint: await takeFingerprint(frames, pulls),
  };
}

async function trackPulls(
  frames: FrameStore,
  models: Models,
  tracks: SparseTracks,
  onProgress: (share: number) => void,
): Promise<PullTracks[]> {
  const footage = { frames, drift: (seconds: number) => driftAt(tracks.motion, seconds) };
  const found = findPulls(tracks);
  const set = { facing: facingOf(found), pullCount: found.length };

  // Plates are followed one pull at a time, since the first one found guides the search for the rest.
  let knownPlate: PlateFrame[] | undefined;
  const plateOf = limitAsync(async (candidate: Candidate) => {
    const plate = await trackPlate(footage, candidate, knownPlate);
    if (plate.length > 0) knownPlate ??= plate;
    return plate;
  }, 1);
  const fineFramesOf = limitAsync(
    (candidate: Candidate) => trackFine(footage, models, candidate, set),
    PULLS_AT_ONCE,
  );

  // This thread follows the next pull's plate while the models look at this pull.
  let tracked = 0;
  return Promise.all(
    found.map(async (pull) => {
      const candidate = candidateOf(pull, tracks);
      const plate = await plateOf(candidate);
      const plateCover = plate.length > 0 ? 1 : await measurePlateCover(footage, candidate);
      const rise = timePull(pull.rise, plate);
      const fine = await fineFramesOf({ ...candidate, rise });
      onProgress(++tracked / found.length);
      const { startSeconds, topSeconds } = rise;
      return { startSeconds, topSeconds, plate, plateCover, frames: fine };
    }),
  );
}
