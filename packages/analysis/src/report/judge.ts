import { clamp, compact, median } from 'es-toolkit';
import type { MeasuredPull, MeasuredSet } from '../body/measure-set';
import { checksFor } from '../checks';
import type { Check } from '../checks/check';
import { severityOf, termsOf, type CheckLimits, type Limits } from '../checks/limits';
import { readSignals, type Evidence } from '../checks/read-signals';

/** One check's mark against a rep or a set. */
export interface Loss {
  check: Check;
  /** The points that it would take from a score of 100. */
  penalty: number;
}

/** One check on one rep. */
export interface Judgement extends Loss, Evidence {
  severity: number;
  isFault: boolean;
  isMarked: boolean;
  /** No signal speaks for the fault, so its absence can be praised. */
  isClearlySound: boolean;
}

export interface JudgedRep {
  repIndex: number;
  pull: MeasuredPull;
  /** The checks that were seen, the costliest first. */
  seen: Judgement[];
  unseen: Check[];
}

const SEVERITY = { clearlySound: 0.2, unclear: 0.5, fault: 1, marked: 1.4, worst: 1.7 };

/** Doubt costs a few points. The worst fault costs some more than the slightest. */
const PENALTY = { nearlyFault: 9, moreAtWorst: 10 };

/** How far the severity wanders between reps that are really alike. */
const NOISE = 0.3;

export const costliestFirst = (a: Loss, b: Loss): number => b.penalty - a.penalty;

export function judgeReps(set: MeasuredSet, limits: Limits): JudgedRep[] {
  const checks = checksFor(set.variant);
  const byCheck = checks.map((check) => judgeCheck(check, set, limits[check.id]));
  return set.pulls.map((pull, index) => {
    const judgements = byCheck.map((byPull) => byPull[index]);
    return {
      repIndex: index + 1,
      pull,
      seen: compact(judgements).sort(costliestFirst),
      unseen: checks.filter((_, place) => !judgements[place]),
    };
  });
}

/** One check on each pull of a set. Null where a pull does not show it. */
function judgeCheck(check: Check, set: MeasuredSet, limits: CheckLimits): (Judgement | null)[] {
  const leeway = check.leeway?.[set.variant] ?? 0;
  const severityIn = ({ values }: Evidence): number =>
    severityOf(check, values, set.frontness, limits) - leeway;
  const byPull = set.pulls.map((pull) => readSignals(check, pull, set));
  const usual = median(compact(byPull).map(severityIn));

  return byPull.map((evidence) => {
    if (!evidence) return null;
    // A rep differs from its set only by what noise cannot explain.
    const alone = severityIn(evidence);
    const severity = clamp(usual, alone - NOISE, alone + NOISE);
    const signs = [severity, ...termsOf(evidence.values, limits.signals)];
    return {
      ...evidence,
      check,
      severity,
      penalty: Math.round(penaltyOf(check, severity)),
      isFault: severity >= SEVERITY.fault,
      isMarked: severity >= SEVERITY.marked,
      isClearlySound: Math.max(...signs) <= SEVERITY.clearlySound,
    };
  });
}

function penaltyOf({ cost }: Check, severity: number): number {
  const shareOfWay = (from: number, to: number): number =>
    clamp((severity - from) / (to - from), 0, 1);
  return severity < SEVERITY.fault
    ? PENALTY.nearlyFault * shareOfWay(SEVERITY.unclear, SEVERITY.fault)
    : cost + PENALTY.moreAtWorst * shareOfWay(SEVERITY.fault, SEVERITY.worst);
}
