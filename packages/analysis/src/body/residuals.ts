import { sumBy } from 'es-toolkit';
import type { Point } from '../geometry';
import { projectionOf, type Camera, type Projection } from './camera';
import { bodyPointsOf, type Bend, type BodyPoints, type Build, type Part } from './jointed-body';
import { deviation, type Values } from './least-squares';
import type { SightedFrame, Sighting } from './sightings';

/** What is left of a hand-held camera's drift, in units of the frame's `shakeCm`. */
export const USUAL_SHAKE = { shakeX: { mean: 0, spread: 1 }, shakeY: { mean: 0, spread: 1 } };
export type Shake = Values<keyof typeof USUAL_SHAKE>;

/** The model often mistakes left for right. An arm swaps as a whole, or a lone wrist could join either one. */
const SWAPPED_TOGETHER: Part[][] = [
  ['ankle'],
  ['knee'],
  ['hip'],
  ['shoulder', 'elbow', 'wrist'],
  ['ear'],
];

/** Where the fitted body has a left and a right joint, and where the model saw them. */
interface FittedPair {
  seen: SightedFrame['pairs'][Part];
  left: Point;
  right: Point;
}

/** How far the model misplaces a joint in plain view. */
const JOINT_NOISE_CM = 2;

// One camera says little about depth, least of all once the body is straight. These settle what it
// leaves open. Joints in plain view outweigh them.
const BALANCE_AHEAD_OF_ANKLES_CM = { mean: 5, spread: 4 };
const HANDS_AHEAD_OF_ANKLES_CM = { mean: 11, spread: 10 };
const KNEE_BEND_AT_TOP = { mean: 8, spread: 12 };
const TRUNK_SLOPE_AT_TOP = { mean: 0, spread: 12 };

/** How far a body and camera are from explaining one frame, in standard deviations. */
export function residualsOf(
  sighted: SightedFrame,
  set: Camera & Build,
  own: Bend & Shake,
): number[] {
  const points = bodyPointsOf(set, own);
  const project = shakenProjection(sighted, set, own);
  const residuals = [
    deviation(balancePointOf(points), BALANCE_AHEAD_OF_ANKLES_CM),
    deviation(points.wrist.forward, HANDS_AHEAD_OF_ANKLES_CM),
  ];
  if (sighted.frame.phase === 'top') {
    residuals.push(
      deviation(own.shinSlope - own.thighSlope, KNEE_BEND_AT_TOP),
      deviation(own.trunkSlope, TRUNK_SLOPE_AT_TOP),
    );
  }

  function compare(fitted: Point, { x, y, weight }: Sighting): void {
    const across = (fitted.x - x) / JOINT_NOISE_CM;
    const up = (fitted.y - y) / JOINT_NOISE_CM;
    // The pseudo-Huber loss: a joint that is far off pulls no harder than one that is a little off.
    const softened = weight * Math.sqrt(2 / (1 + Math.sqrt(1 + across * across + up * up)));
    residuals.push(across * softened, up * softened);
  }

  for (const parts of SWAPPED_TOGETHER) {
    const pairs = parts.map((part) => ({
      seen: sighted.pairs[part],
      left: project(points[part], -1),
      right: project(points[part], 1),
    }));
    const isSwapped = sumBy(pairs, gainFromSwapping) > 0;
    for (const { seen, left, right } of pairs) {
      compare(isSwapped ? right : left, seen.left);
      compare(isSwapped ? left : right, seen.right);
    }
  }
  compare(project(points.nose, 1), sighted.nose);
  return residuals;
}

export function shakenProjection(
  { shakeCm }: SightedFrame,
  camera: Camera,
  own: Shake,
): Projection {
  return projectionOf(camera, { x: own.shakeX * shakeCm, y: own.shakeY * shakeCm });
}

function gainFromSwapping({ seen, left, right }: FittedPair): number {
  return (
    gap(left, seen.left) + gap(right, seen.right) - gap(left, seen.right) - gap(right, seen.left)
  );
}

function gap(fitted: Point, { x, y, weight }: Sighting): number {
  return weight * ((fitted.x - x) * (fitted.x - x) + (fitted.y - y) * (fitted.y - y));
}

/** The shares are roughly where the mass of a lifter and a moderate load lies. */
function balancePointOf({ knee, hip, shoulder, wrist }: BodyPoints): number {
  return 0.15 * knee.forward + 0.3 * hip.forward + 0.3 * shoulder.forward + 0.25 * wrist.forward;
}
