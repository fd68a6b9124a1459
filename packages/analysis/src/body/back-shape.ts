import { maxBy, mean, sum } from 'es-toolkit';
import { distance, type Point } from '../geometry';
import type { Facing, Pose } from '../observation';

/** Two measures of the back's outline, in pixels. */
export interface BackShape {
  /** How far the outline stands above its own chord. An arched back is negative. */
  bulge: number;
  /**
   * How far its middle stands above the line from hip to shoulder. At an angle a flat spine lies
   * hidden between the body's two sides, and only a rounded one shows above them.
   */
  hump: number;
}

/** An even arc is half as high again at its middle as on average. */
const PEAK_OVER_MEAN = 1.5;

/** The outline runs from the hips to the shoulders. */
export function backShapeOf(outline: Point[], pose: Pose, facing: Facing): BackShape | null {
  const [low, high] = [outline.at(0), outline.at(-1)];
  if (!low || !high) return null;

  const heightAbove =
    (from: Point, to: Point) =>
    ({ x, y }: Point): number =>
      (facing * ((to.y - from.y) * (x - from.x) - (to.x - from.x) * (y - from.y))) /
      distance(from, to);
  const aboveChord = heightAbove(low, high);
  const outerHip = maxBy([pose.leftHip, pose.rightHip], aboveChord);
  const outerShoulder = maxBy([pose.leftShoulder, pose.rightShoulder], aboveChord);
  const middle = outline.slice(4, 8);
  return {
    // From the whole area under the outline, so that a belt or a fold of shirt counts for little.
    bulge: (PEAK_OVER_MEAN * sum(outline.map(aboveChord))) / (outline.length - 1),
    hump: mean(middle.map(heightAbove(outerHip, outerShoulder))),
  };
}
