import type { OnnxWriter } from './onnx-writer';
import { integersIn, numbersOf, wordsOf, type TfjsNode, type Weight } from './tfjs-graph';

// TF.js orders a picture's axes batch, height, width, channel. ONNX puts the channel second.

/** One TF.js node, with what is needed to write it. */
export interface Step {
  node: TfjsNode;
  onnx: OnnxWriter;
  /** The ONNX value for one of the node's inputs. */
  input: (index: number) => string;
  /** An input that is a stored weight. */
  weight: (index: number) => Weight;
}

type Operation = (step: Step) => string;

export const OPERATIONS: Record<string, Operation> = {
  _FusedConv2D: convolution,
  DepthwiseConv2dNative: depthwiseConvolution,
  FusedDepthwiseConv2dNative: depthwiseConvolution,
  AddV2: ({ onnx, input }) => onnx.node('Add', [input(0), input(1)]),
  Sub: (step) => perChannel('Sub', step),
  Mul: (step) => perChannel('Mul', step),
  Sigmoid: ({ onnx, input }) => onnx.node('Sigmoid', [input(0)]),
  Relu6: ({ onnx, input }) => relu6(onnx, input(0)),
  MaxPool: maxPool,
  Pad: pad,
  ResizeBilinear: doubleInSize,
};

function convolution(step: Step): string {
  // From height, width, in, out to out, in, height, width.
  return convolve(step, [3, 2, 0, 1], 1);
}

function depthwiseConvolution(step: Step): string {
  // From height, width, channel, 1 to channel, 1, height, width.
  const [, , channels = 1] = step.weight(1).shape;
  return convolve(step, [2, 3, 0, 1], channels);
}

function convolve({ node, onnx, input }: Step, kernelAxes: number[], group: number): string {
  const fused = wordsOf(node, 'fused_ops');
  const kernel = onnx.node('Transpose', [input(1)], { perm: kernelAxes });
  const bias = fused.includes('BiasAdd') ? [input(2)] : [];
  const result = onnx.node('Conv', [input(0), kernel, ...bias], { ...sliding(node), group });
  if (fused.includes('Relu6')) return relu6(onnx, result);
  return fused.includes('Relu') ? onnx.node('Relu', [result]) : result;
}

function maxPool({ node, onnx, input }: Step): string {
  const kernel_shape = numbersOf(node, 'ksize').slice(1, 3);
  return onnx.node('MaxPool', [input(0)], { ...sliding(node), kernel_shape });
}

function sliding(node: TfjsNode): { strides: number[]; auto_pad: string } {
  return {
    strides: numbersOf(node, 'strides').slice(1, 3),
    auto_pad: wordsOf(node, 'padding').includes('SAME') ? 'SAME_UPPER' : 'VALID',
  };
}

function relu6(onnx: OnnxWriter, value: string): string {
  return onnx.node('Clip', [value, onnx.scalar(0), onnx.scalar(6)]);
}

/** Arithmetic with one number for each channel, or one for all. */
function perChannel(opType: string, { onnx, input }: Step): string {
  const operand = onnx.node('Reshape', [input(1), onnx.integers([1, -1, 1, 1])]);
  return onnx.node(opType, [input(0), operand]);
}

function pad({ onnx, input, weight }: Step): string {
  const [, , top = 0, bottom = 0, left = 0, right = 0] = integersIn(weight(1));
  return onnx.node('Pad', [input(0), onnx.integers([0, 0, top, left, 0, 0, bottom, right])]);
}

/** Every resize in these models doubles the picture. */
function doubleInSize({ onnx, input }: Step): string {
  const unusedRegion = '';
  return onnx.node('Resize', [input(0), unusedRegion, onnx.floats([1, 1, 2, 2])], {
    mode: 'linear',
    coordinate_transformation_mode: 'half_pixel',
  });
}
