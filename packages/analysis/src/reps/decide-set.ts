import { maxBy, medianBy } from 'es-toolkit';
import { noLift, otherLift, type Decision } from './decide-rise';
import type { RiseFeatures } from './features';
import type { Movement } from './movement';

export interface DecidedRise extends Movement, Decision {
  features: RiseFeatures;
}

/** Gives a new decision for one rise, or null to let its decision stand. */
type SetRule = (rise: DecidedRise, all: DecidedRise[]) => Decision | null;

const SET_RULES: SetRule[] = [
  caught,
  movesLikeTheOthers,
  emptyHanded,
  partOfOtherLifting,
  partOfAPull,
  shortOfTheOthers,
];

/** A loaded barbell gives 10 to 90 patches. Shadows and clothes give up to about 5. */
const PLAIN_LOAD_PATCHES = 7;

/** Reps of one set carry the same bar, so each shows at least this share of the plainest one's load. */
const SAME_LOAD_SHARE = 0.3;

/** A lifter alone moves fewer patches than with the bar. This many times more is a camera come nearer. */
const CLOSE_UP_BULK = 1.25;

/** A squat or a row moves about as many patches as a deadlift. A cheer moves under this share. */
const SAME_BULK_SHARE = 0.5;

/** In body lengths: about 7 cm. Reps of one set seldom differ by as much. */
const SAME_HEIGHT = 0.05;

/** In body lengths: how much less far a stall's bar goes than the set's, and how much lower its shoulders end. */
const STALL = { travel: 0.085, shoulders: 0.03 };

export function isPull({ outcome }: Decision): boolean {
  return outcome === 'rep' || outcome === 'missed';
}

/** Looks at each rise again, beside the clip's other rises. */
export function decideSet(alone: DecidedRise[]): DecidedRise[] {
  let rises = alone;
  for (const rule of SET_RULES) {
    rises = rises.map((rise, _, all) => ({ ...rise, ...rule(rise, all) }));
  }
  return rises;
}

/** A clean starts as a pull, but at once comes a squat in which the whole body takes the bar higher. */
function caught(own: DecidedRise, all: DecidedRise[]): Decision | null {
  const next = all[all.indexOf(own) + 1];
  if (!isPull(own) || next?.outcome !== 'other lift') return null;
  const { startSeconds, topSeconds } = own.rise;
  const isAtOnce = next.rise.startSeconds - topSeconds < 2 * (topSeconds - startSeconds);
  const { risingPatchCount, endHeight } = next.features;
  const isCaught =
    isAtOnce &&
    risingPatchCount >= own.features.risingPatchCount &&
    endHeight > own.features.endHeight;
  return isCaught ? otherLift('it was caught on the shoulders') : null;
}

/** A passer-by or a plate can spoil one rep's poses. Rises of one bar by one distance take a vote. */
function movesLikeTheOthers(own: DecidedRise, all: DecidedRise[]): Decision | null {
  const slack = SAME_HEIGHT * own.platform.bodyLength;
  const alike = withTheBar(all).filter(
    ({ rise }) => Math.abs(rise.travel - own.rise.travel) < slack,
  );
  const votes = alike.filter(({ outcome }) => outcome !== 'no lift').map(({ outcome }) => outcome);
  const outcome = votes.find(
    (vote) => votes.filter((other) => other === vote).length > votes.length / 2,
  );
  if (!alike.includes(own) || !outcome || outcome === own.outcome) return null;
  return { outcome, reason: 'the bar moved as in the other rises' };
}

/** Setting up, or standing up after the last rep. */
function emptyHanded(own: DecidedRise, all: DecidedRise[]): Decision | null {
  if (!isPull(own)) return null;
  const loaded = withTheBar(all);
  if (loaded.length > 0) return loaded.includes(own) ? null : noLift('the bar stayed down');

  // A stick cannot be seen end-on. Where no load shows, it is enough to stand and go down again.
  const isLowered = all.some(({ outcome, rise }) => outcome === 'rep' && rise.comesDown);
  const showsSomeLoad = own.features.loadPatchCount >= PLAIN_LOAD_PATCHES / 2;
  const counts = own.outcome === 'rep' && (isLowered || showsSomeLoad);
  return counts ? null : noLift('nothing was seen to be lifted');
}

/** The pull that only picked the bar up for a set of rows or swings. */
function partOfOtherLifting(own: DecidedRise, all: DecidedRise[]): Decision | null {
  const reps = all.filter(({ outcome }) => outcome === 'rep');
  const leastBulk = SAME_BULK_SHARE * own.features.risingPatchCount;
  const others = all
    .filter(({ outcome, rise }) => outcome === 'other lift' && rise.comesDown)
    .filter(({ features }) => features.risingPatchCount >= leastBulk);
  const isOutnumbered = others.length >= Math.max(2, reps.length);
  return isPull(own) && isOutnumbered ? otherLift('it was part of another exercise') : null;
}

/** A pull that the clip's start or end cuts short, or a jolt of the camera. */
function partOfAPull(own: DecidedRise, all: DecidedRise[]): Decision | null {
  if (own.outcome === 'missed' && !own.rise.comesDown)
    return noLift('it was cut off on the way up');
  const reps = all.filter((other) => other !== own && other.outcome === 'rep');
  const isShort = own.features.travel < medianBy(reps, ({ features }) => features.travel) / 2;
  return own.outcome === 'rep' && isShort ? noLift('it was under half a rep') : null;
}

/** A stall high on the thighs looks upright, but the bar and the shoulders end lower. */
function shortOfTheOthers(own: DecidedRise, all: DecidedRise[]): Decision | null {
  if (own.outcome !== 'rep' || !own.rise.comesDown) return null;
  const reps = all.filter((other) => other !== own && other.outcome === 'rep');
  const travelsLess = medianBy(reps, ({ features }) => features.travel) - own.features.travel;
  // A pull that only began higher is short in travel too, but ends as tall as the others.
  const endsLower =
    (shoulderLevelOf(own) - medianBy(reps, shoulderLevelOf)) / own.platform.bodyLength;
  const isShort = travelsLess > STALL.travel && endsLower > STALL.shoulders;
  return isShort ? { outcome: 'missed', reason: 'it ended lower than the other reps' } : null;
}

function shoulderLevelOf({ top }: DecidedRise): number {
  return medianBy(top, ({ shoulder }) => shoulder.y);
}

/** The rises in which the set's load went up. None where no lift shows a load. */
function withTheBar(all: DecidedRise[]): DecidedRise[] {
  const lifts = all.filter(({ outcome }) => outcome !== 'no lift').map(({ features }) => features);
  const plainest = maxBy(lifts, ({ loadPatchCount }) => loadPatchCount);
  if (!plainest || plainest.loadPatchCount < PLAIN_LOAD_PATCHES) return [];
  // In a close-up the plates are out of the picture.
  return all.filter(
    ({ features }) =>
      features.loadPatchCount >= SAME_LOAD_SHARE * plainest.loadPatchCount ||
      features.risingPatchCount >= CLOSE_UP_BULK * plainest.risingPatchCount,
  );
}
