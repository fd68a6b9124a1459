import { expect, test } from 'vitest';
import { bulgeOf } from './bulge';
import { traceBack } from '../tracking/fine/trace-back';

/** A level torso, 100 pixels long, with its hip at the origin. */
function aPose(facing) {
  const hip = { x: 0, y: 0, confidence: 1 };
  const shoulder = { x: 100 * facing, y: 0, confidence: 1 };
  return { leftHip: hip, rightHip: hip, leftShoulder: shoulder, rightShoulder: shoulder };
}

/** A body whose top edge, blurred as a model's is, lies `depthAt(along)` above the joints. */
const aMask =
  (depthAt) =>
  ({ x, y }) =>
    1 / (1 + Math.exp(-y - depthAt(Math.abs(x))));

const arc = (height) => (along) => 20 + height * (1 - ((along - 50) / 40) ** 2);

const bulgeWith = (depthAt, facing = 1) =>
  bulgeOf(traceBack(aMask(depthAt), aPose(facing), facing), facing);

test("the outline runs along the mask's edge from the hip to the shoulder", () => {
  const outline = traceBack(aMask(arc(0)), aPose(1), 1);

  expect([outline.at(0), outline.at(-1)]).toEqual([
    { x: 0, y: expect.closeTo(-20, 1) },
    { x: 100, y: expect.closeTo(-20, 1) },
  ]);
});

test('a straight back has no bulge, however it tapers', () => {
  expect(bulgeWith((along) => 15 + along / 10)).toBeCloseTo(0, 1);
});

test.each([1, -1])('a rounded back bulges by the height of its arc, facing %i', (facing) => {
  expect(bulgeWith(arc(10), facing)).toBeCloseTo(10, 0);
});

test('an arched back is not read as a rounded one', () => {
  expect(bulgeWith(arc(-6))).toBeCloseTo(-6, 0);
});

test('a belt counts for a fraction of its thickness', () => {
  const belted = (along) => (Math.abs(along - 30) < 8 ? 26 : 20);

  expect(bulgeWith(belted)).toBeLessThan(2);
});

test('a back that merges with something behind it is not traced', () => {
  expect(traceBack(() => 1, aPose(1), 1)).toBeNull();
});

test('a mask that missed the lifter is not traced', () => {
  expect(traceBack(() => 0, aPose(1), 1)).toBeNull();
});
