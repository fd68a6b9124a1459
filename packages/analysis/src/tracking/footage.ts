import type { CameraDrift } from './camera';
import type { FrameStore } from '../video/frame-store';

/** A clip's frames, and how the camera moved while it took them. */
export interface Footage {
  frames: FrameStore;
  drift: CameraDrift;
}
