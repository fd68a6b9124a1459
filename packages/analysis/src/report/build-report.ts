import {
  ANALYSER_VERSION,
  MAX_TIPS,
  scoreNameSchema,
  tipText,
  type ScoredReport,
  type SetCheck,
} from '@chalkline/shared';
import { zipWith } from 'es-toolkit';
import type { MeasuredBar } from '../bar/measure-bar';
import type { MeasuredSet } from '../body/measure-set';
import { checksFor } from '../checks';
import type { Limits } from '../checks/limits';
import { adviceFor } from './advice';
import { shown } from './evidence-words';
import { judgeReps } from './judge';
import { howToFilm } from './phrases';
import { repFeedback } from './rep-feedback';
import { BLANK_SHEET, isScorable, pointsLostBy, scoreOf, sheetFor } from './scores';
import type { Scoresheet } from './scores';
import { summarise, type SetJudgement, type SetSummary } from './summary';

/** Judges and words one set. */
export function buildReport(set: MeasuredSet, bar: MeasuredBar, limits: Limits): ScoredReport {
  const { view } = set;
  const reps = judgeReps(set, limits);
  const summary = summarise(reps);
  const sheet = summary.completedReps > 0 && isScorable(summary) ? summary : BLANK_SHEET;
  const overall = scoreOf(sheet);
  const advice = adviceFor({ ...summary, ...bar, overall, view });
  const [{ verdict, tip: firstTip }] = advice;
  const coaching = advice.slice(0, MAX_TIPS).map(({ tip }) => tip);

  return {
    analyserVersion: ANALYSER_VERSION,
    errorReason: null,
    overall,
    form: scoreOf(sheetFor('form', sheet)),
    rangeOfMotion: scoreOf(sheetFor('rangeOfMotion', sheet)),
    movementPattern: scoreOf(sheetFor('movementPattern', sheet)),
    injuryRisk: scoreOf(sheetFor('injuryRisk', sheet)),
    partlySeen: scoreNameSchema.options.filter((name) => sheetFor(name, sheet).unseen.length > 0),
    view,
    cameraDegrees: isScorable(summary) ? Math.round(set.cameraDegrees) : null,
    stance: set.stance,
    loadedBar: bar.loadedBar,
    verdict,
    detectedReps: summary.completedReps,
    reps: zipWith(reps, bar.reps, (rep, timing) => ({ ...repFeedback(rep, limits), ...timing })),
    checks: setChecksOf(set, summary, sheet),
    speedLossPercent: bar.speedLossPercent,
    coaching,
    tips: coaching.map(tipText),
    focus: firstTip.check ? { check: firstTip.check, cue: firstTip.cue } : null,
  };
}

function setChecksOf(set: MeasuredSet, { seen }: SetSummary, sheet: Scoresheet): SetCheck[] {
  const points = pointsLostBy(sheet);
  return checksFor(set.variant).map((check) => {
    const judgement = seen.find((each) => each.check === check);
    const [{ unit, error }] = check.signals;
    const pointsLost = points.get(check) ?? 0;
    return {
      check: check.id,
      name: check.name,
      outcome: judgement ? outcomeOf(judgement) : 'unseen',
      pointsLost,
      value: judgement ? shown(judgement.value) : null,
      unit,
      error,
      howToFilm: judgement ? null : howToFilm(set.view),
    };
  });
}

function outcomeOf({ faults, penalty }: SetJudgement): SetCheck['outcome'] {
  if (faults.length > 0) return 'fault';
  return penalty > 0 ? 'unclear' : 'sound';
}
