import { availableParallelism } from 'node:os';
import { BLAZEPOSE, LIGHTNING, THUNDER } from '@chalkline/pose-models';
import type { BodyMask, Pose } from '../observation';
import type { Frame } from '../video/picture';
import { decodeMask, maskCrop } from './body-mask';
import type { Crop } from './crop';
import { decodePose } from './movenet';
import { loadNetwork } from './network';

export interface Models {
  quickPose(frame: Frame, crop: Crop): Promise<Pose>;
  /** More exact, at about four times the cost. */
  closePose(frame: Frame, crop: Crop): Promise<Pose>;
  bodyMask(frame: Frame, pose: Pose, mirrored: boolean): Promise<BodyMask>;
}

/** Models this small gain little from more. Further cores are better spent on further videos. */
const MAX_THREADS = 2;

export async function loadModels(modelsDir: string): Promise<Models> {
  const threads = Math.min(MAX_THREADS, availableParallelism());
  // Lightning runs while ffmpeg has the other core.
  const lightning = await loadNetwork(LIGHTNING, modelsDir, 1);
  const thunder = await loadNetwork(THUNDER, modelsDir, threads);
  const blazePose = await loadNetwork(BLAZEPOSE, modelsDir, threads);

  return {
    quickPose: async (frame, crop) => decodePose(await lightning(frame, crop), crop),
    closePose: async (frame, crop) => decodePose(await thunder(frame, crop), crop),
    async bodyMask(frame, pose, mirrored) {
      const crop = maskCrop(pose, mirrored);
      return decodeMask((await blazePose(frame, crop)).mask, crop);
    },
  };
}
