import { CUES, type Finding, type RepFeedback } from '@chalkline/shared';
import { difference, uniq, upperFirst } from 'es-toolkit';
import type { MeasuredBarRep } from '../bar/measure-bar';
import type { Limits } from '../checks/limits';
import { evidenceWords } from './evidence-words';
import type { JudgedRep } from './judge';
import { BLANK_SHEET, isScorable, pointsLostBy, scoreOf, type Scoresheet } from './scores';

/** More praise than this reads as a checklist. */
const MAX_STRENGTHS = 3;

const UNSEEN = 'Too little of you was in view to judge this rep.';
const MISSED = 'The bar left the floor but you did not reach standing, so this one is not counted.';

/** All that is said of a rep's form. */
export function repFeedback(
  rep: JudgedRep,
  limits: Limits,
): Omit<RepFeedback, keyof MeasuredBarRep> {
  const { completed, startSeconds, lockoutSeconds, endSeconds } = rep.pull;
  const sheet = completed && isScorable(rep) ? rep : BLANK_SHEET;
  const faults = rep.seen.filter(({ isFault }) => isFault);
  return {
    repIndex: rep.repIndex,
    completed,
    score: scoreOf(sheet),
    startSeconds,
    lockoutSeconds,
    endSeconds,
    faults: faults.map(({ check }) => check.id),
    findings: findingsOf(rep, sheet, limits),
    strengths: strengthsOf(rep),
    improvements: [
      ...(completed ? [] : [MISSED]),
      ...(isScorable(rep) ? [] : [UNSEEN]),
      ...faults.map(({ check, isMarked }) =>
        upperFirst(`${check.describe(rep.pull, isMarked)}. ${CUES[check.id][0].cue}`),
      ),
    ],
    safetyNotes: faults.flatMap(({ check: { safetyNote } }) =>
      safetyNote ? `${safetyNote} Not medical advice.` : [],
    ),
  };
}

/** Each fault, and whatever else was seen to cost points. */
function findingsOf({ seen }: JudgedRep, sheet: Scoresheet, limits: Limits): Finding[] {
  const points = pointsLostBy(sheet);
  return seen.flatMap(({ check, isFault, lead, values }) => {
    const pointsLost = points.get(check) ?? 0;
    if (!isFault && pointsLost === 0) return [];
    return {
      check: check.id,
      title: isFault ? check.title : `${check.name}, short of a fault`,
      ...evidenceWords(check, values, limits[check.id]),
      atSeconds: lead.seconds,
      part: check.part,
      pointsLost,
    };
  });
}

/** Each rep takes up the list where the last one left off, so that a clean set is not one refrain. */
function strengthsOf({ repIndex, seen, unseen }: JudgedRep): string[] {
  const doubted = [...unseen, ...seen.flatMap((each) => (each.isClearlySound ? [] : each.check))];
  const earned = difference(
    uniq(seen.map(({ check }) => check.strength)),
    doubted.map(({ strength }) => strength),
  );
  const first = ((repIndex - 1) * MAX_STRENGTHS) % earned.length;
  return [...earned.slice(first), ...earned.slice(0, first)].slice(0, MAX_STRENGTHS);
}
