import { describe, expect, test } from 'vitest';

import { aLog } from './progress/test/logs';
import {
  recordGroupsIn,
  recordHolderIds,
  recordToCelebrate,
  repRecords,
  standingRecords,
} from './records';

const logOf = (sets) => aLog(sets).reverse();

test('the groups of a log put the deadlift first, and leave out one with only warm-ups', () => {
  const log = logOf([
    { variant: 'romanian' },
    { variant: 'sumo' },
    { variant: 'block', warmUp: true },
  ]);

  expect(recordGroupsIn(log)).toEqual(['deadlift', 'romanian']);
});

test('each group has record holders of its own', () => {
  const log = logOf([{ weightKg: 140 }, { weightKg: 150 }, { weightKg: 90, variant: 'romanian' }]);

  expect(recordHolderIds(log)).toEqual(new Set(['lift-1', 'lift-2']));
});

test('the weight and estimate records can stand on different lifts', () => {
  const log = logOf([
    { weightKg: 140, reps: 5 },
    { weightKg: 145, reps: 1 },
  ]);

  expect(standingRecords(log)).toMatchObject({
    weight: { weightKg: 145 },
    estimate: { weightKg: 140 },
  });
});

describe('rep records', () => {
  const weightsOf = (sets) => repRecords(logOf(sets)).map(({ lift }) => lift?.weightKg ?? null);

  test('a set stands for every lower count that nothing heavier holds', () => {
    const sets = [{ weightKg: 200 }, { weightKg: 170, reps: 3 }, { weightKg: 180, reps: 4 }];

    expect(weightsOf(sets).slice(0, 5)).toEqual([200, 180, 180, 180, null]);
  });

  test('a warm-up holds none', () => {
    expect(weightsOf([{ weightKg: 60, reps: 10, warmUp: true }])).toEqual(Array(10).fill(null));
  });

  test('a tie goes to the earlier set', () => {
    const [single] = repRecords(logOf([{ day: '2026-05-04' }, { day: '2026-05-11' }]));

    expect(single.lift.performedAt).toBe('2026-05-04');
  });
});

describe('the banner', () => {
  /** What each set earns at the moment that it is saved. */
  const bannersOf = (sets) =>
    sets.map((_, index) => {
      const log = logOf(sets.slice(0, index + 1));
      return recordToCelebrate(
        log,
        log.find(({ id }) => id === `lift-${index}`),
      );
    });

  test("a ramp on one's first day raises one", () => {
    const ramp = [60, 100, 140, 170, 190].map((weightKg) => ({ weightKg }));

    expect(bannersOf(ramp)).toEqual(['first', null, null, null, null]);
  });

  test('145 kg after 140 kg raises one, even on the first day', () => {
    expect(bannersOf([{ weightKg: 140 }, { weightKg: 145 }]).at(-1)).toBe('weight');
  });

  test('a leap on a later day raises one', () => {
    expect(bannersOf([{ weightKg: 100 }, { weightKg: 140, day: '2026-05-05' }]).at(-1)).toBe(
      'weight',
    );
  });

  test('more reps at the best weight raise one for the estimate', () => {
    expect(bannersOf([{ reps: 5 }, { reps: 6 }]).at(-1)).toBe('estimate');
  });

  test('a warm-up raises none', () => {
    expect(bannersOf([{ warmUp: true }])).toEqual([null]);
  });

  test('a back-dated set that has since been beaten raises none', () => {
    expect(bannersOf([{ weightKg: 140 }, { weightKg: 130, day: '2026-01-01' }]).at(-1)).toBeNull();
  });
});
