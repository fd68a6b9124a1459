import type { Point, Size } from '../geometry';
import { brightnessAt, isInside, type Frame } from '../video/picture';

/**
 * The part of a picture that a model is shown. Its size is that of the model's input, and it may
 * reach past the picture's edges.
 */
export interface Crop extends Size {
  centre: Point;
  /** Pixels of the picture for each pixel of the input. */
  scale: number;
  /** How far the crop is turned clockwise, in radians. */
  turn: number;
  /** Shows the model the mirror image. */
  mirrored?: boolean;
}

/** From a point of the model's input to a point of the picture. */
export function fromCrop(crop: Crop, point: Point): Point {
  const { width, height, centre, scale, turn, mirrored } = crop;
  const right = (point.x - width / 2) * (mirrored ? -scale : scale);
  const down = (point.y - height / 2) * scale;
  return {
    x: centre.x + right * Math.cos(turn) - down * Math.sin(turn),
    y: centre.y + right * Math.sin(turn) + down * Math.cos(turn),
  };
}

export function toCrop(crop: Crop, point: Point): Point {
  const { width, height, centre, scale, turn, mirrored } = crop;
  const right = (point.x - centre.x) / scale;
  const down = (point.y - centre.y) / scale;
  return {
    x: width / 2 + (right * Math.cos(turn) + down * Math.sin(turn)) * (mirrored ? -1 : 1),
    y: height / 2 - right * Math.sin(turn) + down * Math.cos(turn),
  };
}

/** Fills a red, a green and a blue plane. What lies outside the picture is black. */
export function paintCrop(frame: Frame, crop: Crop, planes: Uint8ClampedArray): void {
  planes.fill(0);
  for (let row = 0; row < crop.height; row++) {
    const first = fromCrop(crop, { x: 0.5, y: row + 0.5 });
    const second = fromCrop(crop, { x: 1.5, y: row + 0.5 });
    paintRow(frame, first, second, planes, row * crop.width, crop.width);
  }
}

function paintRow(
  frame: Frame,
  first: Point,
  second: Point,
  planes: Uint8ClampedArray,
  start: number,
  length: number,
): void {
  const { width, height, pixels } = frame;
  const area = planes.length / 3;
  const blueStart = width * height;
  const redStart = blueStart + (blueStart >> 2);
  const [stepX, stepY] = [second.x - first.x, second.y - first.y];

  let x = first.x - 0.5;
  let y = first.y - 0.5;
  for (let index = start; index < start + length; index++, x += stepX, y += stepY) {
    if (!isInside(frame, x, y)) continue;
    // BT.709, the colours of HD video.
    const colour = ((y + 0.5) >> 1) * (width >> 1) + ((x + 0.5) >> 1);
    const light = 1.164 * (brightnessAt(frame, x, y) - 16);
    const blue = (pixels[blueStart + colour] ?? 0) - 128;
    const red = (pixels[redStart + colour] ?? 0) - 128;
    planes[index] = light + 1.793 * red;
    planes[index + area] = light - 0.213 * blue - 0.533 * red;
    planes[index + 2 * area] = light + 2.112 * blue;
  }
}
