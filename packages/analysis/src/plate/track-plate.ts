import { mean } from '@chalkline/shared';
import type { Point } from '../geometry';
import { NEAR_TOP, PLAIN_LOAD } from '../pulls/load';
import type { Movement } from '../pulls/movement';
import { findRises, overlap, type Rise } from '../pulls/rises';
import { densestCluster, during, nearest } from '../series';
import type { Footage } from '../video/footage';
import type { FrameStore } from '../video/frame-store';
import { findRim, findRimInColour, shapesBetween, type Area, type Shape } from './find-rim';
import { followRim, heightsOf, staysRound, type RimSighting } from './follow-rim';
import { rimFit, type Rim } from './rim';

/** The near plate through one pull. */
export interface PlateTrack {
  shape: Shape;
  path: RimSighting[];
  /** The bar's own rise, which is timed more exactly than the body's. */
  rise: Rise;
}

// In body lengths.
/** From a 10 kg iron plate to a full-size one close to the camera. */
const RADIUS = { min: 0.09, max: 0.4 };
const SHOULDER_TO_BAR = 0.47;
const REACH = 0.17;
const CLUSTER_RADIUS = 0.25;

/** Width over height. A low camera makes a plate a little wide, and an angle makes it narrow. */
const SIDE_ON_WIDTHS = [1.05, 0.92];
const ANY_WIDTHS = [...SIDE_ON_WIDTHS, 0.78, 0.62];

/** Enough to take in the bar at rest on both sides of the pull. */
const MARGIN_SECONDS = 1;

/** The bar settles this soon after the body. Any later creep is a shrug, not the pull. */
const SETTLING_SECONDS = 0.4;

/** The near plate travels further than the shoulders. Whatever travels much less is not the plate. */
const MIN_TRAVEL_SHARE = 0.85;

/** Null where nothing round rises with the lifter. A set's first plate gives `known` for the rest. */
export async function trackPlate(
  footage: Footage,
  movement: Movement,
  carried: Point[],
  known?: Shape,
): Promise<PlateTrack | null> {
  const { bodyLength } = movement.platform;
  for (const { centre, widths } of placesToLook(movement, carried)) {
    const frame = await footage.frames.frameAt(movement.rise.secondsAt(NEAR_TOP));
    const area = areaAround(centre, bodyLength);
    const rim = known
      ? findRim(frame, area, [known])
      : findRimInColour(frame, area, plateShapes(bodyLength, widths));
    const track = rim && (await trackFrom(footage, movement.rise, { seconds: frame.seconds, rim }));
    if (track) return track;
  }
  return null;
}

/** The near plate is most of what was carried. Side-on, it is also an arm below the shoulders. */
function placesToLook({ rise, climb, top, platform }: Movement, carried: Point[]): Place[] {
  const { shoulder } = nearest([...climb, ...top], rise.secondsAt(NEAR_TOP));
  const hands = { x: shoulder.x, y: shoulder.y + SHOULDER_TO_BAR * platform.bodyLength };
  const atHands = { centre: hands, widths: SIDE_ON_WIDTHS };
  if (carried.length < PLAIN_LOAD) return [atHands];

  const bulk = densestCluster(carried, CLUSTER_RADIUS * platform.bodyLength);
  const centre = { x: mean(bulk.map(({ x }) => x)), y: mean(bulk.map(({ y }) => y)) };
  // A plate only looks narrow when it is off to one side. Over the body, that shape is two arms.
  const isAside = Math.abs(centre.x - hands.x) > CLUSTER_RADIUS * platform.bodyLength;
  return [{ centre, widths: isAside ? ANY_WIDTHS : SIDE_ON_WIDTHS }, atHands];
}

interface Place {
  centre: Point;
  widths: number[];
}

async function trackFrom(
  { frames, drift }: Footage,
  body: Rise,
  found: { seconds: number; rim: Rim },
): Promise<PlateTrack | null> {
  const [from, to] = [body.startSeconds - MARGIN_SECONDS, body.topSeconds + MARGIN_SECONDS];
  const path = await followRim(frames, found, from, to);
  const wayUp = during(path, from, body.topSeconds + SETTLING_SECONDS);
  const rises = findRises(heightsOf(wayUp, drift), MIN_TRAVEL_SHARE * body.travel);
  const own = rises.find((rise) => overlap(rise, body));
  if (!own || !staysRound(wayUp)) return null;

  // The plate is not followed down again, so the rest of the rep is timed by the body.
  const { startSeconds, topSeconds, secondsAt } = own;
  const leaveSeconds = Math.max(topSeconds, body.leaveSeconds);
  return {
    shape: found.rim,
    path,
    rise: { ...body, startSeconds, topSeconds, leaveSeconds, secondsAt },
  };
}

/** Well over what a knee, a shoe or furniture reaches. */
const UNMISTAKABLE_FIT = 0.6;

/** Whether a plate lies where the hands were, both before the lifter rises and after. */
export async function isPlateLeftBehind(
  frames: FrameStore,
  { rise, bottom, platform: { bodyLength } }: Movement,
): Promise<boolean> {
  const grip = areaAround(nearest(bottom, rise.startSeconds).wrist, bodyLength);
  const before = await frames.frameAt(rise.startSeconds);
  const rim = findRim(before, grip, plateShapes(bodyLength, SIDE_ON_WIDTHS));
  if (!rim || rimFit(before, rim) < UNMISTAKABLE_FIT) return false;
  return rimFit(await frames.frameAt(rise.topSeconds), rim) >= UNMISTAKABLE_FIT;
}

function plateShapes(bodyLength: number, widths: number[]): Shape[] {
  return shapesBetween(RADIUS.min * bodyLength, RADIUS.max * bodyLength, widths);
}

function areaAround(centre: Point, bodyLength: number): Area {
  return { centre, reachX: REACH * bodyLength, reachY: REACH * bodyLength };
}
