import { createRequire } from 'node:module';
import { join } from 'node:path';

/** The part of a published TF.js graph that we keep. */
export interface PoseModel<Output extends string = string> {
  /** The name of both the published files and the ONNX file. */
  name: string;
  /** The input's value at full brightness. */
  white: number;
  /** Whether its inner blocks are written in 8-bit arithmetic. */
  isQuantised: boolean;
  inputNode: string;
  /** Our name for each output, and the node that it is taken from. */
  outputNodes: Record<Output, string>;
}

/** A red, a green and a blue plane. Any width and height that divide by 32 will do. */
export const INPUT_NAME = 'image';

/** MoveNet is cut at its four heads, because its own decoder cannot be told whom to follow. */
const MOVENET = {
  white: 255,
  isQuantised: true,
  inputNode: 'StatefulPartitionedCall/stack',
  outputNodes: {
    centres: 'StatefulPartitionedCall/center_0/conv2d_4/BiasAdd',
    heatmaps: 'StatefulPartitionedCall/kpt_heatmap_0/conv2d_5/BiasAdd',
    regressions: 'StatefulPartitionedCall/kpt_regress_0/conv2d_6/BiasAdd',
    offsets: 'StatefulPartitionedCall/kpt_offset_0/conv2d_7/BiasAdd',
  },
};
export type MoveNetOutput = keyof typeof MOVENET.outputNodes;

export const LIGHTNING = { ...MOVENET, name: 'movenet-lightning' };
export const THUNDER = { ...MOVENET, name: 'movenet-thunder' };

/** Only its body mask is kept: beside a plate, its joints are far worse than MoveNet's. */
export const BLAZEPOSE = {
  name: 'blazepose-full',
  white: 1,
  isQuantised: false,
  inputNode: 'input_1',
  outputNodes: { mask: 'StatefulPartitionedCall/model/activation_segmentation/Sigmoid' },
};

export const POSE_MODELS: PoseModel[] = [LIGHTNING, THUNDER, BLAZEPOSE];

// These two are found by package name, since a bundle moves this file.

/** Where `npm run models` writes. */
export function defaultModelsDir(): string {
  return join(createRequire(import.meta.url).resolve('@chalkline/pose-models'), '../../onnx');
}

/** The script of a thread that runs the models. */
export function workerPath(): string {
  return createRequire(import.meta.url).resolve('@chalkline/pose-models/worker');
}

export function modelPath(model: PoseModel, modelsDir: string): string {
  return join(modelsDir, `${model.name}.onnx`);
}
