import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { during, nearest } from '../../series';
import { edgeMapOf } from './edge-map';
import { outerRim } from './outer-rim';
import { trackPlate } from './track-plate';

const SIZE = { width: 320, height: 300 };
const TRAVEL = 70;
const climb = range(16).map((frame) => ({
  seconds: frame / 15,
  height: (TRAVEL * (1 - Math.cos((Math.PI * frame) / 15))) / 2,
}));

const PLATE = {
  x: 160,
  y: 240,
  halfWidth: 32,
  halfHeight: 32,
  brightness: 40,
  redness: 128,
  rises: true,
};

/** Ovals on a grey wall, the later on top of the earlier. */
function frameOf(ovals, { seconds, height }) {
  const area = SIZE.width * SIZE.height;
  const pixels = new Uint8Array(1.5 * area).fill(128);
  for (const { x, y, halfWidth, halfHeight, brightness, redness, rises } of ovals) {
    const middle = rises ? y - height : y;
    for (const row of range(SIZE.height)) {
      for (const column of range(x - halfWidth, x + halfWidth)) {
        if (Math.hypot((column + 0.5 - x) / halfWidth, (row + 0.5 - middle) / halfHeight) > 1)
          continue;
        pixels[row * SIZE.width + column] = brightness;
        pixels[1.25 * area + (row >> 1) * (SIZE.width >> 1) + (column >> 1)] = redness;
      }
    }
  }
  return { ...SIZE, seconds, pixels };
}

/** Where the plate is found to be at the top, among these ovals. */
async function plateAmong(...changes) {
  const ovals = changes.map((change) => ({ ...PLATE, ...change }));
  const pictures = climb.map((moment) => frameOf(ovals, moment));
  const frames = {
    withFrameAt: async (seconds, work) => work(nearest(pictures, seconds)),
    timesBetween: async (from, to) => during(pictures, from, to).map(({ seconds }) => seconds),
  };
  const candidate = {
    rise: { startSeconds: 0, topSeconds: 1, travel: TRAVEL, climb },
    platform: { bodyLength: 160 },
    skeletons: [{ seconds: 0.5, shoulder: { x: 160, y: 110 } }],
  };
  return (await trackPlate({ frames, drift: () => ({ x: 0, y: 0 }) }, candidate)).at(-1);
}

const near = (pixels) => expect.closeTo(pixels, -0.5);

test('a plate is followed to the top', async () => {
  expect(await plateAmong({})).toMatchObject({ x: near(160), y: near(170), halfHeight: near(32) });
});

test('a plate at an angle is found, off to one side', async () => {
  expect(await plateAmong({ x: 60, halfWidth: 18 })).toMatchObject({
    x: near(60),
    halfHeight: near(32),
  });
});

test('a plate that differs from the wall only in colour is found', async () => {
  expect(await plateAmong({ brightness: 128, redness: 190 })).toMatchObject({ y: near(170) });
});

test('a faint plate is not taken for the plain ring on it', async () => {
  const ring = { halfWidth: 26, halfHeight: 26, brightness: 230 };

  expect(await plateAmong({ brightness: 118 }, ring)).toMatchObject({ halfHeight: near(32) });
});

test('an outline that runs along the rim below and the lip above is moved out to the rim', () => {
  const ring = { ...PLATE, y: 243, halfHeight: 29, tilt: 0, brightness: 0 };
  const frame = frameOf([PLATE, ring], climb[0]);
  const map = edgeMapOf(frame, { ...PLATE, reachX: 50, reachY: 50 }, 1);

  const rim = outerRim(ring, [{ look: { map }, rim: ring, fit: 1 }]);

  expect(rim.halfHeight).toEqual(near(32));
});

test('an edge-on plate is as tall as its flat top and bottom are apart', async () => {
  const slices = range(55, 66).map((x) => ({ x, halfWidth: 7 }));

  const { halfHeight } = await plateAmong(...slices);

  expect(halfHeight).toBeCloseTo(32, -0.3);
});

/** The rim that is chosen around a ring of radius 32, where only the top of a larger circle shows. */
function rimUnderArc(radius, ringFit) {
  const ring = { ...PLATE, y: 150, tilt: 0 };
  const circle = { ...ring, halfWidth: radius, halfHeight: radius, brightness: 200 };
  const wall = {
    ...ring,
    y: 150 + radius / 2,
    halfWidth: 150,
    halfHeight: radius,
    brightness: 128,
  };
  const frame = frameOf([circle, wall, ring], climb[0]);
  const map = edgeMapOf(frame, { ...ring, reachX: 100, reachY: 100 }, 1);
  return outerRim(ring, [{ look: { map }, rim: ring, fit: ringFit }]);
}

test('an arc of clutter just around a faint plate is not taken for its rim', () => {
  expect(rimUnderArc(40, 0.37).halfHeight).toEqual(near(32));
});

test('a long arc far around a small plate is the rim of the large one behind it', () => {
  expect(rimUnderArc(66, 0.6).halfHeight).toEqual(near(66));
});

test('a larger plate on a rack is passed over', async () => {
  const racked = { x: 250, y: 200, halfWidth: 45, halfHeight: 45, rises: false };

  expect(await plateAmong({}, racked)).toMatchObject({ x: near(160) });
});

test('a plate that stays on the floor is not followed', async () => {
  expect(await plateAmong({ rises: false })).toBeUndefined();
});

test('a narrow oval over the body is an arm', async () => {
  expect(await plateAmong({ halfWidth: 14 })).toBeUndefined();
});
