import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distance } from '../geometry';
import { fromCrop, paintCrop, toCrop } from './crop';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({
  x: fc.integer({ min: 28, max: 36 }),
  y: fc.integer({ min: 28, max: 36 }),
});
const crops = fc.record({
  width: fc.constant(64),
  height: fc.constant(96),
  centre: points,
  scale: between(0.5, 1),
  turn: between(-Math.PI, Math.PI),
  mirrored: fc.boolean(),
});

function aBlackFrameWithADot({ x, y }) {
  const pixels = new Uint8Array(64 * 64 * 1.5).fill(16).fill(128, 64 * 64);
  pixels[y * 64 + x] = 235;
  return { width: 64, height: 64, pixels };
}

test('a point taken into a crop and out again is where it was', () => {
  fc.assert(
    fc.property(crops, points, (crop, point) => {
      expect(distance(fromCrop(crop, toCrop(crop, point)), point)).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test('a dot is painted where the crop says it is', () => {
  fc.assert(
    fc.property(crops, points, (crop, dot) => {
      const planes = new Uint8ClampedArray(3 * 64 * 96);
      paintCrop(aBlackFrameWithADot(dot), crop, planes);

      const brightest = planes.indexOf(Math.max(...planes));
      const painted = { x: (brightest % 64) + 0.5, y: Math.floor(brightest / 64) + 0.5 };
      expect(distance(painted, toCrop(crop, { x: dot.x + 0.5, y: dot.y + 0.5 }))).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});
