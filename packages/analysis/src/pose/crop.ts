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

/** A red, a green and a blue plane, from 0 to `white`. What lies outside the picture is black. */
export function paintCrop(frame: Frame, crop: Crop, white: number): Float32Array<ArrayBuffer> {
  const { width, height, pixels } = frame;
  const { width: columns, height: rows } = crop;
  const area = columns * rows;
  const planes = new Float32Array(3 * area);
  const first = fromCrop(crop, { x: 0.5, y: 0.5 });
  const cos = Math.cos(crop.turn) * crop.scale;
  const sin = Math.sin(crop.turn) * crop.scale;
  const direction = crop.mirrored ? -1 : 1;
  const blueStart = width * height;
  const redStart = blueStart + (blueStart >> 2);
  const gain = white / 255;

  for (let row = 0, index = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, index++) {
      const x = first.x - 0.5 + direction * column * cos - row * sin;
      const y = first.y - 0.5 + direction * column * sin + row * cos;
      if (!isInside(frame, x, y)) continue;

      // BT.709, the colours of HD video.
      const colour = ((y + 0.5) >> 1) * (width >> 1) + ((x + 0.5) >> 1);
      const light = 1.164 * (brightnessAt(frame, x, y) - 16);
      const blue = (pixels[blueStart + colour] ?? 0) - 128;
      const red = (pixels[redStart + colour] ?? 0) - 128;
      planes[index] = gain * toByteRange(light + 1.793 * red);
      planes[index + area] = gain * toByteRange(light - 0.213 * blue - 0.533 * red);
      planes[index + 2 * area] = gain * toByteRange(light + 2.112 * blue);
    }
  }
  return planes;
}

function toByteRange(value: number): number {
  if (value < 0) return 0;
  return value > 255 ? 255 : value;
}
