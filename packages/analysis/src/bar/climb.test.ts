import { expect, test } from 'vitest';
import { climbAround } from './climb';

/** The seconds at which the climb starts and ends, for heights a tenth of a second apart. */
function endsOf(heights, moment) {
  const { start, top } = climbAround(
    heights.map((height, index) => ({ seconds: index / 10, height })),
    moment,
  );
  return [start.seconds, top.seconds];
}

const near = (seconds) => expect.closeTo(seconds, 0.6);

test('a climb runs from rest to rest', () => {
  expect(endsOf([0, 0, 0, 0, 10, 40, 70, 90, 100, 100, 100, 100], 0.5)).toEqual([
    near(0.3),
    near(0.8),
  ]);
});

test('a stall on the way up does not end it', () => {
  expect(endsOf([0, 0, 30, 70, 70, 70, 70, 85, 100, 100, 100], 0.25)[1]).toEqual(near(0.8));
});

test('a touch-and-go rep starts where the bar turns', () => {
  expect(endsOf([60, 30, 10, 0, 10, 40, 80, 100, 100, 100], 0.5)[0]).toEqual(near(0.3));
});

test('heights that only fall have no climb', () => {
  const falling = [30, 20, 10].map((height, seconds) => ({ seconds, height }));

  expect(climbAround(falling, 1)).toBeNull();
});
