import {
  fromKg,
  shownWeight,
  unitSchema,
  type LiftFields,
  type SkippedRows,
  type Unit,
} from '@chalkline/shared';
import { groupBy } from 'es-toolkit';

export type IdentifiedSet = Pick<LiftFields, 'performedAt' | 'weightKg' | 'reps'> & {
  liftId: string;
};

export interface KnownSets {
  /** What earlier imports added, as their files gave it. */
  imported: IdentifiedSet[];
  /** The log as it stands. */
  logged: IdentifiedSet[];
}

export interface MatchedSets<T> extends Pick<SkippedRows, 'alreadyLogged' | 'deleted'> {
  newSets: T[];
}

type KeyOf = (set: IdentifiedSet) => string;

/**
 * The ways that two sets can be the same, surest first. Apps round a converted weight to one or two
 * decimals, and no plate is as light as that. The time of day plays no part: a spreadsheet changes it.
 */
const LIKENESSES: KeyOf[] = [
  (set) => set.liftId,
  withWeightTo(0.01, 'kg'),
  withWeightTo(0.1, 'lb'),
  withWeightTo(0.1, 'kg'),
];

/** Pairs a file's sets off with known lifts, one for one, so that identical rows stay separate sets. */
export function matchSets<T extends IdentifiedSet>(sets: T[], known: KnownSets): MatchedSets<T> {
  const pairedIds = new Set<string>();
  let newSets = sets;
  for (const keyOf of LIKENESSES) {
    newSets = pairOff(newSets, known.imported, keyOf, pairedIds);
    newSets = pairOff(newSets, known.logged, keyOf, pairedIds);
  }
  // A file with no decimals at all may be an earlier one that a spreadsheet has rounded.
  for (const unit of unitSchema.options) {
    if (!sets.every((set) => Number.isInteger(shownWeight(set.weightKg, unit)))) continue;
    newSets = pairOff(newSets, known.imported, withWeightTo(1, unit), pairedIds);
  }
  const alreadyLogged = known.logged.filter((lift) => pairedIds.has(lift.liftId)).length;
  return { newSets, alreadyLogged, deleted: pairedIds.size - alreadyLogged };
}

/** Adds each lift that finds a partner to `pairedIds`, and gives the sets that found none. */
function pairOff<T extends IdentifiedSet>(
  sets: T[],
  lifts: IdentifiedSet[],
  keyOf: KeyOf,
  pairedIds: Set<string>,
): T[] {
  if (sets.length === 0 || lifts.length === 0) return sets;
  const unpaired = lifts.filter((lift) => !pairedIds.has(lift.liftId));
  const liftsByKey = new Map(Object.entries(groupBy(unpaired, keyOf)));
  return sets.filter((set) => {
    const partner = liftsByKey.get(keyOf(set))?.pop();
    if (partner) pairedIds.add(partner.liftId);
    return !partner;
  });
}

function withWeightTo(step: number, unit: Unit): KeyOf {
  // A half must round up, as in a spreadsheet, even where conversion left it a hair short.
  const hair = 1e-6;
  return ({ performedAt, reps, weightKg }) =>
    `${performedAt} ${reps} ${Math.round(fromKg(weightKg, unit) / step + hair)}`;
}
