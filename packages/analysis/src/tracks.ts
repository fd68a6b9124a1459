import type { Fingerprint } from './fingerprint';
import type { Point, Size } from './geometry';
import type { FineFrame, PlateFrame, PoseFrame } from './observation';

/** Where one patch of the picture was in consecutive frames, with the camera's drift taken off. */
export interface Trail {
  firstFrame: number;
  xs: number[];
  ys: number[];
}

/** What moved around the lifter, frame by frame. */
export interface Motion {
  /** Each frame's moment, in seconds. */
  times: number[];
  /** How far the room has slid across the picture by each frame. Always zero on a tripod. */
  cameraDrift: Point[];
  trails: Trail[];
}

/** The pass over the whole clip, from which the reps are found. Empty where no one was seen. */
export interface SparseTracks {
  picture: Size;
  /** The lifter, a few times a second. */
  coarsePoses: PoseFrame[];
  motion: Motion;
}

/** The close pass over one rep or missed attempt. */
export interface PullTracks {
  startSeconds: number;
  topSeconds: number;
  plate: PlateFrame[];
  plateCover: number;
  frames: FineFrame[];
}

export type TurnDegrees = 90 | 180 | 270;

/** All that is taken from a video's pixels. It is plain data, so it can be saved as JSON. */
export interface Tracks extends SparseTracks {
  /** The clockwise turn that was given to the video, where its own flag left it on its side. */
  uprightTurnDegrees?: TurnDegrees;
  /** The bright end of a typical frame, from video's black of 16 to its white of 235. */
  highlights: number;
  isAnyoneThere: boolean;
  pulls: PullTracks[];
  fingerprint?: Fingerprint;
}
