import {
  ANALYSER_VERSION,
  tipText,
  type ScoredReport,
  type ScoreName,
  type SetCheck,
} from '@chalkline/shared';
import { CHECKS } from '../checks';
import type { Check } from '../checks/check';
import { measureSet } from '../measure/measure-set';
import type { ObservedSet } from '../observation';
import { errorOf, judgeRep, type SetJudgement } from './judge';
import { howToFilm } from './phrases';
import { repFeedback } from './rep-feedback';
import { partlySeenScores, scoreOf } from './scores';
import { summarise, type SetSummary } from './summary';
import { tipsOf } from './tips';
import { verdictOf } from './verdict';

function outcomeOf({ faults, penalty }: SetJudgement): SetCheck['outcome'] {
  if (faults.length > 0) return 'fault';
  return penalty > 0 ? 'unclear' : 'sound';
}

function setCheckOf(check: Check, { seen, view }: SetSummary): SetCheck {
  const judgement = seen.find((candidate) => candidate.check === check);
  return {
    check: check.id,
    name: check.name,
    outcome: judgement ? outcomeOf(judgement) : 'unseen',
    pointsLost: Math.round(judgement?.penalty ?? 0),
    value: judgement ? Math.round(judgement.meanValue) : null,
    unit: check.unit,
    error: errorOf(check, view),
    howToFilm: judgement ? null : howToFilm(check, view),
  };
}

/** Measures, judges and words one set. The same observation always gives the same report. */
export function buildReport(set: ObservedSet): ScoredReport {
  const { view, pulls } = measureSet(set);
  const reps = pulls.map((pull, index) => judgeRep(pull, index + 1));
  const summary = summarise(reps, view);
  const partlySeen = partlySeenScores(summary.seen.map(({ check }) => check));
  const score = (name: ScoreName): number => scoreOf(name, summary.seen, partlySeen);
  const focus = summary.faulted[0]?.check ?? summary.nearLimit;
  const coaching = tipsOf(summary);
  return {
    analyserVersion: ANALYSER_VERSION,
    errorReason: null,
    overall: score('overall'),
    form: score('form'),
    rangeOfMotion: score('rangeOfMotion'),
    movementPattern: score('movementPattern'),
    injuryRisk: score('injuryRisk'),
    partlySeen,
    view,
    cameraDegrees: null,
    stance: null,
    loadedBar: 'doubtful',
    verdict: verdictOf(summary, score('overall')),
    detectedReps: reps.length - summary.missedAttempts,
    reps: reps.map((rep) => repFeedback(rep, partlySeen)),
    checks: CHECKS.map((check) => setCheckOf(check, summary)),
    speedLossPercent: summary.speedLossPercent,
    coaching,
    tips: coaching.map(tipText),
    focus: focus ? { check: focus.id, cue: focus.words.cue } : null,
  };
}
