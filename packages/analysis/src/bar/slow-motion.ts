import { maxBy } from 'es-toolkit';
import type { BarSpeed } from './speed';

export interface TimedRep extends Pick<BarSpeed, 'meanSpeedMps' | 'peakSpeedMps'> {
  loweringSeconds: number | null;
}

/** Even a grinder passes 0.3 m/s somewhere, and any other pull 0.45. */
const PEAK_MPS = { impossible: 0.2, grinder: 0.35 };

/** A weight that makes a grinder comes down faster than this. */
const SLOW_LOWERING_SECONDS = 1.6;

/** A phone's mildest slow motion doubles every time. This leaves room for error. */
const SLOWED_BY = 1.7;

/**
 * Whether the video, or a part of it, runs slower than life. A tired lifter is slow only on the way
 * up, and slow motion on the way down too.
 */
export function isSlowMotion(reps: readonly TimedRep[]): boolean {
  const fastest = maxBy(reps, (rep) => rep.meanSpeedMps);
  return fastest !== undefined && reps.some((rep) => isTooSlow(rep) || isSlowedCopy(rep, fastest));
}

function isTooSlow({ peakSpeedMps, loweringSeconds }: TimedRep): boolean {
  const lowersSlowly = (loweringSeconds ?? 0) > SLOW_LOWERING_SECONDS;
  return peakSpeedMps < (lowersSlowly ? PEAK_MPS.grinder : PEAK_MPS.impossible);
}

function isSlowedCopy(rep: TimedRep, fastest: TimedRep): boolean {
  return (
    rep.peakSpeedMps * SLOWED_BY < fastest.peakSpeedMps &&
    (rep.loweringSeconds ?? 0) > SLOWED_BY * (fastest.loweringSeconds ?? Infinity)
  );
}
