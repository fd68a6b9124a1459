import { mean } from '@chalkline/shared';
import { plateRise } from '../../bar/time-pull';
import type { Point } from '../../geometry';
import type { PlateFrame } from '../../observation';
import { secondsAt, type Rise } from '../../reps/rises';
import { densestCluster, during, nearest } from '../../series';
import type { Candidate } from '../candidate';
import type { Footage } from '../footage';
import { findRim, findRimInColour, shapesBetween, type Area, type Shape } from './find-rim';
import { followRim, staysRound, type RimSighting } from './follow-rim';
import type { Rim } from './rim';

/** The share of the rise at which the plate is first looked for. */
const NEAR_TOP = 0.9;

/** Fewer carried points than this may be only clothes and shadows. */
const PLAIN_LOAD = 10;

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

/** Later than this after the body arrives, the bar may have been dropped. */
const SETTLING_SECONDS = 0.4;

/**
 * The near plate through one rise. Empty where nothing round rises with the lifter. `known` is the
 * plate as it looked in an earlier rise of the set.
 */
export async function trackPlate(
  footage: Footage,
  candidate: Candidate,
  known?: Shape,
): Promise<PlateFrame[]> {
  const { rise, platform } = candidate;
  for (const { centre, widths } of placesToLook(candidate)) {
    const frame = await footage.frames.frameAt(secondsAt(rise, NEAR_TOP));
    const area = areaAround(centre, platform.bodyLength);
    const rim = known
      ? findRim(frame, area, [known])
      : findRimInColour(frame, area, plateShapes(platform.bodyLength, widths));
    const plate = rim ? await trackFrom(footage, rise, { seconds: frame.seconds, rim }) : [];
    if (plate.length > 0) return plate;
  }
  return [];
}

/** The near plate is most of what was carried. Side-on, it is also an arm below the shoulders. */
function placesToLook({ rise, skeletons, platform, carried }: Candidate): Place[] {
  const { shoulder } = nearest(skeletons, secondsAt(rise, NEAR_TOP));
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
  footage: Footage,
  body: Rise,
  found: { seconds: number; rim: Rim },
): Promise<PlateFrame[]> {
  const [from, to] = [body.startSeconds - MARGIN_SECONDS, body.topSeconds + MARGIN_SECONDS];
  const path = await followRim(footage.frames, found, from, to);
  const plate = plateFramesOf(footage, path);
  const own = plateRise(body, plate);
  if (!own || !staysRound(during(path, from, body.topSeconds + SETTLING_SECONDS))) return [];
  return aroundRise(plate, own);
}

/** The bar at rest on both sides of its rise, from which its speed is timed. */
const REST_SECONDS = 0.5;

export function aroundRise(plate: PlateFrame[], rise: Rise): PlateFrame[] {
  return during(plate, rise.startSeconds - REST_SECONDS, rise.topSeconds + REST_SECONDS);
}

export function plateFramesOf({ drift }: Footage, path: RimSighting[]): PlateFrame[] {
  return path.map(({ seconds, rim }) => ({
    seconds,
    ...rim,
    // An angle shortens one axis of a circle, never both.
    radius: Math.max(rim.halfWidth, rim.halfHeight),
    cameraDrift: drift(seconds),
  }));
}

function plateShapes(bodyLength: number, widths: number[]): Shape[] {
  return shapesBetween(RADIUS.min * bodyLength, RADIUS.max * bodyLength, widths);
}

function areaAround(centre: Point, bodyLength: number): Area {
  return { centre, reachX: REACH * bodyLength, reachY: REACH * bodyLength };
}
