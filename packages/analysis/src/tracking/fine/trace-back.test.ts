import { expect, test } from 'vitest';
import { traceBack } from './trace-back';

/** A level trunk, 100 pixels long, with its hip at the origin. */
function aPose(facing) {
  const hip = { x: 0, y: 0, confidence: 1 };
  const shoulder = { x: 100 * facing, y: 0, confidence: 1 };
  return { leftHip: hip, rightHip: hip, leftShoulder: shoulder, rightShoulder: shoulder };
}

/** A body whose top edge, blurred as a model's is, lies 20 pixels above the joints. */
const mask = ({ y }) => 1 / (1 + Math.exp(-y - 20));

test.each([1, -1])(
  "the outline follows the mask's edge from hip to shoulder, facing %i",
  (facing) => {
    const outline = traceBack(mask, aPose(facing), facing);

    expect([outline.at(0), outline.at(-1)]).toEqual([
      { x: expect.closeTo(0), y: expect.closeTo(-20, 1) },
      { x: 100 * facing, y: expect.closeTo(-20, 1) },
    ]);
  },
);

test('a back that merges with something behind it is not traced', () => {
  expect(traceBack(() => 1, aPose(1), 1)).toBeNull();
});

test('a mask that missed the lifter is not traced', () => {
  expect(traceBack(() => 0, aPose(1), 1)).toBeNull();
});
