import { PLAIN_LOAD } from './load';

/** What is known of something that moved like a pull. */
export interface Evidence {
  completed: boolean;
  rise: { comesDown: boolean };
  /** How many patches of the picture went up with the hands. */
  load: number;
  plate: object | null;
}

/** Reps of one set carry the same bar. A rise with under this share of the most was made without. */
const SAME_LOAD_SHARE = 0.25;

/** No one misses more often in one clip. More half-pulls than this are rows. */
const MAX_MISSES_ALONE = 2;

export function showsLoad({ load, plate }: Evidence): boolean {
  return plate !== null || load >= PLAIN_LOAD;
}

/**
 * Leaves out setting up and standing up empty-handed. Leaves nothing where the arms did most of the
 * lifting, since a pull then only picked the bar up.
 */
export function keepRealPulls<Pull extends Evidence>(
  candidates: Pull[],
  armLoads: number[],
): Pull[] {
  const pulls = candidates.filter((pull) =>
    pull.completed ? isRep(pull, candidates) : isMissedAttempt(pull, candidates),
  );
  const reps = pulls.filter((pull) => pull.completed).length;
  const armLifts = armLoads.filter((load) => load >= PLAIN_LOAD).length;
  const isAnotherExercise =
    armLifts > Math.max(1, reps) || (reps === 0 && pulls.length > MAX_MISSES_ALONE);
  return isAnotherExercise ? [] : pulls;
}

/** A stick cannot be seen end-on. Where no load shows, it is enough to be lowered again. */
function isRep(pull: Evidence, all: Evidence[]): boolean {
  return carriesSameLoad(pull, all) || (!all.some(showsLoad) && pull.rise.comesDown);
}

/** Bobbing in the set-up looks much the same, so the load must be seen to leave the floor. */
function isMissedAttempt(pull: Evidence, all: Evidence[]): boolean {
  return pull.rise.comesDown && showsLoad(pull) && carriesSameLoad(pull, all);
}

function carriesSameLoad({ load, plate }: Evidence, all: Evidence[]): boolean {
  return plate !== null || load >= SAME_LOAD_SHARE * Math.max(...all.map((pull) => pull.load));
}
