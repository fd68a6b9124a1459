import { median } from '@chalkline/shared';
import type { Check } from '../checks/check';
import type { JudgedRep, SetJudgement } from './judge';
import { capitalised, figureOf, howToFilm, namedReps } from './phrases';
import { fadesFromRep, type SetSummary } from './summary';

const MAX_TIPS = 3;
/** Coaches who train by bar speed commonly end a strength set at a loss of 20 to 30%. */
const TIRED_SPEED_LOSS_PERCENT = 25;

function tip(seen: string, { words }: Check): string {
  return `${capitalised(seen)}. ${words.cue} Drill: ${words.drill}`;
}

function whenSeen(fault: SetJudgement, reps: readonly JudgedRep[]): string {
  if (reps.length === 1) return '';
  if (fault.faults.length === reps.length) return 'on every rep, ';
  const fadesFrom = fadesFromRep(fault, reps);
  if (fadesFrom) return `form faded from rep ${fadesFrom}: `;
  return `on ${namedReps(fault.faults.map(({ repIndex }) => repIndex))}, `;
}

function faultTip(fault: SetJudgement, reps: readonly JudgedRep[]): string {
  const { check, faults } = fault;
  const figure = figureOf(check, median(faults.map(({ value }) => value)));
  return tip(whenSeen(fault, reps) + check.words.fault(figure), check);
}

function filmingTip({ blindSpot, view }: SetSummary): string | null {
  if (!blindSpot) return null;
  return `${blindSpot.name} could not be judged, which caps the score. ${howToFilm(blindSpot, view)}`;
}

function effortTip({ missedAttempts, speedLossPercent }: SetSummary): string | null {
  if (missedAttempts > 0) {
    return 'A pull stopped short of lockout. Take 5 to 10% off next time and finish every rep. Drill: crisp singles, each from a full reset.';
  }
  if (speedLossPercent === null || speedLossPercent < TIRED_SPEED_LOSS_PERCENT) return null;
  return `The last rep was ${speedLossPercent}% slower than the fastest, so this was a hard set. Stay at this weight until it moves evenly. Drill: the same total reps in shorter sets.`;
}

/** For a set with nothing to fix. More weight is never advised on a set that was partly seen. */
function faultlessTip({ nearLimit, blindSpot }: SetSummary): string {
  if (nearLimit) return tip(`${nearLimit.name} came closest to a fault`, nearLimit);
  if (blindSpot) return tip('Until the camera can see it, go by feel', blindSpot);
  return 'If you had two or more reps left in you, add the smallest plates next session. Drill: pause your warm-up reps at the knee, to keep these positions as the load rises.';
}

/** The most important first. There is always one. */
export function tipsOf(summary: SetSummary): string[] {
  const faultTips = summary.faulted.map((fault) => faultTip(fault, summary.scoredReps));
  const coaching = [...faultTips, effortTip(summary)].filter((text) => text !== null);
  const [first = faultlessTip(summary), ...rest] = coaching;
  const filming = filmingTip(summary);
  // Only a fault that was seen matters more than a camera that saw too little.
  const tips = faultTips.length > 0 ? [first, filming, ...rest] : [filming, first];
  return tips.filter((text) => text !== null).slice(0, MAX_TIPS);
}
