import type { Attributes, OnnxWriter } from './onnx-writer';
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
  /** The node that gives the first input. */
  previous: () => Step;
}

type Operation = (step: Step) => string;

export const OPERATIONS: Record<string, Operation> = {
  _FusedConv2D: convolution,
  DepthwiseConv2dNative: convolution,
  FusedDepthwiseConv2dNative: convolution,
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
  const { node, onnx, input } = step;
  const fused = wordsOf(node, 'fused_ops');
  const bias = fused.includes('BiasAdd') ? [input(2)] : [];
  const result = onnx.node(
    'Conv',
    [input(0), kernelOf(step), ...bias],
    convolutionAttributes(step),
  );
  if (fused.includes('Relu6')) return relu6(onnx, result);
  return fused.includes('Relu') ? onnx.node('Relu', [result]) : result;
}

export function isDepthwise(node: TfjsNode): boolean {
  return node.op.includes('Depthwise');
}

/** A convolution's weights in ONNX's order: out, in, height, width. */
export function kernelOf({ node, onnx, input }: Step): string {
  // TF.js has height, width, in, out; or, for a depthwise one, height, width, channel, 1.
  const perm = isDepthwise(node) ? [2, 3, 0, 1] : [3, 2, 0, 1];
  return onnx.node('Transpose', [input(1)], { perm });
}

export function convolutionAttributes({ node, weight }: Step): Attributes {
  const [, , channels = 1] = weight(1).shape;
  return { ...sliding(node), group: isDepthwise(node) ? channels : 1 };
}

function maxPool({ node, onnx, input }: Step): string {
  const kernel_shape = numbersOf(node, 'ksize').slice(1, 3);
  return onnx.node('MaxPool', [input(0)], { ...sliding(node), kernel_shape });
}

function sliding(node: TfjsNode): Attributes {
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
  return onnx.node(opType, [input(0), onnx.reshape(input(1), [1, -1, 1, 1])]);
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
