import { isEqual, pick } from 'es-toolkit';

import type { LiftDetails } from '../lifts/bulk-changes';
import type { LiftRow } from '../lifts/lifts.tables';
import type { IdentifiedSet } from './match-sets';
import type { FileSet } from './read/read-history';

const DETAILS = ['variant', 'rpe', 'note'] as const;

/** An import dates its sets up to 20 s back, so a set stamped within this of its date is as it came. */
const UNEDITED_MS = 21_000;

type LoggedSet = IdentifiedSet & Pick<LiftRow, 'rpe' | 'note' | 'createdAt' | 'updatedAt'>;

/**
 * Version 1.0 imported no RPE, lost some notes and took sumo as conventional. This gives those
 * sets what the file says of them, unless the lifter has changed the set since.
 */
export function findMissingDetails(
  pairs: ReadonlyMap<string, FileSet>,
  { imported, logged }: { imported: IdentifiedSet[]; logged: LoggedSet[] },
): LiftDetails[] {
  const earlyIds = new Set(imported.filter((set) => !set.exercise).map((set) => set.liftId));
  return logged.flatMap((lift) => {
    const set = pairs.get(lift.liftId);
    const isEdited = lift.updatedAt.getTime() - lift.createdAt.getTime() > UNEDITED_MS;
    if (!set || !earlyIds.has(lift.liftId) || isEdited) return [];
    const details = {
      variant: set.variant === 'sumo' ? set.variant : lift.variant,
      rpe: lift.rpe ?? set.rpe,
      note: lift.note ?? set.note,
    };
    return isEqual(details, pick(lift, DETAILS)) ? [] : { id: lift.liftId, ...details };
  });
}
