import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aHistory, anySets, THREE_YEARS } from './test/logs';
import { formPoints, strengthPoints } from './thinning';

/** Checks a fact about the thinned days of any log, at any limit. */
function forAnyThinning(check) {
  fc.assert(
    fc.property(anySets.map(aHistory), fc.integer({ min: 2, max: 30 }), (history, limit) =>
      check({ history, limit, points: strengthPoints(history.days, THREE_YEARS, limit) }),
    ),
    { seed: 1 },
  );
}

test('every day is drawn while there is room', () => {
  const { days } = aHistory([{ day: '2026-05-04' }, { day: '2026-05-05' }, { day: '2026-05-06' }]);

  expect(strengthPoints(days, THREE_YEARS, 3)).toEqual(days);
});

test('there are never more points than the limit', () => {
  forAnyThinning(({ points, limit }) => {
    expect(points.length).toBeLessThanOrEqual(limit);
  });
});

test('thinning keeps the standing record', () => {
  forAnyThinning(({ points, history }) => {
    expect(points).toContain(history.record);
  });
});

test('thinning ends on the latest session', () => {
  forAnyThinning(({ points, history }) => {
    expect(points.at(-1)).toBe(history.days.at(-1));
  });
});

test('the rolling average at the start of a range uses the analyses before it', () => {
  const { form } = aHistory([
    { day: '2026-04-30', formScore: 60 },
    { day: '2026-05-01', formScore: 90 },
  ]);

  expect(formPoints(form, { from: '2026-05-01', to: '2026-05-31' }, 10)).toMatchObject([
    { score: 90, average: 75 },
  ]);
});

test('of crowded form scores the later is kept, not the better', () => {
  const { form } = aHistory([{ formScore: 95 }, { formScore: 50 }, { formScore: 70 }]);

  expect(formPoints(form, THREE_YEARS, 2).map(({ score }) => score)).toEqual([50, 70]);
});
