import { median } from '@chalkline/shared';
import type { JudgedRep, SetJudgement } from './judge';
import { capitalised, figureOf, howToFilm, namedReps } from './phrases';
import { fadesFromRep, type SetSummary } from './summary';

const MAX_TIPS = 3;
/** Coaches who train by bar speed commonly end a strength set at a loss of 20 to 30%. */
const TIRED_SPEED_LOSS_PERCENT = 25;

function whenSeen(fault: SetJudgement, reps: readonly JudgedRep[]): string {
  if (reps.length === 1) return '';
  if (fault.faults.length === reps.length) return 'on every rep, ';
  const fadesFrom = fadesFromRep(fault, reps);
  if (fadesFrom) return `form faded from rep ${fadesFrom}: `;
  return `on ${namedReps(fault.faults.map(({ repIndex }) => repIndex))}, `;
}

function faultTip(fault: SetJudgement, reps: readonly JudgedRep[]): string {
  const { words } = fault.check;
  const figure = figureOf(fault.check, median(fault.faults.map(({ value }) => value)));
  const seen = capitalised(whenSeen(fault, reps) + words.fault(figure));
  return `${seen}. ${words.cue} Drill: ${words.drill}`;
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

/** For a set with nothing to fix: its weakest point, or else how to progress. */
function cleanSetTip({ nearLimit }: SetSummary): string {
  if (!nearLimit) {
    return 'If you had two or more reps left in you, add the smallest plates next session. Drill: pause your warm-up reps at the knee, to keep these positions as the load rises.';
  }
  const { name, words } = nearLimit;
  return `${name} was close to its limit. ${words.cue} Drill: ${words.drill}`;
}

/** The most important first. There is always one. */
export function tipsOf(summary: SetSummary): string[] {
  const [worst, ...lesser] = summary.faulted.map((fault) => faultTip(fault, summary.scoredReps));
  const tips = [worst, filmingTip(summary), ...lesser, effortTip(summary)].filter(
    (tip) => typeof tip === 'string',
  );
  return tips.length > 0 ? tips.slice(0, MAX_TIPS) : [cleanSetTip(summary)];
}
