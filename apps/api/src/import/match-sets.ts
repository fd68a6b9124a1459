import {
  fromKg,
  recordGroupOf,
  shownWeight,
  unitSchema,
  type LiftFields,
  type SkippedRows,
  type Unit,
} from '@chalkline/shared';
import { groupBy } from 'es-toolkit';

export interface IdentifiedSet extends Omit<LiftFields, 'note' | 'rpe'> {
  liftId: string;
  /** Its name in a file, where that is known. */
  exercise?: string | null;
}

export interface KnownSets {
  /** What earlier imports added, as their files gave it. */
  imported: IdentifiedSet[];
  /** The log as it stands. */
  logged: IdentifiedSet[];
}

export interface MatchedSets<T> extends Pick<SkippedRows, 'alreadyLogged' | 'deleted'> {
  newSets: T[];
  /** The file's other sets, by the id of the lift that each one is. */
  pairs: Map<string, T>;
}

type KeyOf = (set: IdentifiedSet) => string;

/** Apps round a converted weight to one or two decimals, and no plate is as light as that. */
const SAME_LOAD = [withWeightTo(0.01, 'kg'), withWeightTo(0.1, 'lb'), withWeightTo(0.1, 'kg')];

/** The second finds a set that an earlier import took as another variant. */
const SAME_KIND: KeyOf[] = [
  ({ variant, warmUp }) => `${recordGroupOf(variant)} ${String(warmUp)}`,
  ({ exercise, warmUp }) => `${String(exercise)} ${String(warmUp)}`,
];

/**
 * Pairs a file's sets off with known lifts, one for one, so that identical rows stay separate sets.
 * The surest pairs are made first. The time of day plays no part: a spreadsheet changes it.
 */
export function matchSets<T extends IdentifiedSet>(sets: T[], known: KnownSets): MatchedSets<T> {
  const pairs = new Map<string, T>();
  let newSets = sets;

  function pairOff(lifts: IdentifiedSet[], ...keys: KeyOf[]): void {
    const unpaired = lifts.filter((lift) => !pairs.has(lift.liftId));
    if (newSets.length === 0 || unpaired.length === 0) return;
    const keyOf: KeyOf = (set) => keys.map((part) => part(set)).join(' ');
    const liftsByKey = new Map(Object.entries(groupBy(unpaired, keyOf)));
    newSets = newSets.filter((set) => {
      const partner = liftsByKey.get(keyOf(set))?.pop();
      if (partner) pairs.set(partner.liftId, set);
      return !partner;
    });
  }

  pairOff(known.logged, (set) => set.liftId);
  for (const kind of SAME_KIND) {
    for (const load of SAME_LOAD) {
      pairOff(known.imported, kind, load);
      pairOff(known.logged, kind, load);
    }
    for (const unit of unitsRoundedTo(sets)) pairOff(known.imported, kind, withWeightTo(1, unit));
  }
  // Version 1.0 kept no names, and took some files' warm-ups as working sets.
  const unnamed = known.imported.filter((set) => !set.exercise);
  pairOff(unnamed, (set) => recordGroupOf(set.variant), withWeightTo(0.01, 'kg'));

  const alreadyLogged = known.logged.filter((lift) => pairs.has(lift.liftId)).length;
  return { newSets, pairs, alreadyLogged, deleted: pairs.size - alreadyLogged };
}

/** A file with no decimals at all may be an earlier one that a spreadsheet has rounded. */
function unitsRoundedTo(sets: IdentifiedSet[]): Unit[] {
  return unitSchema.options.filter((unit) =>
    sets.every((set) => Number.isInteger(shownWeight(set.weightKg, unit))),
  );
}

function withWeightTo(step: number, unit: Unit): KeyOf {
  // A half must round up, as in a spreadsheet, even where conversion left it a fraction short.
  const tolerance = 1e-6;
  return ({ performedAt, reps, weightKg }) =>
    `${performedAt} ${reps} ${Math.round(fromKg(weightKg, unit) / step + tolerance)}`;
}
