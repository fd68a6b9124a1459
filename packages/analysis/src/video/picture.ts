import { lerp, type Size } from '../geometry';

/** One byte of brightness for each pixel, row by row. */
export interface Picture extends Size {
  pixels: Uint8Array;
}

/** A picture whose brightness is followed by two half-size colour planes: YUV 4:2:0. */
export type Frame = Picture;

// These run for every pixel that is looked at, so they take plain numbers and make no objects.

export function isInside({ width, height }: Size, x: number, y: number): boolean {
  return x >= 0 && y >= 0 && x < width - 1 && y < height - 1;
}

/** Blends the four pixels around a position, which must be inside the picture. */
export function brightnessAt({ width, pixels }: Picture, x: number, y: number): number {
  const left = x | 0;
  const top = y | 0;
  const index = top * width + left;
  const above = lerp(pixels[index] ?? 0, pixels[index + 1] ?? 0, x - left);
  const below = lerp(pixels[index + width] ?? 0, pixels[index + width + 1] ?? 0, x - left);
  return lerp(above, below, y - top);
}

/** A picture `factor` times smaller, each pixel the mean of four samples of the area it covers. */
export function shrink(picture: Picture, factor: number): Picture {
  const width = Math.floor(picture.width / factor);
  const height = Math.floor(picture.height / factor);
  const pixels = new Uint8Array(width * height);
  const { pixels: source, width: sourceWidth } = picture;
  const right = factor >> 1;
  const down = right * sourceWidth;
  for (let row = 0, index = 0; row < height; row++) {
    let corner = (factor * row * sourceWidth) | 0;
    for (let column = 0; column < width; column++, index++, corner += factor) {
      const above = (source[corner] ?? 0) + (source[corner + right] ?? 0);
      const below = (source[corner + down] ?? 0) + (source[corner + down + right] ?? 0);
      pixels[index] = (above + below) >> 2;
    }
  }
  return { width, height, pixels };
}

/** How far each pixel is from grey, as a picture of the same size. */
export function colourStrength({ width, height, pixels }: Frame): Picture {
  const area = width * height;
  const strengths = new Uint8ClampedArray(area);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const blue = area + (y >> 1) * (width >> 1) + (x >> 1);
      const red = blue + (area >> 2);
      strengths[index] = Math.abs((pixels[blue] ?? 0) - 128) + Math.abs((pixels[red] ?? 0) - 128);
    }
  }
  return { width, height, pixels: new Uint8Array(strengths.buffer) };
}
