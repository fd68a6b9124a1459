import { toRadians } from '../geometry';
import type { Values } from './least-squares';

/** The joints that the body has two of. A deadlift is symmetric, so one point stands for both. */
export const PARTS = ['ankle', 'knee', 'hip', 'shoulder', 'elbow', 'wrist', 'ear'] as const;
export type Part = (typeof PARTS)[number];

/** In centimetres from midway between the ankles. */
export interface BodyPoint {
  forward: number;
  up: number;
  /** Towards the lifter's right. */
  aside: number;
}

export type BodyPoints = Record<Part | 'nose', BodyPoint>;

/**
 * In centimetres, between the points that MoveNet marks. A video does not say how tall its lifter
 * is, so every body is scaled to about 178 cm, which also makes one limit fair to every height.
 */
export const USUAL_BUILD = {
  shinLength: { mean: 41, spread: 2 },
  thighLength: { mean: 42, spread: 2 },
  trunkLength: { mean: 50, spread: 2 },
  upperArmLength: { mean: 31, spread: 2.5 },
  forearmLength: { mean: 27, spread: 2.5 },
  stanceWidth: { mean: 30, spread: 25 },
  hipWidth: { mean: 22, spread: 2.5 },
  shoulderWidth: { mean: 36, spread: 3 },
  gripWidth: { mean: 52, spread: 10 },
  /** How far each knee moves out for each degree that it bends. */
  kneeFlare: { mean: 0.05, spread: 0.08 },
};
export type Build = Values<keyof typeof USUAL_BUILD>;

const HEAD_CM = { neck: 19, betweenEars: 15, earsToNose: 11 };

/** Angles are in degrees. A slope is positive where the upper end is ahead of the lower. */
export const USUAL_BEND = {
  shinSlope: { mean: 8, spread: 12 },
  thighSlope: { mean: -25, spread: 40 },
  trunkSlope: { mean: 35, spread: 50 },
  /** Ahead of hanging straight down. */
  armSwing: { mean: 0, spread: 15 },
  elbowBend: { mean: 5, spread: 25 },
  /** The neck, forward of the trunk's line. */
  headDrop: { mean: 0, spread: 30 },
  /** The line from the ears to the nose, below level. */
  faceSlope: { mean: 30, spread: 50 },
  /** The model marks the body's surface, which slides over the bones as they bend. */
  thighStretchCm: { mean: 0, spread: 3 },
  trunkStretchCm: { mean: 0, spread: 4 },
  neckStretchCm: { mean: 0, spread: 4 },
};
export type Bend = Values<keyof typeof USUAL_BEND>;

/** Where the joints of the right side are, built up from the ankle. */
export function bodyPointsOf(build: Build, bend: Bend): BodyPoints {
  const { stanceWidth, hipWidth, shoulderWidth, gripWidth } = build;
  const { shinSlope, thighSlope, trunkSlope } = bend;
  const kneeAside = (stanceWidth + hipWidth) / 4 + build.kneeFlare * (shinSlope - thighSlope);
  const thighLength = build.thighLength + bend.thighStretchCm;
  const trunkLength = build.trunkLength + bend.trunkStretchCm;
  const neckLength = HEAD_CM.neck + bend.neckStretchCm;
  const armSlope = 180 - bend.armSwing;

  const ankle = { forward: 0, up: 0, aside: stanceWidth / 2 };
  const knee = endOfLegBone(ankle, build.shinLength, shinSlope, kneeAside);
  const hip = endOfLegBone(knee, thighLength, thighSlope, hipWidth / 2);
  const shoulder = endOf(hip, trunkLength, trunkSlope, shoulderWidth / 2);
  const elbow = endOf(shoulder, build.upperArmLength, armSlope, (shoulderWidth + gripWidth) / 4);
  const wrist = endOf(elbow, build.forearmLength, armSlope - bend.elbowBend, gripWidth / 2);
  const ear = endOf(shoulder, neckLength, trunkSlope + bend.headDrop, HEAD_CM.betweenEars / 2);
  const nose = endOf(ear, HEAD_CM.earsToNose, 90 + bend.faceSlope, 0);
  return { ankle, knee, hip, shoulder, elbow, wrist, ear, nose };
}

/** `length` and `slope` are as seen from the side. */
function endOf(start: BodyPoint, length: number, slope: number, aside: number): BodyPoint {
  return {
    forward: start.forward + length * Math.sin(toRadians(slope)),
    up: start.up + length * Math.cos(toRadians(slope)),
    aside,
  };
}

/** In a wide stance, part of a leg bone's length runs sideways. */
function endOfLegBone(start: BodyPoint, length: number, slope: number, aside: number): BodyPoint {
  const fromTheSide = Math.sqrt(Math.max(0, length ** 2 - (aside - start.aside) ** 2));
  return endOf(start, fromTheSide, slope, aside);
}
