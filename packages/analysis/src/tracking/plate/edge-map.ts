import { clamp } from 'es-toolkit';
import type { Point } from '../../geometry';
import type { Frame, Picture } from '../../video/picture';

/** A part of the picture: how far it reaches to each side of its centre. */
export interface Area extends Point {
  reachX: number;
  reachY: number;
}

/** A shrunk part of a frame: its brightness, and the edge at each of its cells. */
export interface EdgeMap extends Picture {
  /** The frame's pixel at the corner of the first cell. */
  left: number;
  top: number;
  /** A cell's side, in the frame's pixels. */
  cell: number;
  /**
   * An edge's strength, from 0 to 1, times the cosine and sine of twice its normal's angle. Doubling
   * makes dark on light the same as light on dark.
   */
  cosines: Float32Array;
  sines: Float32Array;
}

/** A step of 4 in brightness, which Sobel's filter reads as 16, counts as half an edge. */
const FAINT_EDGE = 16;

/** Edges in brightness and in colour: a red plate in a dark gym has hardly any of the first. */
export function edgeMapOf(frame: Frame, area: Area, cell: number): EdgeMap {
  const left = Math.round(clamp(area.x - area.reachX, 0, frame.width));
  const top = Math.round(clamp(area.y - area.reachY, 0, frame.height));
  const width = Math.floor((clamp(area.x + area.reachX, left, frame.width) - left) / cell);
  const height = Math.floor((clamp(area.y + area.reachY, top, frame.height) - top) / cell);
  const map: EdgeMap = {
    left,
    top,
    width,
    height,
    cell,
    pixels: new Uint8Array(width * height),
    cosines: new Float32Array(width * height),
    sines: new Float32Array(width * height),
  };

  const energies = new Float32Array(width * height);
  for (const plane of shrinkInto(map, frame)) addGradients(map, plane, energies);
  normalise(map, energies);
  return map;
}

/** The index of the cell that holds a pixel of the frame, or -1. */
export function cellAt({ left, top, width, height, cell }: EdgeMap, x: number, y: number): number {
  const column = (x - left) / cell;
  const row = (y - top) / cell;
  const isInside = column >= 0 && row >= 0 && column < width && row < height;
  return isInside ? (row | 0) * width + (column | 0) : -1;
}

/** Fills in the map's brightness, and gives it with the two colour planes. */
function shrinkInto(map: EdgeMap, { width, height, pixels }: Frame): Uint8Array[] {
  const blue = new Uint8Array(map.pixels.length);
  const red = new Uint8Array(map.pixels.length);
  const area = width * height;
  const right = map.cell >> 1;
  const down = right * width;
  for (let row = 0, index = 0; row < map.height; row++) {
    const y = map.top + row * map.cell;
    for (let x = map.left; x < map.left + map.width * map.cell; x += map.cell, index++) {
      const corner = y * width + x;
      const above = (pixels[corner] ?? 0) + (pixels[corner + right] ?? 0);
      const below = (pixels[corner + down] ?? 0) + (pixels[corner + down + right] ?? 0);
      map.pixels[index] = (above + below) >> 2;
      const colour = area + (y >> 1) * (width >> 1) + (x >> 1);
      blue[index] = pixels[colour] ?? 0;
      red[index] = pixels[colour + (area >> 2)] ?? 0;
    }
  }
  return [map.pixels, blue, red];
}

/** Sobel's filter, squared. */
function addGradients(map: EdgeMap, plane: Uint8Array, energies: Float32Array): void {
  const { width, height, cosines, sines } = map;
  for (let row = 1; row < height - 1; row++) {
    // Each column's weighted sum and its rise serve three cells in turn.
    let [sumLeft, sumHere, riseLeft, riseHere] = [0, 0, 0, 0];
    for (let column = 0, next = row * width; column < width; column++, next++) {
      const above = plane[next - width] ?? 0;
      const below = plane[next + width] ?? 0;
      const sumRight = above + 2 * (plane[next] ?? 0) + below;
      const riseRight = below - above;
      if (column >= 2) {
        const x = sumRight - sumLeft;
        const y = riseLeft + 2 * riseHere + riseRight;
        const index = next - 1;
        cosines[index] = (cosines[index] ?? 0) + x * x - y * y;
        sines[index] = (sines[index] ?? 0) + 2 * x * y;
        energies[index] = (energies[index] ?? 0) + x * x + y * y;
      }
      sumLeft = sumHere;
      sumHere = sumRight;
      riseLeft = riseHere;
      riseHere = riseRight;
    }
  }
}

/** Against its strongest neighbour, an edge is one cell thick and counts the same at any contrast. */
function normalise({ width, cosines, sines }: EdgeMap, energies: Float32Array): void {
  for (let index = width; index < energies.length - width; index++) {
    const beside = Math.max(energies[index - 1] ?? 0, energies[index + 1] ?? 0);
    const aboveOrBelow = Math.max(energies[index - width] ?? 0, energies[index + width] ?? 0);
    const gain = 1 / (Math.max(energies[index] ?? 0, beside, aboveOrBelow) + FAINT_EDGE ** 2);
    cosines[index] = (cosines[index] ?? 0) * gain;
    sines[index] = (sines[index] ?? 0) * gain;
  }
}

export function widened(area: Area, byX: number, byY: number): Area {
  return { ...area, reachX: area.reachX + byX, reachY: area.reachY + byY };
}
