import { CELL, cellAt, cellOrigin } from './heatmap-grid';

const CELLS = 361;

function touchOn(index) {
  const { x, y } = cellOrigin(index);
  return { x: x + CELL / 2, y: y + CELL / 2 };
}

test('a touch on any cell reads that cell', () => {
  const indices = Array.from({ length: CELLS }, (_, index) => index);

  expect(indices.map((index) => cellAt(touchOn(index), CELLS))).toEqual(indices);
});

test('a touch on a day still to come reads today', () => {
  expect(cellAt(touchOn(CELLS + 1), CELLS)).toBe(CELLS - 1);
});
