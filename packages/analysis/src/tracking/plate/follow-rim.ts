import { mean } from '@chalkline/shared';
import type { Point } from '../../geometry';
import type { Height } from '../../reps/rises';
import type { CameraDrift } from '../camera';
import type { FrameStore } from '../../video/frame-store';
import { isInside, type Picture } from '../../video/picture';
import { bestPlace } from './find-rim';
import { rimFit, snapRim, type Rim } from './rim';

export interface RimSighting {
  seconds: number;
  rim: Rim;
  fit: number;
}

/** In radii. Gravity moves a dropped bar 0.2 radii from where its last speed would put it. */
const REACH = { x: 0.18, y: 0.42 };
const STEP = 0.06;

/** A change in the face's brightness of this much costs as much as losing the whole rim. */
const FACE_CHANGE = 12;

/** Points spread evenly over the plate's face, as the seeds of a sunflower are. */
const FACE_POINTS = Array.from({ length: 64 }, (_, index) => {
  const [radius, angle] = [0.9 * Math.sqrt(index / 64), index * Math.PI * (3 - Math.sqrt(5))];
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
});

/** Follows a rim that was found at one moment back and forth over a stretch of the clip. */
export async function followRim(
  frames: FrameStore,
  found: { seconds: number; rim: Rim },
  fromSeconds: number,
  toSeconds: number,
): Promise<RimSighting[]> {
  const earlier = (await frames.timesBetween(fromSeconds, found.seconds)).reverse();
  const later = await frames.timesBetween(found.seconds, toSeconds);
  const before = await followThrough(frames, found.rim, earlier);
  const after = await followThrough(frames, found.rim, later);
  return [...before.reverse(), ...after.slice(1)];
}

/** Clutter that happens to look round in one frame averages under this. */
const ROUND_FIT = 0.42;

export function staysRound(path: RimSighting[]): boolean {
  return mean(path.map(({ fit }) => fit)) >= ROUND_FIT;
}

export function heightsOf(path: RimSighting[], drift: CameraDrift): Height[] {
  return path.map(({ seconds, rim }) => ({ seconds, height: drift(seconds).y - rim.y }));
}

/** The face keeps the search off other round things, and the rim keeps it from drifting. */
async function followThrough(
  frames: FrameStore,
  first: Rim,
  times: number[],
): Promise<RimSighting[]> {
  const path: RimSighting[] = [];
  let face: number[] | null = null;
  for (const seconds of times) {
    const frame = await frames.frameAt(seconds);
    const rim: Rim = face ? snapRim(frame, searchAhead(frame, path, first, face), first) : first;
    face = FACE_POINTS.map((point) => faceAt(frame, rim, point));
    path.push({ seconds, rim, fit: rimFit(frame, rim) });
  }
  return path;
}

function searchAhead(picture: Picture, path: RimSighting[], first: Rim, face: number[]): Rim {
  const last = path.at(-1)?.rim ?? first;
  const beforeLast = path.at(-2)?.rim ?? last;
  const moved = last.y - beforeLast.y;
  // The area also covers standing still, since the floor stops a bar at once.
  const area = {
    centre: { x: last.x, y: last.y + moved / 2 },
    reachX: REACH.x * last.halfHeight,
    reachY: REACH.y * last.halfHeight + Math.abs(moved) / 2,
  };
  const meritOf = (rim: Rim): number =>
    rimFit(picture, rim) - faceChange(picture, rim, face) / FACE_CHANGE;
  return bestPlace(area, last, STEP * last.halfHeight, meritOf);
}

function faceChange(picture: Picture, rim: Rim, face: number[]): number {
  let total = 0;
  FACE_POINTS.forEach((point, index) => {
    total += Math.abs(faceAt(picture, rim, point) - (face[index] ?? 0));
  });
  return total / face.length;
}

function faceAt(picture: Picture, rim: Rim, point: Point): number {
  const x = (rim.x + point.x * rim.halfWidth) | 0;
  const y = (rim.y + point.y * rim.halfHeight) | 0;
  return isInside(picture, x, y) ? (picture.pixels[y * picture.width + x] ?? 0) : 0;
}
