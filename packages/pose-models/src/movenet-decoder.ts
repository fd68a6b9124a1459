import type { Conversion } from './conversion';

// MoveNet's published decoder fits one size of input, and works out every head for every cell of its
// grid. This one takes any size, and works out the steps only for the cells that it picks.

const NODES = {
  centres: 'StatefulPartitionedCall/Sigmoid_1',
  heatmaps: 'StatefulPartitionedCall/Sigmoid',
};

/** A head that gives a step for each joint. After `features`, no cell depends on another. */
interface StepHead {
  features: string;
  steps: string;
}

const CENTRE_TO_JOINT: StepHead = {
  features: 'StatefulPartitionedCall/kpt_regress_0/separable_conv2d_5/separable_conv2d/depthwise',
  steps: 'StatefulPartitionedCall/kpt_regress_0/conv2d_6/BiasAdd',
};

const CELL_TO_JOINT: StepHead = {
  features: 'StatefulPartitionedCall/kpt_offset_0/separable_conv2d_6/separable_conv2d/depthwise',
  steps: 'StatefulPartitionedCall/kpt_offset_0/conv2d_7/BiasAdd',
};

const JOINTS = 17;
const CELL_PIXELS = 4;

/** A cell's score is divided by its distance, in cells, plus this. */
const DISTANCE_SOFTENING = 1.8;

/** The joints of whoever is nearest to the middle: `y` then `x` in pixels, and how sure each is. */
export function writeMoveNetDecoder({
  onnx,
  valueOf,
  replace,
}: Conversion): Record<'positions' | 'confidences', string> {
  const rowsOf = (node: string): string => onnx.node('Flatten', [valueOf(node)], { axis: 2 });
  const gridSize = onnx.node('Shape', [onnx.node('Squeeze', [valueOf(NODES.centres)])]);
  const wholeGrid = onnx.node('Expand', [onnx.scalar(1), gridSize]);
  /** A row with each cell's `y`, and a row with its `x`. */
  const places = onnx.cast(onnx.node('NonZero', [wholeGrid]), 'float32');

  /** Turns a column for each cell of the grid into a row for each of the given cells. */
  function pick(columns: string, cells: string): string {
    return onnx.node('Transpose', [onnx.node('Gather', [columns, cells], { axis: 1 })]);
  }

  /** For each row of scores, the best cell near that row's place. */
  function bestCells(scores: string, near: string): string {
    const gaps = onnx.node('Sub', [places, onnx.reshape(near, [-1, 2, 1])]);
    const squares = onnx.node('Mul', [gaps, gaps]);
    const sums = onnx.node('ReduceSum', [squares, onnx.integers([1])], { keepdims: 0 });
    const softened = onnx.node('Add', [onnx.node('Sqrt', [sums]), onnx.scalar(DISTANCE_SOFTENING)]);
    return onnx.node('ArgMax', [onnx.node('Div', [scores, softened])], { axis: 1, keepdims: 0 });
  }

  /** Where each of the cells puts each joint, a row for each. */
  function stepFrom(cells: string, { features, steps }: StepHead): string {
    replace(features, onnx.reshape(pick(rowsOf(features), cells), [0, 0, 1, 1]));
    const starts = onnx.reshape(pick(places, cells), [-1, 1, 2]);
    const ends = onnx.node('Add', [starts, onnx.reshape(valueOf(steps), [-1, JOINTS, 2])]);
    return onnx.reshape(ends, [-1, 2]);
  }

  // The body's centre points roughly at each joint, its heatmap picks a cell, and that cell refines it.
  const middle = onnx.node('Div', [onnx.cast(gridSize, 'float32'), onnx.scalar(2)]);
  const centre = bestCells(rowsOf(NODES.centres), middle);
  const heatmaps = rowsOf(NODES.heatmaps);
  const cells = bestCells(heatmaps, stepFrom(centre, CENTRE_TO_JOINT));
  // Every cell answers for every joint, and each joint takes the answer of its own cell.
  const ownRows = onnx.integers(
    Array.from({ length: JOINTS }, (_, joint) => joint * JOINTS + joint),
  );
  const refined = onnx.node('Gather', [stepFrom(cells, CELL_TO_JOINT), ownRows]);
  return {
    positions: onnx.node('Mul', [refined, onnx.scalar(CELL_PIXELS)]),
    confidences: onnx.node('GatherElements', [heatmaps, onnx.reshape(cells, [-1, 1])], { axis: 1 }),
  };
}
