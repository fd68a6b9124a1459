import type { Finding, RepFeedback, ScoreName } from '@chalkline/shared';
import type { JudgedRep, Judgement } from './judge';
import { capitalised, figureOf } from './phrases';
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

export function repFeedback(rep: JudgedRep, partlySeen: readonly ScoreName[]): RepFeedback {
  const { completed, startSeconds, lockoutSeconds, endSeconds, meanSpeedMps } = rep.pull;
  const faults = rep.judgements.filter(({ outcome }) => outcome === 'fault');
  const clean = rep.judgements.filter(({ outcome }) => outcome === 'clean');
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
    strengths: clean.slice(0, MAX_STRENGTHS).map(({ check }) => check.words.strength),
    improvements: [...(completed ? [] : [MISSED]), ...faults.map(improvementOf)],
    safetyNotes: faults.flatMap(({ check: { words } }) =>
      words.safetyNote ? [`${words.safetyNote} Not medical advice.`] : [],
    ),
  };
}
