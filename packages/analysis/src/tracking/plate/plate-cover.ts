import { mean, median, windowed } from 'es-toolkit';
import { pointBetween, type Point } from '../../geometry';
import { secondsAt } from '../../reps/rises';
import { nearestTo, stepsBetween } from '../../series';
import type { Skeleton } from '../../skeleton';
import { brightnessAt, isInside, type Picture } from '../../video/picture';
import type { Candidate } from '../candidate';
import type { Footage } from '../footage';

/** Low in the rise, so that at the top the plates have left the places where they were. */
const LOW_SHARE = 0.25;
const LOOKS = 3;

// In body lengths.
const SPACING = 0.015;
/** The smallest plate worth the name. */
const PLATE_HEIGHT = 0.2;
/** Side-on, a plate reaches this far ahead of the hands. */
const MIN_REACH = 0.2;
/** From the joints to the skin. */
const FLESH = 0.08;
/** The plates are up to this many shoulder widths from the middle of the bar. */
const REACH_SHOULDERS = 2.6;
/** A plate seen edge-on is about this many samples wide. */
const EDGE_ON_COLUMNS = 3;

/** Side-on, a plate that blends into the room still hides the feet from the pose model. */
const FEET_IN_VIEW = 0.35;

// In steps of brightness.
const UNCHANGED = 10;
/** A black plate could pass over anything darker and change nothing. */
const MIN_BRIGHTNESS = 45;

/**
 * How much of the room is hidden at the likeliest place for a plate, along the line of the hands.
 * Near 0 the room shows all along the bar. What is dark or out of the picture counts as hidden.
 */
export async function measurePlateCover(
  { frames, drift }: Footage,
  { rise, skeletons, platform }: Candidate,
): Promise<number> {
  const top = await frames.frameAt(rise.topSeconds);
  const areFeetInPicture = platform.feet.y + FLESH * platform.bodyLength < top.height;
  const covers = nearestTo(skeletons, secondsAt(rise, LOW_SHARE), LOOKS).map(async (skeleton) => {
    if (areFeetInPicture && skeleton.ankle.confidence < FEET_IN_VIEW) return 1;
    const low = await frames.frameAt(skeleton.seconds);
    const [from, to] = [drift(low.seconds), drift(top.seconds)];
    const slide = { x: to.x - from.x, y: to.y - from.y };
    const sides = columnsBeside(skeleton, platform.bodyLength).map((columns) =>
      columns.map((column) => mean(column.map((at) => (showsRoom(low, top, at, slide) ? 0 : 1)))),
    );
    const places = sides.flatMap((hidden) => windowed(hidden, EDGE_ON_COLUMNS).map(mean));
    return places.length > 0 ? Math.max(...places) : 1;
  });
  return median(await Promise.all(covers));
}

/** Upright rows of points along the bar's line, to the left of the body and to its right. */
function columnsBeside({ pose }: Skeleton, bodyLength: number): Point[][][] {
  const { leftWrist, rightWrist, leftKnee, rightKnee, leftHip, rightHip } = pose;
  const hands = pointBetween(leftWrist, rightWrist, 0.5);
  const shoulderWidth = Math.abs(pose.leftShoulder.x - pose.rightShoulder.x);
  const reach = Math.max(MIN_REACH * bodyLength, REACH_SHOULDERS * shoulderWidth);
  const bodyXs = [leftWrist, rightWrist, leftKnee, rightKnee, leftHip, rightHip].map(({ x }) => x);

  const xs = stepsBetween(hands.x - reach, hands.x + reach, SPACING * bodyLength);
  // The bar lies in the fingers, below the wrists.
  const ys = stepsBetween(-PLATE_HEIGHT / 4, (3 * PLATE_HEIGHT) / 4, SPACING).map(
    (down) => hands.y + down * bodyLength,
  );
  return [
    xs.filter((x) => x < Math.min(...bodyXs) - FLESH * bodyLength),
    xs.filter((x) => x > Math.max(...bodyXs) + FLESH * bodyLength),
  ].map((side) => side.map((x) => ys.map((y) => ({ x, y }))));
}

function showsRoom(low: Picture, top: Picture, { x, y }: Point, slide: Point): boolean {
  if (!isInside(low, x, y) || !isInside(top, x + slide.x, y + slide.y)) return false;
  const brightness = brightnessAt(low, x, y);
  const change = Math.abs(brightnessAt(top, x + slide.x, y + slide.y) - brightness);
  return brightness >= MIN_BRIGHTNESS && change <= UNCHANGED;
}
