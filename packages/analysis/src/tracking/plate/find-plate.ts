import { maxBy, meanBy } from 'es-toolkit';
import { distance } from '../../geometry';
import { secondsAt, type Rise } from '../../reps/rises';
import { nearest } from '../../series';
import type { Candidate } from '../candidate';
import type { Footage } from '../footage';
import { edgeMapOf, widened } from './edge-map';
import { expectedMoveOf, type ExpectedMove } from './expected-move';
import { findAgain, sightingOf } from './find-again';
import { findRims, movingEdges, plateMerit, type Look } from './find-rims';
import { outerRim, type Trial } from './outer-rim';
import { MIN_FIT, type Rim } from './rim';
import { searchesFor, type Search } from './searches';

/** Shares of the rise. A rim is looked for halfway up, then followed each way as a test. */
const HALFWAY = 0.5;
const ABOVE = [0.62, 0.74, 0.86];
const BELOW = [0.38, 0.26, 0.14];

/** Frames are shrunk until the body is about this many cells long. */
const BODY_CELLS = 130;
/** In body lengths: room for the rim around its centre, and for its rise. */
const MARGIN = { x: 0.25, y: 0.35 };

/** In body lengths. A longer rise is of a plate so near that it hides the lifter's true size. */
const MAX_TRAVEL = 0.6;

/** In body lengths. The hips are round and rise too, but a plate in front of them is larger. */
const HIPS_RADIUS = 0.16;

/** Of the rise's own pace. The far plate moves less than the near one. */
const MIN_PACE = 0.4;

export interface FoundPlate {
  seconds: number;
  rim: Rim;
}

/** The roundest large thing that rises with the lifter, as it looks halfway up. */
export async function findPlate(
  footage: Footage,
  { rise, skeletons, platform }: Candidate,
  known?: Rim,
): Promise<FoundPlate | null> {
  const { shoulder, hip } = nearest(skeletons, secondsAt(rise, HALFWAY));
  const lifter = { shoulder, bodyLength: Math.max(platform.bodyLength, rise.travel / MAX_TRAVEL) };
  const isHips = (rim: Rim): boolean =>
    rim.halfHeight < HIPS_RADIUS * lifter.bodyLength && distance(rim, hip) < rim.halfHeight;
  for (const search of searchesFor(lifter, known)) {
    const found = await runSearch(footage, rise, lifter.bodyLength, search);
    if (found && !isHips(found.rim)) return found;
  }
  return null;
}

async function runSearch(
  { frames, drift }: Footage,
  rise: Rise,
  bodyLength: number,
  search: Search,
): Promise<FoundPlate | null> {
  const inView = widened(search.area, MARGIN.x * bodyLength, MARGIN.y * bodyLength);
  const cell = Math.max(1, Math.round(bodyLength / BODY_CELLS));
  const lookAt = (share: number): Promise<Look> =>
    frames.withFrameAt(secondsAt(rise, share), (frame) => ({
      seconds: frame.seconds,
      map: edgeMapOf(frame, inView, cell),
      drift: drift(frame.seconds),
    }));
  const middle = await lookAt(HALFWAY);
  const above = await Promise.all(ABOVE.map(lookAt));
  const below = await Promise.all(BELOW.map(lookAt));

  const edges = movingEdges(middle, [...above.slice(-1), ...below.slice(-1)]);
  const expectedMove = expectedMoveOf(rise, drift);
  const plates = findRims(middle.map, edges, search).flatMap((rim) => {
    const ways = [above, below].map((looks) => followThrough(looks, middle, rim, expectedMove));
    const trial = ways.flat();
    const fit = meanBy(trial, (sighting) => sighting.fit);
    const rises = ways.every((way) => paceOf(way, middle, rim, expectedMove) >= MIN_PACE);
    return rises && fit >= MIN_FIT ? [{ rim, fit, trial }] : [];
  });
  const best = maxBy(plates, ({ fit, rim }) => plateMerit(fit, rim));
  return best ? { seconds: middle.seconds, rim: outerRim(best.rim, best.trial) } : null;
}

function followThrough(looks: Look[], start: Look, rim: Rim, expectedMove: ExpectedMove): Trial {
  let last = { look: start, ...sightingOf(start.map, rim) };
  return looks.map((look) => {
    last = { look, ...findAgain(look.map, last, expectedMove(last.look.seconds, look.seconds)) };
    return last;
  });
}

/** How far a rim has moved up or down the room by a trial's end, against the rise itself. */
function paceOf(trial: Trial, start: Look, rim: Rim, expectedMove: ExpectedMove): number {
  const end = trial.at(-1);
  if (!end) return 0;
  const slide = end.look.drift.y - start.drift.y;
  return (end.rim.y - rim.y - slide) / (expectedMove(start.seconds, end.look.seconds).y - slide);
}
