import { orderBy, uniqWith } from 'es-toolkit';
import type { Point } from '../../geometry';
import { cellAt, type Area, type EdgeMap } from './edge-map';
import { nudged, rimFit, type Rim, type Shape } from './rim';
import type { Search } from './searches';

/** A piece of an edge, and its unit normal. */
export interface Edge extends Point {
  outX: number;
  outY: number;
}

/** The edges of one frame, and how far the room had slid across the picture by then. */
export interface Look {
  seconds: number;
  map: EdgeMap;
  drift: Point;
}

const MIN_STRENGTH = 0.5;

/** The edges that are in none of the other looks, which leaves out the room and its spare plates. */
export function movingEdges({ map, drift }: Look, others: Look[]): Edge[] {
  const edges: Edge[] = [];
  for (let cell = 0; cell < map.cosines.length; cell++) {
    const column = cell % map.width;
    const row = Math.floor(cell / map.width);
    // Half of the cells vote as well as all, taken as the squares of one colour on a chessboard.
    if ((column + row) % 2 === 1) continue;

    const cos = map.cosines[cell] ?? 0;
    const sin = map.sines[cell] ?? 0;
    const strength = Math.sqrt(cos * cos + sin * sin);
    if (strength < MIN_STRENGTH) continue;

    const x = map.left + (column + 0.5) * map.cell;
    const y = map.top + (row + 0.5) * map.cell;
    const staysPut = others.some(({ map: other, drift: then }) => {
      const there = Math.max(0, cellAt(other, x + then.x - drift.x, y + then.y - drift.y));
      const agreement = cos * (other.cosines[there] ?? 0) + sin * (other.sines[there] ?? 0);
      return agreement / strength >= MIN_STRENGTH;
    });
    if (staysPut) continue;
    const angle = Math.atan2(sin, cos) / 2;
    edges.push({ x, y, outX: Math.cos(angle), outY: Math.sin(angle) });
  }
  return edges;
}

/** Votes are counted in squares of this share of the radius, since an edge's angle is rough. */
const BALLOT_SIDE = 0.09;

/** A Hough transform: each edge votes for the two centres from which this shape would touch it. */
function likeliestPlace(edges: Edge[], area: Area, shape: Shape): Rim {
  const { halfWidth, halfHeight, tilt } = shape;
  const side = BALLOT_SIDE * halfHeight;
  const [left, top] = [area.x - area.reachX, area.y - area.reachY];
  const columns = Math.ceil((2 * area.reachX) / side);
  const rows = Math.ceil((2 * area.reachY) / side);
  const votes = new Uint16Array(columns * rows);
  const perSide = 1 / side;

  for (const { x, y, outX, outY } of edges) {
    const cos = halfWidth * outX + tilt * outY;
    const sin = halfHeight * outY;
    const perLength = 1 / Math.sqrt(cos * cos + sin * sin);
    const toRimX = halfWidth * cos * perLength;
    const toRimY = (halfHeight * sin + tilt * cos) * perLength;
    for (let way = -1; way <= 1; way += 2) {
      const column = (x + way * toRimX - left) * perSide;
      const row = (y + way * toRimY - top) * perSide;
      if (column < 0 || row < 0 || column >= columns || row >= rows) continue;
      const square = (row | 0) * columns + (column | 0);
      votes[square] = (votes[square] ?? 0) + 1;
    }
  }

  // A centre may lie on a border, so the winner is the corner with the most votes around it.
  let [winner, most] = [0, 0];
  for (let square = columns + 1; square < votes.length; square++) {
    const above = (votes[square - columns - 1] ?? 0) + (votes[square - columns] ?? 0);
    const around = above + (votes[square - 1] ?? 0) + (votes[square] ?? 0);
    if (around > most) [winner, most] = [square, around];
  }
  const [x, y] = [left + (winner % columns) * side, top + Math.floor(winner / columns) * side];
  return { x, y, halfWidth, halfHeight, tilt };
}

/** The best of thousands of tries fits about this well on anything. */
const CHANCE_FIT = 0.15;

/** A long rim fits by chance less often than a short one. This also puts the plate before its hub. */
export function plateMerit(fit: number, { halfWidth, halfHeight }: Shape): number {
  return (fit - CHANCE_FIT) * Math.sqrt(halfWidth + halfHeight);
}

/** In radii. Rims that differ by less are two tries at one plate. */
const SAME_RIM = 0.18;

const SHORTLIST = { rough: 40, exact: 6 };

/** The most plate-like rims that a search allows. */
export function findRims(map: EdgeMap, edges: Edge[], { area, shapes, accepts }: Search): Rim[] {
  const fitOf = (rim: Rim): number => rimFit(map, rim);
  const bestFirst = (rims: Rim[]): Rim[] => {
    const rated = rims.map((rim) => ({ rim, merit: plateMerit(fitOf(rim), rim) }));
    return orderBy(rated, ['merit'], ['desc']).map(({ rim }) => rim);
  };
  const inCells = (steps: number[]): number[] => steps.map((step) => step * map.cell);

  const rough = shapes.map((shape) =>
    nudged(likeliestPlace(edges, area, shape), inCells([1]), fitOf),
  );
  const exact = bestFirst(rough.filter(accepts))
    .slice(0, SHORTLIST.rough)
    .map((rim) => nudged(rim, inCells([1, 1, 0.5, 0.5]), fitOf));
  const isSame = (a: Rim, b: Rim): boolean =>
    Math.hypot(a.x - b.x, a.y - b.y, a.halfHeight - b.halfHeight) < SAME_RIM * a.halfHeight;
  return uniqWith(bestFirst(exact.filter(accepts)), isSame).slice(0, SHORTLIST.exact);
}
