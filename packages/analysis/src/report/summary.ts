import { meanBy } from 'es-toolkit';
import { CHECKS } from '../checks';
import type { Check } from '../checks/check';
import { costliestFirst, type JudgedRep, type Judgement, type Loss } from './judge';

export interface RepJudgement extends Judgement {
  rep: JudgedRep;
}

/** One check over the reps that showed it. */
export interface SetJudgement extends Loss {
  /** The first signal's mean. */
  value: number;
  /** In the order of their reps. */
  judgements: RepJudgement[];
  faults: RepJudgement[];
}

/** What the scores, the verdict and the tips are drawn from. */
export interface SetSummary {
  completedReps: number;
  missedAttempts: number;
  /** The costliest first. */
  seen: SetJudgement[];
  unseen: Check[];
}

/** A missed attempt speaks for the set only where no rep was completed. */
export function summarise(reps: JudgedRep[]): SetSummary {
  const completed = reps.filter(({ pull }) => pull.completed);
  const judged = completed.length > 0 ? completed : reps;
  return {
    completedReps: completed.length,
    missedAttempts: reps.length - completed.length,
    seen: CHECKS.flatMap((check) => judgeSet(check, judged) ?? []).sort(costliestFirst),
    unseen: CHECKS.filter((check) => judged.every(({ unseen }) => unseen.includes(check))),
  };
}

function judgeSet(check: Check, reps: JudgedRep[]): SetJudgement | null {
  const judgements = reps.flatMap((rep) =>
    rep.seen.filter((each) => each.check === check).map((each) => ({ ...each, rep })),
  );
  if (judgements.length === 0) return null;

  const faults = judgements.filter(({ isFault }) => isFault);
  // A fault on half the reps is the set's own, and costs it what it would cost one rep.
  const leastPenalty = faults.length >= judgements.length / 2 ? check.cost : 0;
  const meanPenalty = meanBy(judgements, ({ penalty }) => penalty);
  return {
    check,
    penalty: Math.max(leastPenalty, meanPenalty),
    value: meanBy(judgements, ({ lead }) => lead.value),
    judgements,
    faults,
  };
}
