import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distance } from '../../geometry';
import { findRim, shapesBetween } from './find-rim';
import { rimFit } from './rim';

const SIDE = 240;
const MIDDLE = { x: 120, y: 120 };

function aPicture(brightnessAt) {
  const pixels = Uint8Array.from({ length: SIDE * SIDE }, (_, index) =>
    brightnessAt({ x: (index % SIDE) + 0.5, y: Math.floor(index / SIDE) + 0.5 }),
  );
  return { width: SIDE, height: SIDE, pixels };
}

function rimIn(picture) {
  return findRim(picture, { centre: MIDDLE, reachX: 30, reachY: 30 }, shapesBetween(20, 90, [1]));
}

test('a plate is found to within two pixels, wherever it is and whatever its size', () => {
  const place = fc.integer({ min: 95, max: 145 });
  fc.assert(
    fc.property(place, place, fc.integer({ min: 25, max: 85 }), (x, y, radius) => {
      const rim = rimIn(aPicture((point) => (distance(point, { x, y }) < radius ? 40 : 120)));

      expect(distance(rim, { x, y })).toBeLessThan(2);
      expect(Math.abs(rim.halfHeight - radius)).toBeLessThan(2);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a faint plate is preferred to its shiny hub', () => {
  const picture = aPicture((point) => {
    if (distance(point, MIDDLE) < 24) return 230;
    return distance(point, MIDDLE) < 70 ? 40 : 55;
  });

  expect(rimIn(picture).halfHeight).toBeCloseTo(70, -1);
});

test('railings do not look round', () => {
  const picture = aPicture(({ x }) => (x % 12 < 6 ? 30 : 200));

  expect(rimFit(picture, rimIn(picture))).toBeLessThan(0.4);
});
