import { expect, test } from 'vitest';
import { momentsOf } from './moments';

function aRise({ pullSeconds = 1, holdSeconds = 0.5 }) {
  const topSeconds = 2 + pullSeconds;
  const climb = [
    { seconds: 2, height: 0 },
    { seconds: topSeconds, height: 100 },
  ];
  return { startSeconds: 2, topSeconds, leaveSeconds: topSeconds + holdSeconds, climb };
}

const timesIn = (phase, rise, pullCount = 5) =>
  momentsOf(rise, Array(pullCount).fill(rise)).flatMap((moment) =>
    moment.phase === phase ? moment.seconds : [],
  );

test('a slow finish gets more frames than a quick one', () => {
  const [quick, slow] = [1, 8].map((pullSeconds) => timesIn('finish', aRise({ pullSeconds })));

  expect([quick.length, slow.length]).toEqual([1, 6]);
});

test('a single gets more frames than each rep of a long set', () => {
  const [single, ofFive] = [1, 5].map((pullCount) => timesIn('lift-off', aRise({}), pullCount));

  expect([single.length, ofFive.length]).toEqual([4, 2]);
});

test('only the beginning of a long hold is looked at', () => {
  const rise = aRise({ holdSeconds: 10 });

  expect(Math.max(...timesIn('top', rise))).toBeLessThan(rise.topSeconds + 2);
});

test('a touch-and-go rep has no set-up to look at', () => {
  const [before, rise] = [{ topSeconds: 1, endSeconds: 1.9 }, aRise({})];

  expect(momentsOf(rise, [before, rise])[0].phase).toBe('lift-off');
});
