import type { Finding, RepFeedback, ScoreName } from '@chalkline/shared';
import type { JudgedRep, Judgement } from './judge';
import { capitalised, figureOf, listOf } from './phrases';
import { scoreOf } from './scores';

/** More praise than this reads as a checklist. */
const MAX_STRENGTHS = 3;

const MISSED = 'The bar left the floor but you did not reach standing, so this one is not counted.';

function findingOf({ check, outcome, value, limit, seconds, pointsLost }: Judgement): Finding {
  return {
    check: check.id,
    title: outcome === 'fault' ? check.title : `${check.name} near the limit`,
    measured: `${figureOf(check, value)} ${check.words.measure}`,
    expected: `under ${figureOf(check, limit)}`,
    atSeconds: seconds,
    part: check.part,
    pointsLost,
  };
}

function improvementOf({ check, value }: Judgement): string {
  return `${capitalised(check.words.fault(figureOf(check, value)))}. ${check.words.cue}`;
}

function nearLimitNotes(judgements: readonly Judgement[]): string[] {
  const close = judgements
    .filter(({ outcome }) => outcome === 'borderline')
    .map(({ check, value }) => `${check.name.toLowerCase()} (${figureOf(check, value)})`);
  return close.length > 0 ? [`Not a fault, but near the limit: ${listOf(close)}.`] : [];
}

/** Each rep takes up the list where the last one left off, so that a clean set is not one refrain. */
function strengthsOf({ repIndex, judgements }: JudgedRep): string[] {
  const earned = judgements.flatMap(({ check, outcome }) =>
    outcome === 'clean' ? (check.words.strength ?? []) : [],
  );
  const first = ((repIndex - 1) * MAX_STRENGTHS) % earned.length;
  return [...earned.slice(first), ...earned.slice(0, first)].slice(0, MAX_STRENGTHS);
}

export function repFeedback(rep: JudgedRep, partlySeen: readonly ScoreName[]): RepFeedback {
  const { completed, startSeconds, lockoutSeconds, endSeconds, meanSpeedMps } = rep.pull;
  const faults = rep.judgements.filter(({ outcome }) => outcome === 'fault');
  return {
    repIndex: rep.repIndex,
    completed,
    score: scoreOf('overall', rep.judgements, partlySeen),
    startSeconds,
    lockoutSeconds,
    endSeconds,
    meanSpeedMps,
    faults: faults.map(({ check }) => check.id),
    findings: rep.judgements.filter(({ outcome }) => outcome !== 'clean').map(findingOf),
    strengths: strengthsOf(rep),
    improvements: [
      ...(completed ? [] : [MISSED]),
      ...faults.map(improvementOf),
      ...nearLimitNotes(rep.judgements),
    ],
    safetyNotes: faults.flatMap(({ check: { words } }) =>
      words.safetyNote ? [`${words.safetyNote} Not medical advice.`] : [],
    ),
  };
}
