import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Conversion } from './conversion';
import { writeMoveNetDecoder } from './movenet-decoder';

/** The part of a published TF.js graph that we keep. */
export interface PoseModel<Output extends string = string> {
  /** The name of both the published files and the ONNX file. */
  name: string;
  /** The published input's value at full brightness. */
  white: number;
  /** Whether its inner blocks are written in 8-bit arithmetic. */
  isQuantised: boolean;
  inputNode: string;
  /** Gives the value of each output, by our name for it. */
  writeOutputs: (conversion: Conversion) => Record<Output, string>;
}

/** A red, a green and a blue plane of bytes. Any width and height that divide by 32 will do. */
export const INPUT_NAME = 'image';

const MOVENET = {
  white: 255,
  isQuantised: true,
  inputNode: 'StatefulPartitionedCall/stack',
  writeOutputs: writeMoveNetDecoder,
};
export type MoveNetOutput = keyof ReturnType<typeof writeMoveNetDecoder>;

export const LIGHTNING = { ...MOVENET, name: 'movenet-lightning' };
export const THUNDER = { ...MOVENET, name: 'movenet-thunder' };

/** Only its body mask is kept, from 0 to 255: beside a plate, its joints are far worse than MoveNet's. */
export const BLAZEPOSE: PoseModel<'mask'> = {
  name: 'blazepose-full',
  white: 1,
  isQuantised: false,
  inputNode: 'input_1',
  writeOutputs: ({ onnx, valueOf }) => {
    const shares = valueOf('StatefulPartitionedCall/model/activation_segmentation/Sigmoid');
    return { mask: onnx.node('Mul', [shares, onnx.scalar(255)]) };
  },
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
