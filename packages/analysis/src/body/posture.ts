import { union } from 'es-toolkit';
import type { Facing, JointName, Phase } from '../observation';
import { backShapeOf } from './back-shape';
import { shows, type FittedFrame } from './fit-body';
import { PARTS, type Bend, type BodyPoints, type Part } from './jointed-body';

/** One frame in a coach's terms, as if seen exactly side-on. Angles are in degrees. */
export interface Posture extends Bend, BodyPoints {
  seconds: number;
  phase: Phase;
  seenJoints: JointName[];
  /** The parts that were seen, or that follow from what was. */
  known: Part[];
  /** Each bend is from straight. */
  kneeBend: number;
  hipBend: number;
  /** Null where the outline was not traced. */
  back: { bulgeCm: number; humpCm: number } | null;
}

/** Any one frame can be wrong. */
export const MIN_FRAMES = 2;

/** The postures of one pull. */
export function posturesOf(frames: FittedFrame[], facing: Facing, cmPerPixel: number): Posture[] {
  const areFeetSeen = frames.filter((frame) => shows(frame, 'ankle')).length >= MIN_FRAMES;

  return frames.map((fitted) => {
    const { frame, bend, points, seenJoints } = fitted;
    const { seconds, phase, pose, back } = frame;
    const shape = back && backShapeOf(back, pose, facing);
    return {
      ...bend,
      ...points,
      seconds,
      phase,
      seenJoints,
      known: knownParts(fitted, areFeetSeen),
      kneeBend: bend.shinSlope - bend.thighSlope,
      hipBend: bend.trunkSlope - bend.thighSlope,
      back: shape && { bulgeCm: shape.bulge * cmPerPixel, humpCm: shape.hump * cmPerPixel },
    };
  });
}

/**
 * The plate hides the feet, then the knees, then the hips. The feet stay where they were seen, and
 * a hidden joint between two known ones has only one place to be.
 */
function knownParts(frame: FittedFrame, areFeetSeen: boolean): Part[] {
  const seen = PARTS.filter((part) => shows(frame, part));
  const areLegsPlaced = seen.includes('knee') || (areFeetSeen && frame.frame.phase === 'top');
  const isHipPlaced = areLegsPlaced && seen.includes('shoulder');
  return union<Part>(seen, [
    ...(areFeetSeen ? (['ankle', 'knee'] as const) : []),
    ...(isHipPlaced ? (['hip'] as const) : []),
  ]);
}
