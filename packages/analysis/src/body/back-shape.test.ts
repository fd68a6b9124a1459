import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { backShapeOf } from './back-shape';

/** A level trunk, 100 pixels long, whose outline lies `depthAt(along)` above the joints' middle. */
function shapeOf(depthAt, { facing = 1, sidesApart = 0 } = {}) {
  const joint = (along, side) => ({ x: along * facing, y: (side * sidesApart) / 2 });
  const pose = {
    leftHip: joint(0, 1),
    rightHip: joint(0, -1),
    leftShoulder: joint(100, 1),
    rightShoulder: joint(100, -1),
  };
  const outline = range(0, 101, 10).map((along) => ({ x: along * facing, y: -depthAt(along) }));
  return backShapeOf(outline, pose, facing);
}

const arc = (height) => (along) => 20 + height * (1 - ((along - 50) / 50) ** 2);

test('a straight back has no bulge, however it tapers', () => {
  expect(shapeOf((along) => 15 + along / 10).bulge).toBeCloseTo(0, 1);
});

test.each([1, -1])('a rounded back bulges by the height of its arc, facing %i', (facing) => {
  expect(shapeOf(arc(10), { facing }).bulge).toBeCloseTo(10, 0);
});

test('an arched back is not read as a rounded one', () => {
  expect(shapeOf(arc(-6)).bulge).toBeCloseTo(-6, 0);
});

test('a belt counts for a fraction of its thickness', () => {
  const belted = (along) => (along === 30 ? 26 : 20);

  expect(shapeOf(belted).bulge).toBeLessThan(2);
});

test("at an angle, the body's own width is no hump", () => {
  expect(shapeOf(() => 20, { sidesApart: 40 }).hump).toBeCloseTo(0);
});
