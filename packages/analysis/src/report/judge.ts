import { clamp, mean } from '@chalkline/shared';
import { CHECKS } from '../checks';
import type { Check } from '../checks/check';
import type { MeasuredPull } from '../measure/measure-set';
import type { Reading } from '../measure/reading';
import type { View } from '../measure/view';

/** One check's mark against a rep, or against a set's average rep. */
export interface Loss {
  check: Check;
  /** The points that it would take from a score of 100. */
  penalty: number;
}

/** One check on one rep. `borderline` is short of the limit by less than the measuring error. */
export interface Judgement extends Loss, Reading {
  limit: number;
  outcome: 'clean' | 'borderline' | 'fault';
}

export interface JudgedRep {
  repIndex: number;
  pull: MeasuredPull;
  /** The checks that were seen, the costliest first. */
  judgements: Judgement[];
}

/** One check over the reps that showed it. */
export interface SetJudgement extends Loss {
  meanValue: number;
  faults: { repIndex: number; value: number }[];
}

/** A smaller penalty than this is shown among the findings, but gets no cue. */
export const WORTH_A_WORD = 4;

/** A fault can be worse than marked, but no single reading may wipe out a score. */
const MAX_SEVERITY = 1.25;

/** Seen at an angle, a reading can be twice as far off. */
export function errorOf(check: Check, view: View): number {
  return view === 'side' ? check.error : 2 * check.error;
}

function judge(check: Check, reading: Reading, view: View): Judgement {
  // Zero is the best reading: an arched back is no flatter than a flat one.
  const value = Math.max(0, reading.value);
  // The further doubt of an angled view goes in the lifter's favour.
  const allowance = errorOf(check, view) - check.error;
  const limit = check.limit + allowance;

  const cleanUpTo = check.limit - check.error;
  const severity = (value - allowance - cleanUpTo) / (check.marked - cleanUpTo);
  const penalty = Math.round(check.cost * clamp(severity, 0, MAX_SEVERITY));
  const shortOfFault = penalty > 0 ? 'borderline' : 'clean';
  // The lifter is shown whole figures, and the outcome must agree with what they read.
  const outcome = Math.round(value) >= limit ? 'fault' : shortOfFault;
  return { check, value, seconds: reading.seconds, limit, penalty, outcome };
}

const costliestFirst = (a: Loss, b: Loss): number => b.penalty - a.penalty;

export function judgeRep(pull: MeasuredPull, repIndex: number): JudgedRep {
  const judgements = CHECKS.flatMap((check) => {
    const reading = check.views.includes(pull.view) ? check.measure(pull) : null;
    return reading ? [judge(check, reading, pull.view)] : [];
  });
  return { repIndex, pull, judgements: judgements.toSorted(costliestFirst) };
}

/** The checks that were seen on any of these reps, the costliest first. */
export function judgeSet(reps: readonly JudgedRep[]): SetJudgement[] {
  const all = reps.flatMap(({ repIndex, judgements }) =>
    judgements.map((judgement) => ({ ...judgement, repIndex })),
  );
  return CHECKS.flatMap((check) => {
    const seen = all.filter((judgement) => judgement.check === check);
    if (seen.length === 0) return [];
    return {
      check,
      penalty: mean(seen.map(({ penalty }) => penalty)),
      meanValue: mean(seen.map(({ value }) => value)),
      faults: seen.filter(({ outcome }) => outcome === 'fault'),
    };
  }).toSorted(costliestFirst);
}
