import { dropRightWhile, meanBy } from 'es-toolkit';
import { SETTLING_SECONDS } from '../../bar/time-pull';
import type { PlateFrame } from '../../observation';
import type { Candidate } from '../candidate';
import type { Footage } from '../footage';
import { edgeMapOf, widened } from './edge-map';
import { expectedMoveOf } from './expected-move';
import { areaAhead, findAgain, sightingOf, type Sighting } from './find-again';
import { findPlate, type FoundPlate } from './find-plate';
import { MIN_FIT } from './rim';

/** Enough to take in the bar at rest before the pull. */
const RUN_UP_SECONDS = 0.6;

/** Frames are shrunk until the plate's radius is about this many cells. */
const RADIUS_CELLS = 24;

type Step = Sighting & { seconds: number };

/**
 * One plate, near or far, through one rise. Empty where nothing round rises with the lifter.
 * `earlier` is its track through an earlier rep of the set.
 */
export async function trackPlate(
  footage: Footage,
  candidate: Candidate,
  earlier: PlateFrame[] = [],
): Promise<PlateFrame[]> {
  const found = await findPlate(footage, candidate, earlier[Math.floor(earlier.length / 2)]);
  if (!found) return [];

  const { frames, drift } = footage;
  const { startSeconds, topSeconds } = candidate.rise;
  const timesBefore = await frames.timesBetween(startSeconds - RUN_UP_SECONDS, found.seconds);
  const timesAfter = await frames.timesBetween(found.seconds, topSeconds + SETTLING_SECONDS);
  const before = await follow(footage, candidate, found, timesBefore.toReversed());
  const after = await follow(footage, candidate, found, timesAfter);
  const path = [...before.toReversed(), ...after.slice(1)];
  if (meanBy(path, ({ fit }) => fit) < MIN_FIT) return [];
  return path.map(({ seconds, rim }) => ({ seconds, ...rim, cameraDrift: drift(seconds) }));
}

async function follow(
  { frames, drift }: Footage,
  { rise }: Candidate,
  found: FoundPlate,
  times: number[],
): Promise<Step[]> {
  const cell = Math.max(1, Math.round(found.rim.halfHeight / RADIUS_CELLS));
  const expectedMove = expectedMoveOf(rise, drift);
  const path: Step[] = [];
  for (const seconds of times) {
    const last = path.at(-1);
    const { rim, seconds: then } = last ?? found;
    const move = expectedMove(then, seconds);
    const inView = widened(areaAhead(rim, move), rim.halfWidth + cell, rim.halfHeight + cell);
    const map = await frames.withFrameAt(seconds, (frame) => edgeMapOf(frame, inView, cell));
    path.push({ seconds, ...(last ? findAgain(map, last, move) : sightingOf(map, rim)) });
  }
  // A dropped bar falls out of reach of the search.
  return dropRightWhile(path, ({ fit }) => fit < MIN_FIT / 2);
}
