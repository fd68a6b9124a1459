import { range, uniq } from 'es-toolkit';
import { cellsOf, GRID_SIDE, type Fingerprint } from './fingerprint';

/** Waves of up to this many half-turns, across and down, give a key 48 bits. */
const WAVES_PER_SIDE = 7;

const cosine = (halfTurns: number, position: number): number =>
  Math.cos((Math.PI * halfTurns * (position + 0.5)) / GRID_SIDE);

/** The flat first one is left out, since it tells only how bright the picture is. */
const WAVES = range(1, WAVES_PER_SIDE ** 2).map((wave) =>
  range(GRID_SIDE ** 2).map(
    (cell) =>
      cosine(wave % WAVES_PER_SIDE, cell % GRID_SIDE) *
      cosine(Math.floor(wave / WAVES_PER_SIDE), Math.floor(cell / GRID_SIDE)),
  ),
);

/**
 * Numbers by which an index finds the videos that are worth comparing: a perceptual hash (pHash) of
 * each frame of each pull. A copy shares some with its original, and so may a set from the same spot.
 */
export function lookUpKeys({ frames, pulls }: Fingerprint): number[] {
  const pulling = frames.filter(({ seconds }) =>
    pulls.some((pull) => seconds >= pull.startSeconds && seconds <= pull.topSeconds),
  );
  return uniq(pulling.map((frame) => hashOf(cellsOf(frame))));
}

/** One bit for each wave: whether the picture follows it or opposes it. */
function hashOf(cells: number[]): number {
  const follows = (wave: number[]): boolean =>
    wave.reduce((total, height, cell) => total + height * (cells[cell] ?? 0), 0) > 0;
  return WAVES.reduce((hash, wave) => 2 * hash + Number(follows(wave)), 0);
}
