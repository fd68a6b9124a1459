import { meanBy, median } from 'es-toolkit';
import { CHECKS } from '../checks';
import type { Check } from '../checks/check';
import { costliestFirst, type JudgedRep, type Judgement, type Loss } from './judge';

export interface RepJudgement extends Judgement {
  rep: JudgedRep;
}

/** One check over the reps that showed it. */
export interface SetJudgement extends Loss {
  /** The first signal's median. */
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

  // By its worse half, so that a fault on most reps costs the set as much as it costs a rep.
  const worseHalf = judgements.toSorted(costliestFirst).slice(0, Math.ceil(judgements.length / 2));
  return {
    check,
    penalty: meanBy(worseHalf, ({ penalty }) => penalty),
    value: median(judgements.map(({ lead }) => lead.value)),
    judgements,
    faults: judgements.filter(({ isFault }) => isFault),
  };
}
