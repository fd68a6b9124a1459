import { expect, test } from 'vitest';

import { speedChange, speedPoints } from './bar-speed';
import { aLog } from './test/logs';

function changeFrom(earlier) {
  const points = speedPoints(aLog([earlier, { day: '2026-06-01', fastestRepMps: 0.5 }]));
  return speedChange(points, points.at(-1));
}

test('a set whose bar was not timed has no point', () => {
  expect(speedPoints(aLog([{ formScore: 80 }]))).toEqual([]);
});

test('the same weight moving faster is a gain', () => {
  expect(changeFrom({ fastestRepMps: 0.42 })).toEqual({ since: '2026-05-04', gainMps: 0.08 });
});

test.each([0.48, 0.46])(
  'a change within the measuring error is no gain: from %d',
  (fastestRepMps) => {
    expect(changeFrom({ fastestRepMps }).gainMps).toBe(0);
  },
);

test.each([{ weightKg: 120 }, { variant: 'sumo' }])('a set of %j is not compared', (other) => {
  expect(changeFrom({ fastestRepMps: 0.3, ...other })).toBeNull();
});
