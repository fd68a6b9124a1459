import { existsSync } from 'node:fs';
import { INPUT_NAME, modelPath, type PoseModel } from '@chalkline/pose-models';
import type { Frame } from '../video/picture';
import { paintCrop, type Crop } from './crop';

/** Shows a model one crop of a frame, and gives back its raw outputs. */
export type Network<Output extends string> = (
  frame: Frame,
  crop: Crop,
) => Promise<Record<Output, Float32Array>>;

export async function loadNetwork<Output extends string>(
  model: PoseModel<Output>,
  modelsDir: string,
  threads: number,
): Promise<Network<Output>> {
  const path = modelPath(model, modelsDir);
  if (!existsSync(path)) throw new Error(`${path} is missing. Run "npm run models".`);

  // The runtime reads this as it loads, so it is imported only now.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: threads,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });

  return async (frame, crop) => {
    const image = new Tensor(paintCrop(frame, crop, model.white), [1, 3, crop.height, crop.width]);
    const tensors = Object.entries(await session.run({ [INPUT_NAME]: image }));
    const outputs = Object.fromEntries(tensors.map(([name, tensor]) => [name, tensor.data]));
    return outputs as Record<Output, Float32Array>;
  };
}
