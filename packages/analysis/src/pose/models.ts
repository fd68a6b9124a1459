import { availableParallelism } from 'node:os';
import { BLAZEPOSE, LIGHTNING, POSE_MODELS, THUNDER } from '@chalkline/pose-models';
import type { BodyMask, Pose } from '../observation';
import type { Frame } from '../video/picture';
import { decodeMask, maskCrop } from './body-mask';
import type { Crop } from './crop';
import { startModelThreads } from './model-threads';
import { poseOf } from './movenet';

/** Calls that are made together run side by side, so make them through `FrameStore.mapAt`. */
export interface Models {
  coarsePose(frame: Frame, crop: Crop): Promise<Pose>;
  /** More exact, at about three times the cost. */
  finePose(frame: Frame, crop: Crop): Promise<Pose>;
  bodyMask(frame: Frame, pose: Pose, mirrored: boolean): Promise<BodyMask>;
}

/** Models this small gain little from more. Further cores are better spent on further videos. */
const MAX_THREADS = 2;

export async function loadModels(modelsDir: string): Promise<Models> {
  const threads = Math.min(MAX_THREADS, availableParallelism());
  const run = await startModelThreads(POSE_MODELS, modelsDir, threads);

  return {
    coarsePose: async (frame, crop) => poseOf(await run(LIGHTNING, frame, crop), crop),
    finePose: async (frame, crop) => poseOf(await run(THUNDER, frame, crop), crop),
    async bodyMask(frame, pose, mirrored) {
      const crop = maskCrop(pose, mirrored);
      return decodeMask((await run(BLAZEPOSE, frame, crop)).mask, crop);
    },
  };
}
