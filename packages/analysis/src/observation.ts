import { TRACK_JOINTS } from '@chalkline/shared';
import type { Point, Size } from './geometry';

/** In the order that MoveNet gives them. */
export const JOINT_NAMES = [
  'nose',
  'leftEye',
  'rightEye',
  'leftEar',
  'rightEar',
  ...TRACK_JOINTS,
] as const;
export type JointName = (typeof JOINT_NAMES)[number];

export interface Joint extends Point {
  /** From 0 to 1. A hidden joint still has a position: the model's guess. */
  confidence: number;
}

export type Pose = Record<JointName, Joint>;

export interface PoseFrame {
  /** On the player's clock. */
  seconds: number;
  pose: Pose;
}

/** The parts of a pull, in order. */
export type Phase = 'set-up' | 'lift-off' | 'mid-pull' | 'finish' | 'top';

export function isNearlyStanding({ phase }: { phase: Phase }): boolean {
  return phase === 'finish' || phase === 'top';
}

export interface FineFrame extends PoseFrame {
  phase: Phase;
  /** How far the room has slid across the picture. */
  cameraDrift: Point;
  /** The back's outline from hips to shoulders. Null where it was not traced. */
  back: Point[] | null;
}

export interface PlateFrame extends Point {
  seconds: number;
  /** Of its outline, which an angle narrows and tilts. */
  halfWidth: number;
  halfHeight: number;
  tilt: number;
  /** How far the room has slid across the picture. Take it off to get the bar's own path. */
  cameraDrift: Point;
}

/** The way the lifter faces along `x`: 1 is to the right of the picture. */
export type Facing = 1 | -1;

/** How surely a point of the picture lies on the lifter, from 0 to 1. */
export type BodyMask = (point: Point) => number;

export interface PullTiming {
  /** False for an attempt that left the floor and never reached standing. */
  completed: boolean;
  /** Lift-off. */
  startSeconds: number;
  /** Arrival at the top. For a missed attempt, its highest point. */
  lockoutSeconds: number;
  /** When the bar is down again, or the clip ends. */
  endSeconds: number;
}

export interface ObservedPull extends PullTiming {
  /** The bar's height on the way up, in pixels: by the plate, or else by the hands. */
  climb: { seconds: number; height: number }[];
  /** Fine poses: a handful of unevenly spaced frames from lift-off into the hold at the top. */
  frames: FineFrame[];
  /**
   * One plate in every kept frame from just before lift-off to just after lockout. Empty where
   * no plate was followed. Its size is as seen: it may not be a full-size plate.
   */
  plate: PlateFrame[];
  /** How much of the room was hidden where a plate could be: 0 for a bare bar in plain view. */
  plateCover: number;
  /** How long the way down took. Null where the clip ends at the top. */
  loweringSeconds: number | null;
}

/** All that was seen of one set, with nothing judged yet. */
export interface ObservedSet {
  picture: Size;
  facing: Facing;
  /** The kind of deadlift that the lifter logged, if it is known. */
  variant?: 'conventional' | 'sumo' | 'trap-bar' | 'romanian' | 'deficit' | 'block' | 'paused';
  /** Coarse poses: the lifter through the whole clip, a few times a second, less exactly. */
  frames: PoseFrame[];
  /** At least one, in time order. */
  pulls: ObservedPull[];
}
