import { capitalize, clamp, median, zipObject } from 'es-toolkit';
import { middleOf } from '../joints';
import { distance, pointBetween, type Point, type Size } from '../geometry';
import { isNearlyStanding } from '../observation';
import type { FineFrame, Joint, JointName, ObservedPull, ObservedSet } from '../observation';
import { PARTS, USUAL_BUILD, type Part } from './jointed-body';

/** A joint in the picture: in centimetres from the feet, `y` upwards, with the lifter facing right. */
export interface Sighting extends Point {
  name: JointName;
  /** From 0 for a guess to 1 for a joint in plain view. */
  weight: number;
}

export interface SightedFrame {
  frame: FineFrame;
  pairs: Record<Part, { left: Sighting; right: Sighting }>;
  nose: Sighting;
  /** How far the whole pose may be off, since the camera's drift is only roughly known. */
  shakeCm: number;
  /** The `y` of the picture's upper edge. */
  pictureTop: number;
}

/** The confidences between which a joint goes from a guess to plain. */
const CONFIDENCE = { guess: 0.15, plain: 0.65 };

/** The model puts a joint that has left the picture just inside its edge. */
export const EDGE_CM = 4;

/** The drift is the room's, and the lifter is nearer than the room. */
const SHAKE = { leastCm: 1, shareOfDrift: 0.3 };

const LEG_CM = USUAL_BUILD.shinLength.mean + USUAL_BUILD.thighLength.mean;

/** A first estimate, from the standing trunk, which shows its whole length from any side. */
export function roughCmPerPixel(frames: FineFrame[]): number {
  const trunks = frames
    .filter(isNearlyStanding)
    .map(({ pose }) => distance(middleOf(pose, 'Hip'), middleOf(pose, 'Shoulder')));
  return USUAL_BUILD.trunkLength.mean / median(trunks);
}

function weightOf(joint: Joint, { width, height }: Size, cmPerPixel: number): number {
  const fromEdge = Math.min(joint.x, joint.y, width - joint.x, height - joint.y);
  if (fromEdge * cmPerPixel < EDGE_CM) return 0;
  return clamp((joint.confidence - CONFIDENCE.guess) / (CONFIDENCE.plain - CONFIDENCE.guess), 0, 1);
}

/** A pull's fine poses, with the camera's drift, the lifter's size and their facing taken out. */
export function sightPull(
  pull: ObservedPull,
  { picture, facing }: ObservedSet,
  cmPerPixel: number,
): SightedFrame[] {
  const feet = feetOf(pull, picture, cmPerPixel);
  return pull.frames.map((frame) => {
    const { pose, cameraDrift } = frame;
    const lastDrift = pull.frames.at(-1)?.cameraDrift ?? cameraDrift;
    const fromFeet = ({ x, y }: Point): Point => ({
      x: facing * (x - cameraDrift.x - feet.x) * cmPerPixel,
      y: -(y - cameraDrift.y - feet.y) * cmPerPixel,
    });
    const sight = (name: JointName): Sighting => ({
      name,
      ...fromFeet(pose[name]),
      weight: weightOf(pose[name], picture, cmPerPixel),
    });
    const pairs = PARTS.map((part) => {
      const left = sight(`left${capitalize(part)}`);
      const right = sight(`right${capitalize(part)}`);
      return facing === 1 ? { left, right } : { left: right, right: left };
    });
    return {
      frame,
      pairs: zipObject(PARTS, pairs),
      nose: sight('nose'),
      shakeCm: SHAKE.leastCm + SHAKE.shareOfDrift * distance(cameraDrift, lastDrift) * cmPerPixel,
      pictureTop: fromFeet({ x: 0, y: 0 }).y,
    };
  });
}

/** The plate hides the feet until it has risen. Out of the picture, they lie below the hips. */
function feetOf({ frames }: ObservedPull, picture: Size, cmPerPixel: number): Point {
  const places = frames.filter(isNearlyStanding).map(({ pose, cameraDrift }) => {
    const hip = middleOf(pose, 'Hip');
    const { x, y } =
      weightOf(middleOf(pose, 'Ankle'), picture, cmPerPixel) > 0
        ? pointBetween(pose.leftAnkle, pose.rightAnkle, 0.5)
        : { x: hip.x, y: hip.y + LEG_CM / cmPerPixel };
    return { x: x - cameraDrift.x, y: y - cameraDrift.y };
  });
  return { x: median(places.map(({ x }) => x)), y: median(places.map(({ y }) => y)) };
}
