import { clamp, median } from '@chalkline/shared';
import { distance, pointBetween, type Point } from '../geometry';
import { densestCluster, evenlySpaced, stepsBetween } from '../series';
import type { FrameStore } from '../video/frame-store';
import { followPatch } from './patch';
import { shrink, type Picture } from '../video/picture';

/** How far the room has slid across the picture by a moment. Always zero on a tripod. */
export type CameraDrift = (seconds: number) => Point;

const SECONDS_APART = 0.2;
const SHRINK = 4;

/** In shrunk pixels. Near things slide further than far ones, so large moves agree less closely. */
const NEARBY = { up: 2, down: 2, sideways: 2, agreeingWithin: 1.5 };
const FAR = { up: 12, down: 12, sideways: 8, agreeingWithin: 2.5 };

const GRID = evenlySpaced(0.1, 0.9, 6);

/** A lifter never fills this share of the picture with one and the same movement. */
const AGREEING_SHARE = 0.4;

/** Frames are held against one reference until it has slid this far, or a slow pan would be lost. */
const NEW_REFERENCE_PIXELS = 3;

const STILL = { x: 0, y: 0 };

/** A friend who films tilts up with the lifter, which would otherwise shorten the pull. */
export async function measureCameraDrift(frames: FrameStore): Promise<CameraDrift> {
  const drifts: Point[] = [];
  let reference: { picture: Picture; drift: Point } | undefined;
  for (const seconds of stepsBetween(0, frames.durationSeconds + SECONDS_APART, SECONDS_APART)) {
    const picture = shrink(await frames.frameAt(seconds), SHRINK);
    reference ??= { picture, drift: STILL };
    const slide = slideBetween(reference.picture, picture);
    const drift: Point = slide
      ? { x: reference.drift.x + slide.x * SHRINK, y: reference.drift.y + slide.y * SHRINK }
      : (drifts.at(-1) ?? STILL);
    drifts.push(drift);
    if (!slide || distance(slide, STILL) >= NEW_REFERENCE_PIXELS) reference = { picture, drift };
  }

  return (seconds) => {
    const position = clamp(seconds / SECONDS_APART, 0, drifts.length - 1);
    const [from = STILL, to = from] = drifts.slice(Math.floor(position), Math.ceil(position) + 1);
    return pointBetween(from, to, position % 1);
  };
}

/** Null where the pictures have too little in common to tell. */
function slideBetween(before: Picture, after: Picture): Point | null {
  // Most cameras stand still, and a short search is enough to show that.
  const nearby = commonMove(before, after, NEARBY);
  return nearby && distance(nearby, STILL) === 0 ? nearby : commonMove(before, after, FAR);
}

function commonMove(before: Picture, after: Picture, search: typeof FAR): Point | null {
  const moves = GRID.flatMap((down) =>
    GRID.map((right) => {
      const from = { x: Math.round(right * before.width), y: Math.round(down * before.height) };
      const to = followPatch(before, from, after, from, search);
      return { x: to.x - from.x, y: to.y - from.y };
    }),
  );
  const agreeing = densestCluster(moves, search.agreeingWithin);
  if (agreeing.length < AGREEING_SHARE * moves.length) return null;
  return { x: median(agreeing.map(({ x }) => x)), y: median(agreeing.map(({ y }) => y)) };
}
