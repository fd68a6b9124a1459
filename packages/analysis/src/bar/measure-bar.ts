import type { RepFeedback, ScoredReport } from '@chalkline/shared';
import { round, zipWith } from 'es-toolkit';
import type { ObservedSet } from '../observation';
import { loadedBarOf } from './loaded-bar';
import { scaledClimbs } from './plate-scale';
import { isSlowMotion } from './slow-motion';
import { speedOf, type BarSpeed } from './speed';
import { speedLossPercent } from './speed-loss';

export type MeasuredBarRep = Pick<RepFeedback, 'pullSeconds' | keyof BarSpeed>;

export interface MeasuredBar extends Pick<ScoredReport, 'loadedBar' | 'speedLossPercent'> {
  /** Whether the set slowed enough to say so. */
  isTiring: boolean;
  /** One for each pull, missed attempts included. */
  reps: MeasuredBarRep[];
}

/** Coaches who train by bar speed commonly end a strength set at a loss of 20 to 30%. */
const TIRING_LOSS_PERCENT = 25;

const NO_SPEED = {
  meanSpeedMps: null,
  peakSpeedMps: null,
  distanceM: null,
  slowestAtPercent: null,
};

/** All that a report says about the bar. */
export function measureBar({ pulls }: Pick<ObservedSet, 'pulls'>): MeasuredBar {
  const measured = zipWith(pulls, scaledClimbs(pulls), (pull, climb) => ({
    ...pull,
    speed: climb && pull.completed ? speedOf(climb) : null,
  }));
  // Slow motion can begin within a rep, so one slowed rep puts them all in doubt.
  const isSlowed = isSlowMotion(
    measured.flatMap(({ speed, loweringSeconds }) => (speed ? { ...speed, loweringSeconds } : [])),
  );
  const reps = measured.map(({ startSeconds, lockoutSeconds, speed }) => ({
    pullSeconds: round(lockoutSeconds - startSeconds, 2),
    ...(speed && !isSlowed ? speed : NO_SPEED),
  }));

  const completed = reps.filter((_, index) => pulls[index]?.completed);
  const loss = speedLossPercent(completed.map((rep) => rep.meanSpeedMps));
  return {
    loadedBar: loadedBarOf(pulls),
    speedLossPercent: loss,
    isTiring: loss !== null && loss >= TIRING_LOSS_PERCENT,
    reps,
  };
}
