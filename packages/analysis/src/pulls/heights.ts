import { ARM_LENGTH, isUpright, type Figure } from '../lifter/figure';
import { withoutSpikes } from '../series';
import type { CameraDrift } from '../video/camera';
import type { Height } from './rises';

const ERECT_DEGREES = 15;
const BENT_DEGREES = 40;

/** This many erect looks in a row, and the lifter has finished standing up. */
const SETTLED_LOOKS = 4;

/**
 * How far the pull has got at each moment. Shoulders are seen best, but they also move while the
 * bar lies still. Hands follow the bar, but they also wave, so they count only while they hang.
 */
export function pullHeights(figures: Figure[], drift: CameraDrift, bodyLength: number): Height[] {
  const heights = smoothHeights(figures, drift, ({ shoulder, wrist }) => {
    const shoulderByHands = Math.max(shoulder.y, wrist.y - ARM_LENGTH * bodyLength);
    return (shoulder.y + shoulderByHands) / 2;
  });
  return levelledOnceErect(heights, figures);
}

export function handHeights(figures: Figure[], drift: CameraDrift): Height[] {
  return smoothHeights(figures, drift, ({ wrist }) => wrist.y);
}

function smoothHeights(
  figures: Figure[],
  drift: CameraDrift,
  yOf: (figure: Figure) => number,
): Height[] {
  const smooth = withoutSpikes(figures.map((figure) => drift(figure.seconds).y - yOf(figure)));
  return figures.map(({ seconds }, index) => ({ seconds, height: smooth[index] ?? NaN }));
}

/** Someone who stands erect can rise no further: that is only a walk towards the camera. */
function levelledOnceErect(heights: Height[], figures: Figure[]): Height[] {
  let ceiling = Infinity;
  return heights.map(({ seconds, height }, index) => {
    const recent = figures.slice(Math.max(0, index + 1 - SETTLED_LOOKS), index + 1);
    const isErect = recent.every((figure) => isUpright(figure, ERECT_DEGREES));
    const hasBent = recent.slice(-2).every((figure) => !isUpright(figure, BENT_DEGREES));
    if (isErect && ceiling === Infinity) ceiling = height;
    if (hasBent) ceiling = Infinity;
    return { seconds, height: Math.min(height, ceiling) };
  });
}
