import { limitAsync } from 'es-toolkit';
import { timePull } from '../bar/time-pull';
import type { PlateFrame } from '../observation';
import type { Models } from '../pose/models';
import type { DecidedRise } from '../reps/decide-set';
import { facingOf } from '../reps/find-reps';
import { driftAt } from '../reps/motion';
import type { PullTracks, SparseTracks } from '../tracks';
import type { FrameStore } from '../video/frame-store';
import { candidateOf, type Candidate } from './candidate';
import { trackFine } from './fine/track-fine';
import { measurePlateCover } from './plate/plate-cover';
import { trackPlate } from './plate/track-plate';

/** The second keeps the models busy as the first ends. More would only hold more frames in memory. */
const PULLS_AT_ONCE = 2;

/** A plate that this many pulls have not shown is edge-on or not there, and each search is costly. */
const PULLS_TO_FIND_A_PLATE = 3;

/** The lifter stands this soon after the rise arrives. A plate can creep on through most of a brief hold. */
const STRAIGHTENING_SECONDS = 0.2;

/** The close pass: the plate and the fine poses of each rep and missed attempt. */
export async function trackPulls(
  frames: FrameStore,
  models: Models,
  tracks: SparseTracks,
  found: DecidedRise[],
  onProgress: (share: number) => void,
): Promise<PullTracks[]> {
  const footage = { frames, drift: (seconds: number) => driftAt(tracks.motion, seconds) };
  const set = { facing: facingOf(found), rises: found.map(({ rise }) => rise) };

  // Plates are followed one pull at a time, since the first one found guides the search for the rest.
  let knownPlate: PlateFrame[] | undefined;
  const plateOf = limitAsync(async (candidate: Candidate, index: number) => {
    const isWorthSearching = knownPlate !== undefined || index < PULLS_TO_FIND_A_PLATE;
    const plate = isWorthSearching ? await trackPlate(footage, candidate, knownPlate) : [];
    if (plate.length > 0) knownPlate ??= plate;
    const plateCover = plate.length > 0 ? 1 : await measurePlateCover(footage, candidate);
    return { plate, plateCover };
  }, 1);
  const fineFramesOf = limitAsync(
    (candidate: Candidate) => trackFine(footage, models, candidate, set),
    PULLS_AT_ONCE,
  );

  // This thread follows the next pull's plate while the models look at this pull.
  let tracked = 0;
  return Promise.all(
    found.map(async (pull, index) => {
      const candidate = candidateOf(pull, tracks);
      const { plate, plateCover } = await plateOf(candidate, index);
      const rise = timePull(pull.rise, plate);
      const standingSeconds = Math.min(
        rise.topSeconds,
        pull.rise.topSeconds + STRAIGHTENING_SECONDS,
      );
      const fine = await fineFramesOf({
        ...candidate,
        rise: { ...rise, topSeconds: standingSeconds },
      });
      onProgress(++tracked / found.length);
      const { startSeconds, topSeconds } = rise;
      return { startSeconds, topSeconds, plate, plateCover, frames: fine };
    }),
  );
}
