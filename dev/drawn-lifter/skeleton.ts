import { clamp, mapValues } from 'es-toolkit';
import { STANCES, type Lifter } from './builds';
import { bearing, between, onMidline, radians, step, type Place } from './space';

/** Angles are degrees from upright, as seen from the side. */
export interface Posture {
  /** Positive with the knee ahead of the ankle. */
  shin: number;
  /** Positive with the hip behind the knee. */
  thigh: number;
  /** Positive with the shoulder ahead of the hip. */
  trunk: number;
  elbowBend: number;
  /** How far the back bulges beyond flat. */
  humpCm: number;
  /** How far the hands hang ahead of mid-foot. */
  reachCm: number;
}

/** The right side's joints. The left side mirrors them. */
export interface Skeleton {
  toe: Place;
  ankle: Place;
  knee: Place;
  hip: Place;
  shoulder: Place;
  elbow: Place;
  /** Where the bar lies in the hand. */
  hand: Place;
  /** The base of the neck, and the way that it points. */
  neck: Place;
  headDegrees: number;
  humpCm: number;
  girth: number;
}

type Leg = Pick<Skeleton, 'toe' | 'ankle' | 'knee' | 'hip'>;
type Arm = Pick<Skeleton, 'elbow' | 'hand'>;

const ANKLE_CM = { x: -7, y: 8 };
const FOOT_CM = 20;
const FROM_MIDLINE_CM = { hip: 10, shoulder: 18 };

/** The far end of a bone that also runs sideways, to `z`. */
function boneEnd(from: Place, degrees: number, length: number, z: number): Place {
  return step(from, degrees, Math.sqrt(length ** 2 - (z - from.z) ** 2), z);
}

function standOnLeg(posture: Posture, { build, stance }: Lifter): Leg {
  const { ankleCm, toesOutDegrees } = STANCES[stance];
  const ankle = { ...ANKLE_CM, z: ankleCm };
  const toe = {
    x: ankle.x + FOOT_CM * Math.cos(radians(toesOutDegrees)),
    y: 2.5,
    z: ankle.z + FOOT_CM * Math.sin(radians(toesOutDegrees)),
  };
  // A straight knee is halfway from the hip to the ankle. As it bends, it moves out over the foot.
  const hipZ = FROM_MIDLINE_CM.hip * build.girth;
  const bend = clamp((posture.shin + posture.thigh) / 90, 0, 1);
  const kneeZ = hipZ + ((ankle.z - hipZ) * (1 + bend)) / 2;
  const knee = boneEnd(ankle, posture.shin, build.shin, kneeZ);
  return { toe, ankle, knee, hip: boneEnd(knee, -posture.thigh, build.thigh, hipZ) };
}

function hangArm(shoulder: Place, posture: Posture, { build, stance }: Lifter): Arm {
  // Lay the bent arm out pointing up, then swing it round as one piece to where the hand belongs.
  const origin = { x: 0, y: 0, z: 0 };
  const tip = step(step(origin, 0, build.upperArm), -posture.elbowBend, build.forearm);
  const z = STANCES[stance].gripCm * build.girth;
  const aside = Math.hypot(posture.reachCm - shoulder.x, z - shoulder.z);
  const drop = Math.sqrt(tip.x ** 2 + tip.y ** 2 - aside ** 2);
  const hand = { x: posture.reachCm, y: shoulder.y - drop, z };
  const swing = bearing(shoulder, hand) - bearing(origin, tip);
  const elbowZ = between(shoulder, hand, build.upperArm / (build.upperArm + build.forearm)).z;
  return { elbow: boneEnd(shoulder, swing, build.upperArm, elbowZ), hand };
}

export function skeletonOf(posture: Posture, lifter: Lifter): Skeleton {
  const { trunk, humpCm } = posture;
  const { build } = lifter;
  const leg = standOnLeg(posture, lifter);
  // The spine keeps its length, so its ends draw together as it curves.
  const chord = build.trunk - (8 * humpCm ** 2) / (3 * build.trunk);
  const shoulder = boneEnd(leg.hip, trunk, chord, FROM_MIDLINE_CM.shoulder * build.girth);
  return {
    ...leg,
    shoulder,
    ...hangArm(shoulder, posture, lifter),
    neck: step(onMidline(shoulder), trunk, 4),
    // A lifter looks a little ahead of their trunk's line, and a rounded back drops the head.
    headDegrees: 0.8 * trunk + 4 * humpCm,
    humpCm,
    girth: build.girth,
  };
}

/** `from` at share 0, `to` at share 1. */
export function blend(from: Posture, to: Posture, share: number): Posture {
  return mapValues(from, (value, key) => value + (to[key] - value) * share);
}
