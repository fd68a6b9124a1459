import { access } from 'node:fs/promises';
import { modelPath, workerPath, type PoseModel } from '@chalkline/pose-models';
import { Tinypool } from 'tinypool';
import type { Frame } from '../video/picture';
import { paintCrop, type Crop } from './crop';

/** Shows a model one crop of a frame, and gives back its raw outputs. */
export type RunModel = <Output extends string>(
  model: PoseModel<Output>,
  frame: Frame,
  crop: Crop,
) => Promise<Record<Output, Float32Array>>;

/** A thread holds its next crop too, so it does not stand idle while this thread is busy. */
const CROPS_PER_THREAD = 2;

/** No model was trained on a larger input. */
const MAX_INPUT_BYTES = 3 * 256 * 256;

/**
 * Each thread runs whole crops. For models this small, that is faster than sharing one crop between
 * cores, and it leaves this thread free. Idle threads do not keep the process alive.
 */
export async function startModelThreads(
  models: PoseModel[],
  modelsDir: string,
  threads: number,
): Promise<RunModel> {
  const paths = models.map((model) => modelPath(model, modelsDir));
  await Promise.all(paths.map((path) => access(path))).catch((cause: unknown) => {
    throw new Error(`A model is missing from ${modelsDir}. Run "npm run models".`, { cause });
  });

  // The runtime reads the process's environment, which a worker thread cannot change.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = new Tinypool({
    filename: workerPath(),
    workerData: { paths },
    // Or each thread would start this process's TypeScript loader.
    execArgv: [],
    minThreads: threads,
    maxThreads: threads,
    concurrentTasksPerWorker: CROPS_PER_THREAD,
  });
  await pool.run(null, { name: 'isReady' });

  // Shared and used again, since collecting a fresh buffer for each crop takes a tenth of the time.
  const spareBuffers: SharedArrayBuffer[] = [];
  return async (model, frame, crop) => {
    const { width, height } = crop;
    const buffer = spareBuffers.pop() ?? new SharedArrayBuffer(MAX_INPUT_BYTES);
    const planes = new Uint8ClampedArray(buffer, 0, 3 * width * height);
    paintCrop(frame, crop, planes);
    const task = { path: modelPath(model, modelsDir), planes, width, height };
    const outputs = (await pool.run(task)) as Record<string, Float32Array>;
    spareBuffers.push(buffer);
    return outputs;
  };
}
