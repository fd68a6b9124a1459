import type { MoveNetOutput } from '@chalkline/pose-models';
import type { Point } from '../geometry';
import { JOINT_NAMES, type Pose } from '../observation';
import { fromCrop, type Crop } from './crop';

/** Each head is a stack of grids. Where a head gives steps, the grid for y comes before x. */
type Heads = Record<MoveNetOutput, Float32Array>;

const CELL_PIXELS = 4;

/** MoveNet's own decoder divides a cell's score by its distance, in cells, plus this. */
const DISTANCE_SOFTENING = 1.8;

/** The pose of the person who is nearest to the middle of the crop. */
export function decodePose(heads: Heads, crop: Crop): Pose {
  const columns = crop.width / CELL_PIXELS;
  const area = heads.centres.length;
  const centre = bestCell(heads.centres, columns, { x: columns / 2, y: area / columns / 2 });

  const joints = JOINT_NAMES.map((name, joint) => {
    const stepFrom = (cell: number, steps: Float32Array): Point => ({
      x: (cell % columns) + (steps[(2 * joint + 1) * area + cell] ?? 0),
      y: Math.floor(cell / columns) + (steps[2 * joint * area + cell] ?? 0),
    });
    // The body's centre points roughly at the joint, the heatmap picks a cell, an offset refines it.
    const heatmap = heads.heatmaps.subarray(joint * area, (joint + 1) * area);
    const cell = bestCell(heatmap, columns, stepFrom(centre, heads.regressions));
    const { x, y } = stepFrom(cell, heads.offsets);
    const position = fromCrop(crop, { x: x * CELL_PIXELS, y: y * CELL_PIXELS });
    return [
      crop.mirrored ? otherSide(name) : name,
      { ...position, confidence: sigmoid(heatmap[cell] ?? 0) },
    ];
  });
  return Object.fromEntries(joints) as Pose;
}

function otherSide(name: string): string {
  return name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left'));
}

function bestCell(logits: Float32Array, columns: number, near: Point): number {
  let best = { cell: 0, score: 0 };
  let hopeless = -Infinity;
  for (let cell = 0; cell < logits.length; cell++) {
    const logit = logits[cell] ?? 0;
    if (logit < hopeless) continue;
    const gap = Math.sqrt(
      ((cell % columns) - near.x) ** 2 + (Math.floor(cell / columns) - near.y) ** 2,
    );
    const score = sigmoid(logit) / (gap + DISTANCE_SOFTENING);
    if (score <= best.score) continue;
    best = { cell, score };
    // A weaker cell than this cannot win even at no distance, and that is most of them.
    hopeless = Math.log(score * DISTANCE_SOFTENING);
  }
  return best.cell;
}

function sigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
