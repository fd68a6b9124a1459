import { medianBy } from 'es-toolkit';
import { distance, pointBetween, type Point } from '../geometry';
import { evenlySpaced } from '../series';
import { isClear, tilt, type Skeleton } from '../skeleton';
import { lowerHalf, type RisingPatch } from './motion';
import type { Movement } from './movement';

// Lengths are in body lengths, from ankle to shoulder (about 1.35 m), and a patch is about the size
// of a fist. So no feature depends on the picture's size, and none on the speed of playback.

/** What the patches show. They need no view of the body. */
interface PatchFeatures {
  /** How far the bar, or else the hands, went up. */
  travel: number;
  /** How far above the ankles it ended. */
  endHeight: number;
  risingPatchCount: number;
  /** Rising patches that began below the knee and are no part of an arm. */
  loadPatchCount: number;
  /** Rising patches that began at the ankles or lower, as only a plate does. */
  floorPatchCount: number;
}

/** What the poses show. Some are null where the body is not clearly seen at the time. */
interface BodyFeatures {
  /** How well the body is seen on the way up and at the top, from 0 to 1. */
  climbConfidence: number;
  topConfidence: number;
  /** The same for the hands alone, on the way up. */
  handConfidence: number;
  /** Shoulders below the picture's upper edge, at the top. */
  headroom: number;
  /** Hands below the shoulders on the way up. */
  handDrop: number;
  /** How near to upright the trunk comes at the top. */
  trunkDegrees: number;
  /** How far the shoulders rose, as a share of the travel. */
  shoulderShare: number;
  handRise: number | null;
  feetRise: number | null;
  /** Hands above the knees at the top. */
  topHandHeight: number | null;
  /** Forearms below the shoulders at the top. */
  forearmDrop: number | null;
}

export interface RiseFeatures extends PatchFeatures, BodyFeatures {}

const KNEE_HEIGHT = 0.3;
const FLOOR_HEIGHT = 0.1;
const ARM_CLEARANCE = 0.1;

export function featuresOf(movement: Movement): RiseFeatures {
  return { ...patchFeatures(movement), ...bodyFeatures(movement) };
}

function patchFeatures({ rise, patches, platform, top }: Movement): PatchFeatures {
  const { feet, bodyLength } = platform;
  const heightOf = ({ y }: Point): number => (feet.y - y) / bodyLength;
  const begunBelow = (height: number): RisingPatch[] =>
    patches.filter((patch) => heightOf(patch.bottom) < height);
  const arms = top.slice(0, 1).flatMap(elbowsToFingertips);
  const isOffArms = (patch: RisingPatch): boolean =>
    arms.every((point) => distance(point, patch.top) > ARM_CLEARANCE * bodyLength);
  const bar = lowerHalf(patches);

  return {
    travel: rise.travel / bodyLength,
    endHeight: medianBy(bar, (patch) => heightOf(patch.top)),
    risingPatchCount: patches.length,
    loadPatchCount: begunBelow(KNEE_HEIGHT).filter(isOffArms).length,
    floorPatchCount: begunBelow(FLOOR_HEIGHT).length,
  };
}

function elbowsToFingertips({ pose }: Skeleton): Point[] {
  return evenlySpaced(0, 1.5, 6).flatMap((share) => [
    pointBetween(pose.leftElbow, pose.leftWrist, share),
    pointBetween(pose.rightElbow, pose.rightWrist, share),
  ]);
}

function bodyFeatures({ rise, platform, bottom, climb, top, pictureTop }: Movement): BodyFeatures {
  const { bodyLength } = platform;
  const typical = (phase: Skeleton[], pixels: (skeleton: Skeleton) => number): number =>
    medianBy(phase, pixels) / bodyLength;
  const riseOf = (joint: 'shoulder' | 'wrist'): number => {
    // A touch-and-go rep is at the bottom for only one pose.
    const lowest = Math.max(...bottom.map((body) => body[joint].y));
    return typical(top, (body) => lowest - body[joint].y);
  };
  const feetLevel = (phase: Skeleton[]): number => typical(phase, ({ ankle }) => ankle.y);
  const forearmDrop = typical(
    top,
    ({ shoulder, elbow, wrist }) => (elbow.y + wrist.y) / 2 - shoulder.y,
  );
  const areEndsClear = isClear(bottom) && isClear(top);

  return {
    climbConfidence: medianBy(climb, ({ confidence }) => confidence),
    topConfidence: medianBy(top, ({ confidence }) => confidence),
    handConfidence: medianBy(climb, ({ wrist }) => wrist.confidence),
    headroom: typical(top, ({ shoulder }) => shoulder.y - pictureTop),
    handDrop: typical(climb, ({ shoulder, wrist }) => wrist.y - shoulder.y),
    trunkDegrees: Math.min(...top.map(({ shoulder, hip }) => tilt(shoulder, hip))),
    shoulderShare: (riseOf('shoulder') * bodyLength) / rise.travel,
    handRise: areEndsClear ? riseOf('wrist') : null,
    feetRise: areEndsClear ? feetLevel(bottom) - feetLevel(top) : null,
    topHandHeight: isClear(top) ? typical(top, ({ knee, wrist }) => knee.y - wrist.y) : null,
    forearmDrop: isClear(top) ? forearmDrop : null,
  };
}
