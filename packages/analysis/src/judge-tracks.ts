import { failedReport, type FailureReason, type Report, type Track } from '@chalkline/shared';
import { timePull } from './bar/time-pull';
import { buildTrack } from './build-track';
import type { Fingerprint } from './fingerprint';
import type { ObservedPull, ObservedSet } from './observation';
import { buildReport } from './report/build-report';
import type { TrackedPull, Tracks } from './tracks';

export interface AnalysisResult {
  report: Report;
  /** Null where the analysis failed. */
  track: Track | null;
  /** The clockwise turn that makes the video upright, where its own rotation flag does not. */
  uprightTurnDegrees?: 90 | 180 | 270;
  /** What the video is known by, should it be sent again. */
  fingerprint?: Fingerprint;
}

export type JudgeOptions = Pick<ObservedSet, 'variant'>;

/** A tenth and a quarter of the way from black to white. A dark gym's lamps are well over both. */
const HIGHLIGHTS = { hopeless: 39, poor: 70 };

/** Every decision about a video. The same tracks always give the same result. */
export function judgeTracks(tracks: Tracks, options: JudgeOptions = {}): AnalysisResult {
  const set = observeSet(tracks, options);
  if (typeof set === 'string') return { report: failedReport(set), track: null };

  const report = buildReport(set);
  return { report, track: buildTrack(set, report.view), fingerprint: tracks.fingerprint };
}

/** The reps and missed attempts in a video's tracks, or the reason why there are none. */
export function observeSet(
  tracks: Tracks,
  { variant }: JudgeOptions = {},
): ObservedSet | FailureReason {
  const { picture, highlights, facing, coarsePoses, pulls } = tracks;
  if (highlights < HIGHLIGHTS.hopeless) return 'video too dark';
  if (pulls.length > 0) {
    return { picture, facing, variant, frames: coarsePoses, pulls: pulls.map(observePull) };
  }
  if (tracks.isAnyoneThere) return 'not a deadlift';
  return highlights < HIGHLIGHTS.poor ? 'video too dark' : 'no lifter detected';
}

function observePull({ rise, completed, plate, frames }: TrackedPull): ObservedPull {
  const { startSeconds, topSeconds, endSeconds } = timePull(rise, plate);
  return { completed, startSeconds, lockoutSeconds: topSeconds, endSeconds, frames, plate };
}
