import fc from 'fast-check';
import { expect, test } from 'vitest';
import { flowAt, hasTexture, pyramidOf, STILL } from './optical-flow';

const SIDE = 96;
const MIDDLE = { x: 48, y: 48 };

function aPicture(brightnessAt) {
  const pixels = new Uint8Array(SIDE * SIDE).map((_, at) =>
    brightnessAt(at % SIDE, Math.floor(at / SIDE)),
  );
  return { width: SIDE, height: SIDE, pixels };
}

/** A small bright spot on a wide one, so that there is something to follow at every size. */
function aSpot({ x, y } = STILL, exposure = 0) {
  return aPicture((column, row) => {
    const squared = (column - MIDDLE.x - x) ** 2 + (row - MIDDLE.y - y) ** 2;
    return 30 + exposure + 90 * Math.exp(-squared / 200) + 90 * Math.exp(-squared / 12);
  });
}

const flowTo = (after) => flowAt(pyramidOf(aSpot()), pyramidOf(after), MIDDLE, STILL);

test('a move of up to eight pixels is found to within half a pixel', () => {
  const pixels = fc.integer({ min: -80, max: 80 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(pixels, pixels, (x, y) => {
      expect(flowTo(aSpot({ x, y }))).toMatchObject({
        x: expect.closeTo(x, 0),
        y: expect.closeTo(y, 0),
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a change of exposure is no move', () => {
  expect(flowTo(aSpot(STILL, 25))).toMatchObject({ x: expect.closeTo(0), y: expect.closeTo(0) });
});

test('a patch that is covered up is lost', () => {
  expect(flowTo(aPicture(() => 80))).toBeNull();
});

test('a level edge can be seen to rise', () => {
  expect(
    hasTexture(
      aPicture((_, y) => (y > MIDDLE.y ? 200 : 50)),
      MIDDLE,
    ),
  ).toBe(true);
});

test('an upright edge cannot be seen to rise', () => {
  expect(
    hasTexture(
      aPicture((x) => (x > MIDDLE.x ? 200 : 50)),
      MIDDLE,
    ),
  ).toBe(false);
});
