import { dayNumber } from '@/lib/progress';

import { nearestIndex, placePoints, splitAtLayOffs, uncrowded } from './line-layout';

/** A day is ten points wide, from 1 May, and a value is its own height. */
const plot = { x: (day) => (day - dayNumber('2026-05-01')) * 10, y: (value) => value };

function placeDays(...days) {
  return placePoints(
    days.map((day) => ({ day, value: 100 })),
    plot,
  );
}

const xsOf = (points) => points.map(({ x }) => x);

test('points are spaced by date', () => {
  expect(xsOf(placeDays('2026-05-01', '2026-05-02', '2026-05-21'))).toEqual([5, 15, 205]);
});

test('points of one day stand side by side within it', () => {
  expect(xsOf(placeDays('2026-05-01', '2026-05-01'))).toEqual([2.5, 7.5]);
});

test('the line breaks for three months off, but not for three weeks', () => {
  const runs = splitAtLayOffs(placeDays('2026-05-01', '2026-05-22', '2026-08-22'));

  expect(runs.map((run) => run.length)).toEqual([2, 1]);
});

test('of two dots that would overlap, the later is drawn', () => {
  const points = placeDays('2026-05-01', '2026-05-10', '2026-05-11');

  expect(xsOf(uncrowded(points, 12))).toEqual([5, 105]);
});

test('a touch reads the point nearest in date, even from far above it', () => {
  const points = [
    { x: 10, y: 0 },
    { x: 50, y: 140 },
  ];

  expect(nearestIndex(points, { x: 45, y: 0 })).toBe(1);
});

test('between close neighbours, a touch reads the one at its height', () => {
  const points = [
    { x: 48, y: 0 },
    { x: 50, y: 140 },
  ];

  expect(nearestIndex(points, { x: 50, y: 0 })).toBe(0);
});
