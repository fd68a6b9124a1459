import { middleOf } from '../../joints';
import { pointBetween, type Point } from '../../geometry';
import type { BodyMask, Facing, Pose } from '../../observation';

/** A point at every tenth of the way from the hip to the shoulder. */
const OUTLINE_POINTS = 11;
/** In trunk lengths. No back lies further from the joints' line: that is a bystander or a plate. */
const MAX_DEPTH = 1;
/** Each is about half a pixel of the mask. */
const STEPS = 110;
const EDGE = 0.5;

/** Where a walk from inside the body first leaves it. */
function findEdge(mask: BodyMask, from: Point, to: Point): Point | null {
  let previous = mask(from);
  for (let step = 1; step <= STEPS; step++) {
    const value = mask(pointBetween(from, to, step / STEPS));
    if (previous >= EDGE && value < EDGE) {
      const overshoot = (EDGE - value) / (previous - value);
      return pointBetween(from, to, (step - overshoot) / STEPS);
    }
    previous = value;
  }
  return null;
}

/** The back's outline from hips to shoulders, or null where the mask shows no whole edge. */
export function traceBack(mask: BodyMask, pose: Pose, facing: Facing): Point[] | null {
  const hip = middleOf(pose, 'Hip');
  const shoulder = middleOf(pose, 'Shoulder');
  const behindX = facing * (shoulder.y - hip.y) * MAX_DEPTH;
  const behindY = facing * (hip.x - shoulder.x) * MAX_DEPTH;

  const outline = Array.from({ length: OUTLINE_POINTS }, (_, index) => {
    const inside = pointBetween(hip, shoulder, index / (OUTLINE_POINTS - 1));
    return findEdge(mask, inside, { x: inside.x + behindX, y: inside.y + behindY });
  });
  return outline.every((point) => point !== null) ? outline : null;
}
