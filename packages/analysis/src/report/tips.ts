import { MAX_TIPS, median, type Tip } from '@chalkline/shared';
import type { Check } from '../checks/check';
import type { JudgedRep, SetJudgement } from './judge';
import { capitalised, figureOf, howToFilm, namedReps } from './phrases';
import { fadesFromRep, type SetSummary } from './summary';

/** Coaches who train by bar speed commonly end a strength set at a loss of 20 to 30%. */
const TIRED_SPEED_LOSS_PERCENT = 25;

function tip(seen: string, { id, words }: Check): Tip {
  return { check: id, seen: `${capitalised(seen)}.`, cue: words.cue, drill: words.drill };
}

function whenSeen(fault: SetJudgement, reps: readonly JudgedRep[]): string {
  if (reps.length === 1) return '';
  if (fault.faults.length === reps.length) return 'on every rep, ';
  const fadesFrom = fadesFromRep(fault, reps);
  if (fadesFrom) return `form faded from rep ${fadesFrom}: `;
  return `on ${namedReps(fault.faults.map(({ repIndex }) => repIndex))}, `;
}

function faultTip(fault: SetJudgement, reps: readonly JudgedRep[]): Tip {
  const { check, faults } = fault;
  const figure = figureOf(check, median(faults.map(({ value }) => value)));
  return tip(whenSeen(fault, reps) + check.words.fault(figure), check);
}

function filmingTip({ blindSpot, view }: SetSummary): Tip | null {
  if (!blindSpot) return null;
  return {
    check: null,
    seen: `${blindSpot.name} could not be judged, which caps the score.`,
    cue: howToFilm(blindSpot, view),
    drill: null,
  };
}

function effortTip({ missedAttempts, speedLossPercent }: SetSummary): Tip | null {
  if (missedAttempts > 0) {
    return {
      check: null,
      seen: 'A pull stopped short of lockout.',
      cue: 'Take 5 to 10% off next time and finish every rep.',
      drill: 'crisp singles, each from a full reset.',
    };
  }
  if (speedLossPercent === null || speedLossPercent < TIRED_SPEED_LOSS_PERCENT) return null;
  return {
    check: null,
    seen: `The last rep was ${speedLossPercent}% slower than the fastest, so this was a hard set.`,
    cue: 'Stay at this weight until it moves evenly.',
    drill: 'the same total reps in shorter sets.',
  };
}

/** For a set with nothing to fix. More weight is never advised on a set that was partly seen. */
function faultlessTip({ nearLimit, blindSpot }: SetSummary): Tip {
  if (nearLimit) return tip(`${nearLimit.name} came closest to a fault`, nearLimit);
  if (blindSpot) return tip('Until the camera can see it, go by feel', blindSpot);
  return {
    check: null,
    seen: '',
    cue: 'If you had two or more reps left in you, add the smallest plates next session.',
    drill: 'pause your warm-up reps at the knee, to keep these positions as the load rises.',
  };
}

/** The most important first. There is always one. */
export function tipsOf(summary: SetSummary): Tip[] {
  const faultTips = summary.faulted.map((fault) => faultTip(fault, summary.scoredReps));
  const coaching = [...faultTips, effortTip(summary)].filter((text) => text !== null);
  const [first = faultlessTip(summary), ...rest] = coaching;
  const filming = filmingTip(summary);
  // Only a fault that was seen matters more than a camera that saw too little.
  const tips = faultTips.length > 0 ? [first, filming, ...rest] : [filming, first];
  return tips.filter((text) => text !== null).slice(0, MAX_TIPS);
}
