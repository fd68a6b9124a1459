import { capitalize, clamp, median, medianBy, partition } from 'es-toolkit';
import { distance, toDegrees } from '../geometry';
import { isNearlyStanding, type FineFrame, type JointName, type Phase } from '../observation';
import { USUAL_CAMERA, type Camera } from './camera';
import { bodyPointsOf, PARTS, USUAL_BEND, USUAL_BUILD } from './jointed-body';
import type { Bend, BodyPoints, Build, Part } from './jointed-body';
import { leastSquares, meansOf } from './least-squares';
import { residualsOf, shakenProjection, USUAL_SHAKE, type Shake } from './residuals';
import { EDGE_CM, type SightedFrame } from './sightings';

export interface FittedFrame {
  frame: FineFrame;
  bend: Bend;
  points: BodyPoints;
  /** The joints that the picture shows. The model and the fit only guess at the rest. */
  seenJoints: JointName[];
}

export interface FittedSet {
  camera: Camera;
  build: Build;
  frames: FittedFrame[];
}

const PRIORS = {
  shared: { ...USUAL_CAMERA, ...USUAL_BUILD },
  own: { ...USUAL_BEND, ...USUAL_SHAKE },
};

const FIRST_GUESS: Record<Phase, Partial<Bend>> = {
  'set-up': { thighSlope: -50, trunkSlope: 68 },
  'lift-off': { thighSlope: -50, trunkSlope: 68 },
  'mid-pull': { thighSlope: -33, trunkSlope: 55 },
  finish: { thighSlope: -20, trunkSlope: 30 },
  top: { thighSlope: 0, trunkSlope: 0 },
};

/** About the confidence of 0.3 that is MoveNet's usual cut-off. */
const MIN_WEIGHT = 0.3;

/** A joint further than this from the fitted body's is on a plate or a bystander. */
const MAX_MISFIT_CM = 10;

/** Of 14. A lifter who shows from the hips up gives 8 or more. */
const MIN_SEEN_JOINTS = 7;
const PLAIN_VIEW_JOINTS = 10;

/**
 * Finds the one camera and body, and the bend in each frame, that best explain a set's poses.
 * A deadlift is symmetric and keeps the feet still, so one camera is enough.
 */
export function fitBody(sighted: SightedFrame[]): FittedSet {
  const fit = fitToAll(sighted);
  const [standing, bent] = partition(fit.frames, ({ frame }) => isNearlyStanding(frame));
  const usuallySeen = usualJointCount(bent);
  const standsInView = usualJointCount(standing) >= PLAIN_VIEW_JOINTS;
  // Where the plate hides most of the lifter, the few joints that seem to show are not believed.
  if (usuallySeen < MIN_SEEN_JOINTS && !standsInView) return { ...fit, frames: [] };

  // A frame in which a passer-by took the lifter's place bends the whole fit.
  const spoiled = bent
    .filter(({ seenJoints }) => seenJoints.length <= usuallySeen / 2)
    .map(({ frame }) => frame);
  const clear = sighted.filter(({ frame }) => !spoiled.includes(frame));
  return spoiled.length > 0 ? fitToAll(clear) : fit;
}

function usualJointCount(frames: FittedFrame[]): number {
  return medianBy(frames, ({ seenJoints }) => seenJoints.length);
}

function fitToAll(sightedFrames: SightedFrame[]): FittedSet {
  const { shared, frames } = leastSquares({
    priors: PRIORS,
    shared: { ...meansOf(PRIORS.shared), yaw: yawByShoulders(sightedFrames) },
    frames: sightedFrames.map((sighted) => ({
      sighted,
      own: firstGuess(sighted.frame.phase),
      residuals: (set: Camera & Build, own: Bend & Shake) => residualsOf(sighted, set, own),
    })),
  });
  const fitted = frames.map(({ sighted, own }) => ({
    frame: sighted.frame,
    bend: own,
    points: bodyPointsOf(shared, own),
    seenJoints: seenJointsOf(sighted, shared, own),
  }));
  return { camera: shared, build: shared, frames: fitted };
}

export function shows({ seenJoints }: FittedFrame, part: Part): boolean {
  return seenJoints.some((name) => name.endsWith(capitalize(part)));
}

function firstGuess(phase: Phase): Bend & Shake {
  return { ...meansOf(PRIORS.own), ...FIRST_GUESS[phase] };
}

/** Side-on, one shoulder hides the other. */
function yawByShoulders(frames: SightedFrame[]): number {
  if (frames.length === 0) return 0;
  const gap = median(frames.map(({ pairs: { shoulder } }) => shoulder.left.x - shoulder.right.x));
  return toDegrees(Math.asin(clamp(gap / USUAL_BUILD.shoulderWidth.mean, -1, 1)));
}

function seenJointsOf(sighted: SightedFrame, set: Camera & Build, own: Bend & Shake): JointName[] {
  const project = shakenProjection(sighted, set, own);
  const points = bodyPointsOf(set, own);
  const standing = bodyPointsOf(set, firstGuess('top'));

  return PARTS.flatMap((part) => {
    // When a lifter stands up out of the picture, the model confidently squeezes them back in.
    const leavesPicture = project(standing[part], 1).y > sighted.pictureTop - EDGE_CM;
    if (leavesPicture && isNearlyStanding(sighted.frame)) return [];

    const places = [project(points[part], -1), project(points[part], 1)];
    return Object.values(sighted.pairs[part])
      .filter(({ weight }) => weight >= MIN_WEIGHT)
      .filter((sighting) => places.some((place) => distance(place, sighting) <= MAX_MISFIT_CM))
      .map(({ name }) => name);
  });
}
