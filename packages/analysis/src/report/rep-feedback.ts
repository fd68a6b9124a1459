import { GOOD_SCORE_FROM, type Finding, type RepFeedback, type ScoreName } from '@chalkline/shared';
import { WORTH_A_WORD, type JudgedRep, type Judgement } from './judge';
import { capitalised, figureOf, listOf } from './phrases';
import { scoreAfter, scoreOf } from './scores';

/** More praise than this reads as a checklist. */
const MAX_STRENGTHS = 3;

const UNSEEN = 'Too little of you was in sight to judge this rep.';
const MISSED = 'The bar left the floor but you did not reach standing, so this one is not counted.';

/** The points lost add up to exactly what the rep is short of 100. */
function findingsOf(judgements: readonly Judgement[]): Finding[] {
  const losses = judgements.filter(({ outcome }) => outcome !== 'clean');
  return losses.map(({ check, outcome, value, limit, seconds }, index) => ({
    check: check.id,
    title: outcome === 'fault' ? check.title : `${check.name}, short of a fault`,
    measured: `${figureOf(check, value)} ${check.words.measure}`,
    expected: `${check.words.expected} (a fault from ${figureOf(check, limit)})`,
    atSeconds: seconds,
    part: check.part,
    pointsLost: scoreAfter(losses.slice(0, index)) - scoreAfter(losses.slice(0, index + 1)),
  }));
}

/** A slight fault on a rep that is still good gets its cue, but no warning. */
function safetyNotesOf(faults: readonly Judgement[]): string[] {
  if (scoreAfter(faults) >= GOOD_SCORE_FROM) return [];
  const notes = faults.flatMap(({ check }) => check.words.safetyNote ?? []);
  return notes.map((note) => `${note} Not medical advice.`);
}

function improvementOf({ check, value }: Judgement): string {
  return `${capitalised(check.words.fault(figureOf(check, value)))}. ${check.words.cue}`;
}

function nearLimitNotes(judgements: readonly Judgement[]): string[] {
  const close = judgements
    .filter(({ outcome, penalty }) => outcome === 'borderline' && penalty >= WORTH_A_WORD)
    .map(({ check, value }) => `${check.name.toLowerCase()} (${figureOf(check, value)})`);
  return close.length > 0 ? [`Not a fault, but worth watching: ${listOf(close)}.`] : [];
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
    pullSeconds: Math.round(100 * (lockoutSeconds - startSeconds)) / 100,
    meanSpeedMps,
    peakSpeedMps: null,
    distanceM: null,
    slowestAtPercent: null,
    faults: faults.map(({ check }) => check.id),
    findings: findingsOf(rep.judgements),
    strengths: strengthsOf(rep),
    improvements: [
      ...(completed ? [] : [MISSED]),
      ...(rep.judgements.length > 0 ? [] : [UNSEEN]),
      ...faults.map(improvementOf),
      ...nearLimitNotes(rep.judgements),
    ],
    safetyNotes: safetyNotesOf(faults),
  };
}
