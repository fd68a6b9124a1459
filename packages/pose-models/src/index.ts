import { createRequire } from 'node:module';
import { join } from 'node:path';

/** The part of a published TF.js graph that we keep. */
export interface PoseModel<Output extends string = string> {
  /** The name of both the published files and the ONNX file. */
  name: string;
  /** The input is a square of this many pixels a side: a red, a green and a blue plane. */
  inputSize: number;
  /** The input's value at full brightness. */
  white: number;
  inputNode: string;
  /** Our name for each output, and the node that it is taken from. */
  outputNodes: Record<Output, string>;
}

export const INPUT_NAME = 'image';

/** MoveNet is cut at its four heads, because its own decoder cannot be told whom to follow. */
const MOVENET = {
  white: 255,
  inputNode: 'StatefulPartitionedCall/stack',
  outputNodes: {
    centres: 'StatefulPartitionedCall/center_0/conv2d_4/BiasAdd',
    heatmaps: 'StatefulPartitionedCall/kpt_heatmap_0/conv2d_5/BiasAdd',
    regressions: 'StatefulPartitionedCall/kpt_regress_0/conv2d_6/BiasAdd',
    offsets: 'StatefulPartitionedCall/kpt_offset_0/conv2d_7/BiasAdd',
  },
};
export type MoveNetOutput = keyof typeof MOVENET.outputNodes;

export const LIGHTNING = { ...MOVENET, name: 'movenet-lightning', inputSize: 192 };
export const THUNDER = { ...MOVENET, name: 'movenet-thunder', inputSize: 256 };
export const BLAZEPOSE = {
  name: 'blazepose-full',
  inputSize: 256,
  white: 1,
  inputNode: 'input_1',
  outputNodes: {
    mask: 'StatefulPartitionedCall/model/activation_segmentation/Sigmoid',
    landmarks: 'StatefulPartitionedCall/model/convld_3d/BiasAdd',
    presence: 'StatefulPartitionedCall/model/activation_poseflag/Sigmoid',
  },
};
export type BlazePoseOutput = keyof typeof BLAZEPOSE.outputNodes;

export const POSE_MODELS: PoseModel[] = [LIGHTNING, THUNDER, BLAZEPOSE];

/** Where `npm run models` writes. Found by package name, since a bundle moves this file. */
export function defaultModelsDir(): string {
  return join(createRequire(import.meta.url).resolve('@chalkline/pose-models'), '../../onnx');
}

export function modelPath(model: PoseModel, modelsDir: string): string {
  return join(modelsDir, `${model.name}.onnx`);
}
