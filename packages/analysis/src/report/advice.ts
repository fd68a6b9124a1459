import {
  CUES,
  FAIR_SCORE_FROM,
  GOOD_SCORE_FROM,
  type ScoredReport,
  type Tip,
} from '@chalkline/shared';
import { compact, upperFirst } from 'es-toolkit';
import type { MeasuredBar } from '../bar/measure-bar';
import { howToFilm, listOf, namedReps } from './phrases';
import { isEssential } from './scores';
import type { SetJudgement, SetSummary } from './summary';

/** One thing to tell the lifter: its tip, and the verdict if it is the most important. */
export interface Advice {
  verdict: string;
  tip: Tip;
}

export interface Situation extends SetSummary, MeasuredBar {
  overall: number | null;
  view: ScoredReport['view'];
}

/** A set that lost more than this to doubt has no fault, but is not called clean. */
const CLEAN_FROM = 97;

/** Maximal lifts average 0.14 to 0.33 m/s. */
const NEAR_LIMIT_MPS = 0.24;

/** Form has faded only if this many reps were sound first. */
const SOUND_REPS_BEFORE_FADING = 2;

/** The most important first. There is always one. */
export function adviceFor(situation: Situation): [Advice, ...Advice[]] {
  const [worstFault, ...otherFaults] = compact(
    situation.seen.map((judgement) => onFault(judgement, situation)),
  );
  const missed = onMissedAttempt(situation);
  const inOrder =
    situation.completedReps === 0
      ? [missed, worstFault, ...otherFaults]
      : [worstFault, onFilming(situation), missed, ...otherFaults, onSlowing(situation)];
  const [first = onSoundSet(situation), ...rest] = compact(inOrder);
  return [first, ...rest];
}

function onFault(judgement: SetJudgement, situation: Situation): Advice | null {
  const { check, faults } = judgement;
  const bySeverity = faults.toSorted((a, b) => a.severity - b.severity);
  const middling = bySeverity[Math.floor(faults.length / 2)];
  if (!middling) return null;

  const what = check.describe(middling.rep.pull, middling.isMarked);
  const [{ cue, drill }] = CUES[check.id];
  return {
    verdict: `${faultOpening(judgement, situation)}: ${check.title.toLowerCase()}.`,
    tip: { check: check.id, seen: upperFirst(`${when(judgement, situation)}${what}.`), cue, drill },
  };
}

function faultOpening({ judgements, faults }: SetJudgement, { overall }: Situation): string {
  const soundReps = judgements.length - faults.length;
  const next = judgements[soundReps];
  if (soundReps >= SOUND_REPS_BEFORE_FADING && next && next === faults[0]) {
    return `Form faded ${faults.length > 1 ? 'from' : 'on'} rep ${next.rep.repIndex}`;
  }
  if (overall === null || overall < FAIR_SCORE_FROM) return 'Fix this before adding weight';
  return `${overall < GOOD_SCORE_FROM ? 'Room to improve' : 'Mostly sound'}. First to fix`;
}

function when({ faults }: SetJudgement, { completedReps }: Situation): string {
  if (completedReps <= 1) return '';
  if (faults.length === completedReps) return 'on every rep, ';
  return `on ${namedReps(faults.map(({ rep }) => rep.repIndex))}, `;
}

function onFilming({ overall, unseen, view }: Situation): Advice | null {
  if (overall === null) {
    return {
      verdict: 'Counted, but too little of you was in view to judge.',
      tip: aTip('We could not see enough of you to judge your form.', howToFilm(view)),
    };
  }
  const missing = unseen.filter(isEssential);
  if (missing.length === 0) return null;
  const parts = listOf(missing.map(({ part }) => (part === 'back' ? 'back' : 'lockout')));
  return {
    verdict: `No fault in what we saw, but we could not judge your ${parts}.`,
    tip: aTip(`We could not judge your ${parts}.`, howToFilm(view)),
  };
}

function onMissedAttempt({ completedReps, missedAttempts }: Situation): Advice | null {
  if (missedAttempts === 0) return null;
  return {
    verdict:
      completedReps === 0
        ? 'A missed attempt: the bar did not reach lockout.'
        : 'No clear fault, but not every pull reached lockout.',
    tip: aTip(
      `${missedAttempts === 1 ? 'A pull' : `${missedAttempts} pulls`} stopped short of lockout.`,
      completedReps === 0
        ? 'Take 5 to 10% off next time, and build back up.'
        : 'End the set while you still have one good rep left.',
      'crisp singles, each from a full reset.',
    ),
  };
}

function onSlowing({ isTiring, speedLossPercent }: Situation): Advice | null {
  if (!isTiring || speedLossPercent === null) return null;
  return {
    verdict: 'A hard set, with no clear fault.',
    tip: aTip(
      `The last rep was ${speedLossPercent}% slower than the fastest.`,
      'Stay at this weight until it moves evenly.',
      'the same total reps in shorter sets.',
    ),
  };
}

/** More weight is advised only after a clean set in full view, with something left in it. */
function onSoundSet({ overall, unseen, completedReps, reps }: Situation): Advice {
  const effort = completedReps === 1 ? 'pull' : 'set';
  const isClean = unseen.length === 0 && overall !== null && overall >= CLEAN_FROM;
  const advice = (seen: string, cue: string): Advice => ({
    verdict: isClean
      ? `A clean ${effort}. Keep lifting like this.`
      : `A sound ${effort}, with no clear fault.`,
    tip: aTip(
      seen,
      cue,
      'pause your warm-up reps at the knee, to keep these positions under load.',
    ),
  });

  const lastSpeedMps = reps.at(-1)?.meanSpeedMps ?? Infinity;
  if (lastSpeedMps < NEAR_LIMIT_MPS) {
    return advice(
      `Your form held, and your ${completedReps === 1 ? 'pull' : 'last rep'} was as slow as a near-limit lift.`,
      'Unless you slowed it on purpose, add no weight until it moves faster.',
    );
  }
  return isClean
    ? advice(
        'Every check was in view, and none found a fault.',
        'If you had two or more reps left in you, add the smallest plates next time.',
      )
    : advice(
        'Nothing stood out as a fault.',
        'Set up the same way for every rep, warm-ups included.',
      );
}

function aTip(seen: string, cue: string, drill: string | null = null): Tip {
  return { check: null, seen, cue, drill };
}
