import { logItems, newestMonths } from './log-items';

const LIFTS = ['2025-04-02', '2025-04-01', '2025-04-01', '2024-04-30'].map((performedAt) => ({
  performedAt,
}));

test('each month has a heading over its sessions', () => {
  const keys = logItems(LIFTS).map(({ key }) => key);

  expect(keys).toEqual(['2025-04', '2025-04-02', '2025-04-01', '2024-04', '2024-04-30']);
});

test.each([
  [1, 3],
  [4, 4],
  [5, 4],
])('a page of %i sets runs to the end of its month, at %i', (count, length) => {
  expect(newestMonths(LIFTS, count)).toHaveLength(length);
});
