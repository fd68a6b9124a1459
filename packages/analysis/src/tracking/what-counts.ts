import { PLAIN_LOAD } from './load';

/** What is known of something that moved like a pull. */
export interface Evidence {
  completed: boolean;
  rise: { comesDown: boolean };
  /** How many patches of the picture went up with the hands. */
  load: number;
  plate: object | null;
}

/** What else was lifted in the clip. */
interface OtherWork {
  /** The load of each lift that the arms made, as in a row. */
  armLoads: number[];
  /** How many squats, swings and the like. */
  otherLifts: number;
}

/** Reps of one set carry the same bar. A rise with under this share of the most was made without. */
const SAME_LOAD_SHARE = 0.16;

/** Up to this many can be a stretch, a cheer or a second try. More are a set of something else. */
const INCIDENTAL_LIFTS = 2;

export function showsLoad({ load, plate }: Evidence): boolean {
  return plate !== null || load >= PLAIN_LOAD;
}

/**
 * Leaves out setting up and standing up empty-handed. Leaves nothing where most of the lifting was
 * of another kind, since a pull then only picked the bar up.
 */
export function keepRealPulls<Pull extends Evidence>(
  candidates: Pull[],
  { armLoads, otherLifts }: OtherWork,
): Pull[] {
  const armLifts = armLoads.filter((load) => load >= PLAIN_LOAD);
  const heaviest = Math.max(...candidates.map(({ load }) => load), ...armLifts);
  const isLoadVisible = armLifts.length > 0 || candidates.some(showsLoad);

  const pulls = candidates.filter((pull) => {
    const hasTheBar = pull.plate !== null || pull.load >= SAME_LOAD_SHARE * heaviest;
    // Bobbing in the set-up looks like a miss, so the load must be seen to leave the floor.
    if (!pull.completed) return hasTheBar && showsLoad(pull) && pull.rise.comesDown;
    // A stick cannot be seen end-on. Where no load shows, it is enough to be lowered again.
    return hasTheBar || (!isLoadVisible && pull.rise.comesDown);
  });

  const reps = pulls.filter((pull) => pull.completed).length;
  const halfPulls = reps === 0 ? pulls.length : 0;
  const otherReps = Math.max(armLifts.length, otherLifts, halfPulls);
  return otherReps > Math.max(INCIDENTAL_LIFTS, reps) ? [] : pulls;
}
