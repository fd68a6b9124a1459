import { toKg } from '@chalkline/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { shownGain, trainingHistory } from './history';
import { aHistory, aLog, anySets } from './test/logs';

const MAY = { from: '2026-05-01', to: '2026-05-31' };

test('an empty log has no history', () => {
  expect(trainingHistory([])).toBeNull();
});

test('the order of a log makes no difference', () => {
  fc.assert(
    fc.property(anySets.map(aLog), (log) => {
      expect(trainingHistory(log.toReversed())).toEqual(trainingHistory(log));
    }),
    { seed: 1 },
  );
});

test('the record is the highest estimate in the log', () => {
  fc.assert(
    fc.property(anySets.map(aLog), (log) => {
      const highestKg = Math.max(...log.map((lift) => lift.est1rmKg));

      expect(trainingHistory(log).record.best.est1rmKg).toBe(highestKg);
    }),
    { seed: 1 },
  );
});

test('a gain is measured from the record that stood when the range began', () => {
  const history = aHistory([
    { day: '2026-03-02', weightKg: 150 },
    { day: '2026-04-30', weightKg: 120 },
    { day: '2026-05-01', weightKg: 160 },
  ]);

  expect(shownGain(history, MAY, 'kg')).toBe(10);
});

test("a new lifter's gain is measured from the best of their first session", () => {
  const history = aHistory([
    { day: '2026-05-04', weightKg: 60 },
    { day: '2026-05-04', weightKg: 100 },
    { day: '2026-05-11', weightKg: 105 },
  ]);

  expect(shownGain(history, MAY, 'kg')).toBe(5);
});

test('a range with no record has no gain', () => {
  const history = aHistory([
    { day: '2026-03-02', weightKg: 150 },
    { day: '2026-05-04', weightKg: 140 },
  ]);

  expect(shownGain(history, MAY, 'kg')).toBe(0);
});

test('a gain in pounds keeps the half pound that was lifted', () => {
  const history = aHistory([
    { day: '2026-05-04', weightKg: toKg(405, 'lb') },
    { day: '2026-05-11', weightKg: toKg(407.5, 'lb') },
  ]);

  expect(shownGain(history, MAY, 'lb')).toBe(2.5);
});
