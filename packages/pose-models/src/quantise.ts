import type { Quantised } from './onnx-writer';
import { convolutionAttributes, isDepthwise, kernelOf, type Step } from './operations';
import { wordsOf } from './tfjs-graph';

/**
 * MobileNet's building block, which holds nearly all of its arithmetic. Its inner values lie between
 * 0 and 6, so they fit into bytes with no sample pictures to calibrate on. What passes from block
 * to block stays in floats.
 */
export interface Block {
  widen: Step;
  /** The last block has none. */
  filter: Step | null;
  narrow: Step;
}

const RELU6_STEP = 6 / 255;

/** AVX2 adds pairs of products in 16 bits, which larger weights overflow, except in a depthwise layer. */
const MAX_WEIGHT = { depthwise: 127, other: 64 };

/** Keeps the scale of a channel whose weights are all zero from being zero too. */
const MIN_LARGEST_WEIGHT = 1e-4;

export function blockEndingAt(narrow: Step): Block | null {
  if (!isPointwise(narrow) || activationOf(narrow) !== undefined) return null;
  const before = narrow.previous();
  const filter = isDepthwise(before.node) && activationOf(before) === 'Relu6' ? before : null;
  const widen = filter?.previous() ?? before;
  return isPointwise(widen) && activationOf(widen) === 'Relu6' ? { widen, filter, narrow } : null;
}

function isPointwise({ node, weight }: Step): boolean {
  return node.op === '_FusedConv2D' && weight(1).shape[0] === 1;
}

function activationOf({ node }: Step): string | undefined {
  return wordsOf(node, 'fused_ops').find((word) => word !== 'BiasAdd');
}

/** The byte operators want the channel last. The runtime drops the transposes between two blocks. */
export function writeInBytes({ widen, filter, narrow }: Block): string {
  const { onnx } = widen;
  const input = onnx.quantise(onnx.node('Transpose', [widen.input(0)], { perm: [0, 2, 3, 1] }));
  const widened = convolveToBytes(widen, input);
  const filtered = filter ? convolveToBytes(filter, widened) : widened;
  return onnx.node('Transpose', [convolveToFloats(narrow, filtered)], { perm: [0, 3, 1, 2] });
}

/** A byte cannot leave its range, which does the work of ReLU6. */
function convolveToBytes(step: Step, input: Quantised): Quantised {
  const { onnx } = step;
  const kernel = quantisedKernel(step);
  const [[, inputScale], [, kernelScales]] = [input, kernel];
  const biasSteps = onnx.node('Div', [step.input(2), onnx.node('Mul', [kernelScales, inputScale])]);
  const bias = onnx.cast(onnx.node('Round', [biasSteps]), 'int32');
  const [scale, zero] = [onnx.scalar(RELU6_STEP), onnx.cast(onnx.scalar(0), 'uint8')];
  const bytes = onnx.runtimeNode('QLinearConv', [...input, ...kernel, scale, zero, bias], {
    ...convolutionAttributes(step),
    channels_last: 1,
  });
  return [bytes, scale, zero];
}

/** With the channel last, a pointwise convolution is a product of matrices. */
function convolveToFloats(step: Step, [bytes, scale, zero]: Quantised): string {
  const { onnx } = step;
  const [kernel, kernelScales, kernelZero] = quantisedKernel(step);
  const matrix = onnx.node('Transpose', [onnx.node('Flatten', [kernel])]);
  const inputs = [bytes, matrix, scale, kernelScales, zero, kernelZero, step.input(2)];
  return onnx.runtimeNode('MatMulIntegerToFloat', inputs);
}

/** With a scale for each output channel. Being constant, it is worked out as the file is written. */
function quantisedKernel(step: Step): Quantised {
  const { onnx, node } = step;
  const kernel = kernelOf(step);
  const largest = onnx.node('ReduceMax', [onnx.node('Abs', [kernel])], { axes: [1, 2, 3] });
  const scales = onnx.node('Div', [
    onnx.node('Max', [largest, onnx.scalar(MIN_LARGEST_WEIGHT)]),
    onnx.scalar(isDepthwise(node) ? MAX_WEIGHT.depthwise : MAX_WEIGHT.other),
  ]);
  return [
    onnx.cast(onnx.node('Round', [onnx.node('Div', [kernel, scales])]), 'int8'),
    onnx.node('Reshape', [scales, onnx.integers([-1])]),
    onnx.cast(onnx.scalar(0), 'int8'),
  ];
}
