import { ESSENTIAL_CHECKS } from '../checks';
import type { Check } from '../checks/check';
import type { View } from '../measure/view';
import { judgeSet, WORTH_A_WORD, type JudgedRep, type SetJudgement } from './judge';

/** What the scores, the verdict and the tips are drawn from. */
export interface SetSummary {
  view: View;
  /** The completed reps or, where there are none, the missed attempts. */
  scoredReps: JudgedRep[];
  missedAttempts: number;
  /** Every check that was seen, the costliest first. */
  seen: SetJudgement[];
  /** Those of them that were a fault on some rep. */
  faulted: SetJudgement[];
  /** In a set with no fault, the check that came close enough to one to mention. */
  nearLimit: Check | undefined;
  /** The back or the hips, where one went unjudged. */
  blindSpot: Check | undefined;
  speedLossPercent: number | null;
}

function speedLossPercent(reps: readonly JudgedRep[]): number | null {
  const speeds = reps.map(({ pull }) => pull.meanSpeedMps);
  const known = speeds.filter((speed) => speed !== null);
  const last = speeds.at(-1);
  if (!last || known.length < 2) return null;
  return Math.round(100 * (1 - last / Math.max(...known)));
}

export function summarise(reps: JudgedRep[], view: View): SetSummary {
  const completed = reps.filter(({ pull }) => pull.completed);
  const scoredReps = completed.length > 0 ? completed : reps;
  const seen = judgeSet(scoredReps);
  return {
    view,
    scoredReps,
    missedAttempts: reps.length - completed.length,
    seen,
    faulted: seen.filter(({ faults }) => faults.length > 0),
    nearLimit: seen.find(({ penalty }) => penalty >= WORTH_A_WORD)?.check,
    blindSpot: ESSENTIAL_CHECKS.find((needed) => !seen.some(({ check }) => check === needed)),
    speedLossPercent: speedLossPercent(completed),
  };
}

/** The rep from which a fault stayed to the end, where the set was seen to start without it. */
export function fadesFromRep(fault: SetJudgement, reps: readonly JudgedRep[]): number | null {
  const first = fault.faults[0]?.repIndex ?? 0;
  const soundBefore = reps.filter(
    ({ repIndex, judgements }) =>
      repIndex < first && judgements.some(({ check }) => check === fault.check),
  );
  const stayed = reps.filter(({ repIndex }) => repIndex >= first).length === fault.faults.length;
  return soundBefore.length >= 2 && stayed ? first : null;
}
