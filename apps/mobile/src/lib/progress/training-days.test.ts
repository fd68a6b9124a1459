import { expect, test } from 'vitest';

import { aLog } from './test/logs';
import { trainingDays, trainingTotals } from './training-days';

test("a day's best set has the highest estimate, which need not be the heaviest", () => {
  const [day] = trainingDays(aLog([{ weightKg: 140, reps: 5 }, { weightKg: 150 }]));

  expect(day.best.est1rmKg).toBe(163.5);
});

test('only a day that beat the best estimate is a record', () => {
  const days = trainingDays(
    aLog([
      { day: '2026-05-04', weightKg: 140, reps: 5 },
      { day: '2026-05-05', weightKg: 150 },
      { day: '2026-05-06', weightKg: 170 },
      { day: '2026-05-06', weightKg: 100 },
    ]),
  );

  expect(days.map((day) => day.isRecord)).toEqual([true, false, true]);
});

test('a warm-up counts in no total', () => {
  const log = aLog([{ day: '2026-05-01', warmUp: true }, { warmUp: true }, { weightKg: 150 }]);

  expect(trainingTotals(trainingDays(log))).toEqual({ sessions: 1, sets: 1, volumeKg: 150 });
});

test('totals count sessions, sets and volume', () => {
  const days = trainingDays(
    aLog([
      { day: '2026-05-04', weightKg: 140, reps: 5 },
      { day: '2026-05-04', weightKg: 100, reps: 3 },
      { day: '2026-05-06', weightKg: 150 },
    ]),
  );

  expect(trainingTotals(days)).toEqual({ sessions: 2, sets: 3, volumeKg: 1150 });
});
