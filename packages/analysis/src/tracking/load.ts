import { middleOf } from '../body';
import { distance, pointBetween, type Point } from '../geometry';
import type { Pose } from '../observation';
import { during, evenlySpaced, nearest, stepsBetween } from '../series';
import type { Footage } from './footage';
import { followPatch, hasTexture } from './patch';
import { shrink, type Picture } from '../video/picture';
import { secondsAt } from '../reps/rises';
import type { Movement } from '../reps/movement';

/** The share of a rise up to which things are followed. */
export const NEAR_TOP = 0.9;
const KNEE_SHARE = 0.45;
const SHARES = evenlySpaced(0, NEAR_TOP, 9);
const REACH = { up: 12, down: 2, sideways: 2 };

/** A loaded barbell gives 20 to 90 patches. Shadows and clothes give up to about 5. */
export const PLAIN_LOAD = 10;

/** Frames are shrunk until the body is about this long, so a patch is the size of a fist. */
const BODY_PIXELS = 100;

// In body lengths.
/** Around the hands, wide enough for a whole barbell. The near plate looks lower than they do. */
const BAND = { above: 0.06, below: 0.37, sideways: 1.1 };
const SPACING = { plate: 0.06, bareBar: 0.04 };
/** Forearms and hips rise with or without a load, so patches this near them prove nothing. */
const CLEARANCE = { forearm: 0.08, hip: 0.2 };

interface Look {
  picture: Picture;
  drift: Point;
}

interface Patch {
  at: Point;
  risen: number;
}

/**
 * Whatever lay around the hands at the start of a rise and went up with them, as points near the
 * top. A barbell gives dozens from any angle, and standing up empty-handed next to none.
 */
export async function findCarried(footage: Footage, movement: Movement): Promise<Point[]> {
  const fromTheFloor = await carriedFrom(0, footage, movement, aroundHands);
  if (fromTheFloor.length >= PLAIN_LOAD) return fromTheFloor;

  // A bare bar is easily lost as it crosses a skirting board, so it gets a second chance.
  const fromTheKnee = await carriedFrom(KNEE_SHARE, footage, movement, besideBody);
  return fromTheKnee.length > fromTheFloor.length ? fromTheKnee : fromTheFloor;
}

async function carriedFrom(
  firstShare: number,
  { frames, drift }: Footage,
  { rise, climb, top, platform: { bodyLength } }: Movement,
  choosePoints: (grip: Pose, bodyLength: number) => Point[],
): Promise<Point[]> {
  const factor = Math.max(1, Math.round(bodyLength / BODY_PIXELS));
  const toSmall = ({ x, y }: Point): Point => ({
    x: Math.round(x / factor),
    y: Math.round(y / factor),
  });
  const lookAt = async (seconds: number): Promise<Look> => ({
    picture: shrink(await frames.frameAt(seconds), factor),
    drift: toSmall(drift(seconds)),
  });

  const firstSeconds = secondsAt(rise, firstShare);
  const grip = nearest(during([...climb, ...top], firstSeconds, Infinity), firstSeconds);
  let before = await lookAt(firstSeconds);
  let patches = choosePoints(grip.pose, bodyLength)
    .map((point) => ({ at: toSmall(point), risen: 0 }))
    .filter(({ at }) => hasTexture(before.picture, at));

  for (const share of SHARES.filter((later) => later > firstShare)) {
    const after = await lookAt(secondsAt(rise, share));
    patches = patches
      .map((patch) => follow(patch, before, after))
      .filter(({ risen }) => keepsUp((risen * factor) / rise.travel, share - firstShare));
    before = after;
  }
  return patches.map(({ at }) => ({ x: at.x * factor, y: at.y * factor }));
}

function follow({ at, risen }: Patch, before: Look, after: Look): Patch {
  const ifStill = {
    x: at.x + after.drift.x - before.drift.x,
    y: at.y + after.drift.y - before.drift.y,
  };
  const next = followPatch(before.picture, at, after.picture, ifStill, REACH);
  return { at: next, risen: risen + ifStill.y - next.y };
}

/** Both are shares of the body's travel. The bar may start late, and its far end moves less. */
function keepsUp(patchRise: number, bodyRise: number): boolean {
  return patchRise >= 0.75 * bodyRise - 0.2;
}

function aroundHands(grip: Pose, bodyLength: number, spacing = SPACING.plate): Point[] {
  const hands = middleOf(grip, 'Wrist');
  const hip = middleOf(grip, 'Hip');
  const elbowsToFingertips = evenlySpaced(0, 1.5, 7).flatMap((share) => [
    pointBetween(grip.leftElbow, grip.leftWrist, share),
    pointBetween(grip.rightElbow, grip.rightWrist, share),
  ]);
  const isClearOfBody = (point: Point): boolean =>
    distance(hip, point) > CLEARANCE.hip * bodyLength &&
    elbowsToFingertips.every((arm) => distance(arm, point) > CLEARANCE.forearm * bodyLength);

  const columns = stepsBetween(-BAND.sideways, BAND.sideways, spacing);
  return stepsBetween(-BAND.above, BAND.below, spacing)
    .flatMap((down) =>
      columns.map((right) => ({ x: hands.x + right * bodyLength, y: hands.y + down * bodyLength })),
    )
    .filter(isClearOfBody);
}

/** By knee height the hands are among the thighs and shorts, so only what sticks out counts. */
function besideBody(grip: Pose, bodyLength: number): Point[] {
  const jointXs = Object.values(grip).map(({ x }) => x);
  const margin = CLEARANCE.forearm * bodyLength;
  return aroundHands(grip, bodyLength, SPACING.bareBar).filter(
    ({ x }) => x < Math.min(...jointXs) - margin || x > Math.max(...jointXs) + margin,
  );
}
