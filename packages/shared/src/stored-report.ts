import { round, sumBy } from 'es-toolkit';

import type {
  FailedReport,
  RepFeedback,
  Report,
  ScoredReport,
  ScoreName,
  SetCheck,
  Tip,
} from './report';

type Version1Rep = Omit<
  RepFeedback,
  'pullSeconds' | 'peakSpeedMps' | 'distanceM' | 'slowestAtPercent'
>;
type Version1Check = Omit<SetCheck, 'outcome' | 'pointsLost'>;
type Version1Scored = Omit<
  ScoredReport,
  'analyserVersion' | 'cameraDegrees' | 'stance' | 'loadedBar' | 'coaching' | 'reps' | 'checks'
> & { reps: Version1Rep[]; checks: Version1Check[] };
type Version1Failed = Omit<FailedReport, 'analyserVersion'>;

/** A report as any release wrote it, in the database or on a phone. */
export type StoredReport = Report | Version1Scored | Version1Failed;

/** Gives a stored report today's shape. It only adds fields: scores and words stay as they were. */
export function upgradeReport(stored: StoredReport): Report {
  if ('analyserVersion' in stored) return stored;
  if (stored.errorReason !== null) return { ...stored, analyserVersion: 1 };

  // Version 1 judged a set on its completed reps, or on its missed attempts where it had none.
  const judged = stored.reps.filter(({ completed }) => completed || stored.detectedReps === 0);
  return {
    ...stored,
    analyserVersion: 1,
    cameraDegrees: null,
    stance: null,
    loadedBar: 'doubtful',
    reps: stored.reps.map(upgradeRep),
    checks: stored.checks.map((check) => upgradeCheck(check, judged)),
    coaching: stored.tips.map((text) => upgradeTip(text, stored.focus)),
  };
}

function upgradeRep(rep: Version1Rep): RepFeedback {
  return {
    ...rep,
    pullSeconds: round(rep.lockoutSeconds - rep.startSeconds, 2),
    peakSpeedMps: null,
    distanceM: null,
    slowestAtPercent: null,
  };
}

function upgradeCheck(stored: Version1Check, reps: Version1Rep[]): SetCheck {
  const findings = reps
    .flatMap((rep) => rep.findings)
    .filter(({ check }) => check === stored.check);
  if (stored.value === null) return { ...stored, outcome: 'unseen', pointsLost: 0 };
  if (findings.length === 0) return { ...stored, outcome: 'sound', pointsLost: 0 };
  return {
    ...stored,
    outcome: reps.some(({ faults }) => faults.includes(stored.check)) ? 'fault' : 'unclear',
    pointsLost: Math.round(sumBy(findings, ({ pointsLost }) => pointsLost) / reps.length),
  };
}

/** Version 1 wrote "What was seen. The cue. Drill: the drill." Only the cue was always there. */
function upgradeTip(text: string, focus: ScoredReport['focus']): Tip {
  const [advice = '', drill = null] = text.split(' Drill: ');
  const seenLength = advice.indexOf('. ') + 1;
  const cue = advice.slice(seenLength).trimStart();
  return {
    check: cue === focus?.cue ? focus.check : null,
    seen: advice.slice(0, seenLength),
    cue,
    drill,
  };
}

/** Version 1 stopped a partly seen score at 70, so such a number says little about the lift. */
export function isCapped(report: ScoredReport, name: ScoreName): boolean {
  return report.analyserVersion === 1 && report.partlySeen.includes(name);
}
