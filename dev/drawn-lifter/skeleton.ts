/** Centimetres from the floor under mid-foot: x is the way the lifter faces, y is up. */
export interface Point {
  x: number;
  y: number;
}

/** A lifter of about 178 cm. The forearm reaches to the bar in the hand. */
const LENGTH_CM = { shin: 43, thigh: 43, trunk: 50, upperArm: 33, forearm: 37 };
const ANKLE: Point = { x: -7, y: 8 };
export const PLATE_RADIUS_CM = 22.5;

/** Angles are degrees from upright. */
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

export interface Skeleton {
  ankle: Point;
  knee: Point;
  hip: Point;
  shoulder: Point;
  elbow: Point;
  hand: Point;
  humpCm: number;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The point `length` away, at `degrees` forward of straight up. */
export function step(from: Point, degrees: number, length: number): Point {
  return {
    x: from.x + length * Math.sin(radians(degrees)),
    y: from.y + length * Math.cos(radians(degrees)),
  };
}

/** Degrees forward of straight up. */
export function bearing(from: Point, to: Point): number {
  return (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;
}

function hangArm(shoulder: Point, posture: Posture): Pick<Skeleton, 'elbow' | 'hand'> {
  // Lay the bent arm out pointing up, then swing it round as one piece to where the hand belongs.
  const origin = { x: 0, y: 0 };
  const tip = step(step(origin, 0, LENGTH_CM.upperArm), -posture.elbowBend, LENGTH_CM.forearm);
  const ahead = posture.reachCm - shoulder.x;
  const drop = Math.sqrt(tip.x ** 2 + tip.y ** 2 - ahead ** 2);
  const hand = { x: posture.reachCm, y: shoulder.y - drop };
  const swing = bearing(shoulder, hand) - bearing(origin, tip);
  return { elbow: step(shoulder, swing, LENGTH_CM.upperArm), hand };
}

export function skeletonOf(posture: Posture): Skeleton {
  const knee = step(ANKLE, posture.shin, LENGTH_CM.shin);
  const hip = step(knee, -posture.thigh, LENGTH_CM.thigh);
  const shoulder = step(hip, posture.trunk, LENGTH_CM.trunk);
  const arm = hangArm(shoulder, posture);
  return { ankle: ANKLE, knee, hip, shoulder, ...arm, humpCm: posture.humpCm };
}

/** `from` at share 0, `to` at share 1. */
export function blend(from: Posture, to: Posture, share: number): Posture {
  const mix = (key: keyof Posture): number => from[key] + (to[key] - from[key]) * share;
  return {
    shin: mix('shin'),
    thigh: mix('thigh'),
    trunk: mix('trunk'),
    elbowBend: mix('elbowBend'),
    humpCm: mix('humpCm'),
    reachCm: mix('reachCm'),
  };
}
