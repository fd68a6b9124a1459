import { CUES, type Cue, type ScoredReport, type Tip } from '@chalkline/shared';

import { outcomeOf, valueChange, type FilmedSet, type ValueChange } from './filmed-set';

/** The one thing that a lifter is working on. */
export interface Focus {
  check: string;
  cue: string;
  /** The latest set that called for it. The next set is held against this one. */
  from: FilmedSet;
  setsWithoutGain: number;
  /** The first cue did not help, so `cue` is the fault's other one. */
  isSecondCue: boolean;
}

export type FocusOutcome =
  | 'now-seen'
  | 'gone'
  | 'borderline'
  | 'smaller'
  | 'same'
  | 'worse'
  | 'lighter'
  | 'missed'
  | 'unseen';

/** What became of a focus in the set after it. */
export interface FollowUp {
  focus: Focus;
  outcome: FocusOutcome;
  change: ValueChange | null;
}

export interface FocusState {
  followUp: FollowUp | null;
  /** What to take into the next set. */
  focus: Focus | null;
}

/** Most faults ease with the load, so a set under this share of the weight proves nothing. */
const MUCH_LIGHTER_SHARE = 0.85;

const SETS_BEFORE_SECOND_CUE = 3;

/** After these a cue is kept, unless the set shows a fault of its own. */
const UNSETTLED: FocusOutcome[] = ['lighter', 'missed', 'unseen'];

const CUES_BY_CHECK: Partial<Record<string, Cue[]>> = CUES;

/** Follows the cues through a run of sets, oldest first, and gives the state after the last. */
export function followFocus(sets: readonly FilmedSet[]): FocusState {
  let state: FocusState = { followUp: null, focus: null };
  for (const set of sets) {
    const followUp = state.focus && followUpOf(state.focus, set);
    state = { followUp, focus: nextFocus(set, followUp) };
  }
  return state;
}

/** A report's tips, with the second cue and its drill where the first has not helped. */
export function tipsWithFocus({ coaching }: ScoredReport, focus: Focus | null): Tip[] {
  const second = focus?.isSecondCue && CUES_BY_CHECK[focus.check]?.[1];
  if (!second) return coaching;
  const { cue, drill } = second;
  return coaching.map((tip) =>
    tip.check === focus.check && tip.drill ? { ...tip, cue, drill } : tip,
  );
}

/** The first analyser worded its drills otherwise, but they are each fault's first. */
export function drillShareOf({ check, drill }: Tip): number | undefined {
  const cues = (check && drill && CUES_BY_CHECK[check]) || [];
  return (cues.find((cue) => cue.drill === drill) ?? cues[0])?.weightShare;
}

function followUpOf(focus: Focus, set: FilmedSet): FollowUp {
  const change = valueChange(focus.from.report, set.report, focus.check);
  return { focus, outcome: judge(focus, set, change), change };
}

function judge({ check, from }: Focus, set: FilmedSet, change: ValueChange | null): FocusOutcome {
  const [before, after] = [outcomeOf(from.report, check), outcomeOf(set.report, check)];
  if (set.report.detectedReps === 0) return 'missed';
  if (after === 'unseen') return 'unseen';
  if (before === 'unseen') return 'now-seen';

  const isMuchLighter = set.lift.weightKg < MUCH_LIGHTER_SHARE * from.lift.weightKg;
  const credited = (gain: FocusOutcome): FocusOutcome => (isMuchLighter ? 'lighter' : gain);
  if (after === 'sound') return credited('gone');
  if (after !== before) return after === 'fault' ? 'worse' : credited('borderline');
  if (!change) return 'same';
  return change.after < change.before ? credited('smaller') : 'worse';
}

function nextFocus(set: FilmedSet, followUp: FollowUp | null): Focus | null {
  const own = ownFocusOf(set);
  if (!followUp) return own;

  const { focus, outcome } = followUp;
  const namesFault = own !== null && outcomeOf(set.report, own.check) === 'fault';
  if (UNSETTLED.includes(outcome) && !namesFault) return focus;
  if (own?.check !== focus.check || !namesFault) return own;

  const setsWithoutGain = countWithoutGain(followUp);
  const second = CUES_BY_CHECK[own.check]?.[1];
  const needsSecond = focus.isSecondCue || setsWithoutGain >= SETS_BEFORE_SECOND_CUE;
  return second && needsSecond
    ? { ...own, setsWithoutGain, cue: second.cue, isSecondCue: true }
    : { ...own, setsWithoutGain };
}

function countWithoutGain({ focus, outcome }: FollowUp): number {
  if (outcome === 'same' || outcome === 'worse') return focus.setsWithoutGain + 1;
  return UNSETTLED.includes(outcome) ? focus.setsWithoutGain : 0;
}

/** A set's first fault or, where it has none, the check that it was told how to film. */
function ownFocusOf(set: FilmedSet): Focus | null {
  const { focus, checks, coaching } = set.report;
  const [filming] = coaching.flatMap(({ cue }) =>
    checks.filter(({ howToFilm }) => howToFilm === cue).map(({ check }) => ({ check, cue })),
  );
  const own = focus ?? filming;
  return own ? { ...own, from: set, setsWithoutGain: 0, isSecondCue: false } : null;
}
