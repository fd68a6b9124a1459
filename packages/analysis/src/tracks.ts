import type { Fingerprint } from './fingerprint';
import type { Size } from './geometry';
import type { Facing, FineFrame, PlateFrame, PoseFrame } from './observation';
import type { Rise } from './reps/rises';

/** One rise that was followed closely. */
export interface TrackedPull {
  /** As the coarse poses time it. */
  rise: Rise;
  completed: boolean;
  plate: PlateFrame[];
  frames: FineFrame[];
}

/** All that is taken from a video's pixels. It is plain data, so it can be saved as JSON. */
export interface Tracks {
  picture: Size;
  /** The bright end of a typical frame, from video's black of 16 to its white of 235. */
  highlights: number;
  isAnyoneThere: boolean;
  facing: Facing;
  /** The lifter through the whole clip, a few times a second. */
  coarsePoses: PoseFrame[];
  pulls: TrackedPull[];
  fingerprint?: Fingerprint;
}
