import { failedReport, type FailureReason, type Report, type Track } from '@chalkline/shared';
import { measureBar } from './bar/measure-bar';
import { timePull } from './bar/time-pull';
import { measureSet } from './body/measure-set';
import { buildTrack } from './build-track';
import { FITTED_LIMITS, type Limits } from './checks/limits';
import type { Fingerprint } from './fingerprint';
import type { ObservedPull, ObservedSet } from './observation';
import { buildReport } from './report/build-report';
import type { DecidedRise } from './reps/decide-set';
import { facingOf, findPulls } from './reps/find-reps';
import { overlap } from './reps/rises';
import type { PullTracks, Tracks, TurnDegrees } from './tracks';

export interface AnalysisResult {
  report: Report;
  /** Null where the analysis failed. */
  track: Track | null;
  /** The clockwise turn that makes the video upright, where its own rotation flag does not. */
  uprightTurnDegrees?: TurnDegrees;
  /** What the video is known by, should it be sent again. */
  fingerprint?: Fingerprint;
}

export interface JudgeOptions extends Pick<ObservedSet, 'variant'> {
  /** In place of the fitted ones, to judge a lifter by limits that never saw them. */
  limits?: Limits;
}

/** A tenth and a quarter of the way from black to white. A dark gym's lamps are well over both. */
const HIGHLIGHTS = { hopeless: 39, poor: 70 };

/** Every decision about a video. The same tracks always give the same result. */
export function judgeTracks(tracks: Tracks, options: JudgeOptions = {}): AnalysisResult {
  const set = observeSet(tracks, options);
  if (typeof set === 'string') return { report: failedReport(set), track: null };

  const measured = measureSet(set);
  return {
    report: buildReport(measured, measureBar(measured), options.limits ?? FITTED_LIMITS),
    track: buildTrack(set, measured),
    uprightTurnDegrees: tracks.uprightTurnDegrees,
    fingerprint: tracks.fingerprint,
  };
}

/** The reps and missed attempts in a video's tracks, or the reason why there are none. */
export function observeSet(
  tracks: Tracks,
  { variant }: JudgeOptions = {},
): ObservedSet | FailureReason {
  const { picture, highlights, coarsePoses } = tracks;
  if (highlights < HIGHLIGHTS.hopeless) return 'video too dark';

  const found = findPulls(tracks);
  if (found.length > 0) {
    const pulls = found.map((pull) => observePull(pull, tracks.pulls));
    return { picture, facing: facingOf(found), variant, frames: coarsePoses, pulls };
  }
  if (tracks.isAnyoneThere) return 'not a deadlift';
  return highlights < HIGHLIGHTS.poor ? 'video too dark' : 'no lifter detected';
}

function observePull({ rise, outcome }: DecidedRise, tracked: PullTracks[]): ObservedPull {
  // Saved tracks have no close pass over a rise that only today's rules take for a pull.
  const {
    plate = [],
    plateCover = 1,
    frames = [],
  } = tracked.find((pull) => overlap(pull, rise)) ?? {};
  const { startSeconds, topSeconds, endSeconds, climb } = timePull(rise, plate);
  return {
    completed: outcome === 'rep',
    startSeconds,
    lockoutSeconds: topSeconds,
    endSeconds,
    loweringSeconds: rise.comesDown ? rise.endSeconds - rise.leaveSeconds : null,
    climb,
    frames,
    plate,
    plateCover,
  };
}
