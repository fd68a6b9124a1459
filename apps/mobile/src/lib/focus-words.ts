import { formatSet, type Unit } from '@chalkline/shared';
import { upperFirst } from 'es-toolkit';

import { checkOf, faultsOfCheck } from './filmed-set';
import type { FocusOutcome, FollowUp } from './focus';
import { formatDay } from './wording';

/** What the camera must show for each check. */
const SUBJECTS: Partial<Record<string, string>> = {
  'rounded-back': 'your back',
  'early-hip-rise': 'your hips',
  'squatted-start': 'your start',
  'stiff-legged-start': 'your start',
  'bar-drift': 'the bar path',
  'soft-lockout': 'your lockout',
  'lean-back': 'your lockout',
  hitch: 'your knees',
  'bent-arms': 'your arms',
  'partial-range': 'your start',
};

/** Says what became of a cue, and names the set that this one is held against. */
export function followUpWords(followUp: FollowUp, unit: Unit): { title: string; detail: string } {
  const { check, cue, from } = followUp.focus;
  const [fault] = faultsOfCheck(from.report, check);
  const name = fault?.title ?? checkOf(from.report, check)?.name ?? upperFirst(check);
  const subject = SUBJECTS[check] ?? name.toLowerCase();
  const earlier = `your ${formatSet(from.lift, unit)} of ${formatDay(from.lift.performedAt)}`;
  const against = `Against ${earlier}${thenAndNow(followUp)}.`;
  const cueStands = `So the cue from ${earlier} stands: ${cue}`;
  const still = fault ? 'still there' : 'still borderline';

  const words: Record<FocusOutcome, [title: string, detail: string]> = {
    'now-seen': [`This time we could see ${subject}`, `We could not in ${earlier}.`],
    gone: [`${name}: ${fault ? 'it is gone' : 'now sound'}`, against],
    borderline: [`${name}: no longer a clear fault`, against],
    smaller: [`${name}: less, but ${still}`, against],
    same: [`${name}: ${still}`, against],
    worse: [`${name}: more than last time`, against],
    lighter: [`${name}: too light to tell`, `It looked better, but at much less than ${earlier}.`],
    missed: ['A missed attempt settles nothing', cueStands],
    unseen: [`We could not see ${subject}`, cueStands],
  };
  const [title, detail] = words[followUp.outcome];
  return { title, detail };
}

/** A set's value is its typical rep's, so it can move against an outcome that one rep decided. */
function thenAndNow({ change, outcome }: FollowUp): string {
  if (!change) return '';
  const { before, after, unit } = change;
  const agrees = outcome === 'worse' ? after > before : after < before;
  return agrees ? `: ${before}${unit} then, ${after}${unit} now` : '';
}
