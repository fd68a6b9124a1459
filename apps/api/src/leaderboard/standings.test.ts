import { estimatedMaxKg, toKg, volumeKg, type BoardCategory } from '@chalkline/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sortKeyOf, standingsOf, type BoardLift } from './standings';

function aLift({
  weightKg = 140,
  reps = 5,
  ...fields
}: Partial<BoardLift & { reps: number }> = {}) {
  const figures = { est1rmKg: estimatedMaxKg(weightKg, reps), volumeKg: volumeKg(weightKg, reps) };
  return {
    performedAt: '2025-04-01',
    weightKg,
    formScore: null,
    verified: false,
    ...figures,
    ...fields,
  };
}

function allTime(category: BoardCategory, lifts: BoardLift[], bodyweightKg: number | null = null) {
  return standingsOf(lifts, bodyweightKg).find(
    (standing) => standing.category === category && standing.periodKey === 'all',
  );
}

describe('values', () => {
  test.each([
    ['heaviest', 150],
    ['e1rm', 163.5],
    ['volume', 1350],
    ['form', 91],
    ['consistency', 2],
  ] as const)('%s is %d', (category, value) => {
    const lifts = [
      aLift({ weightKg: 140, reps: 5, formScore: 74 }),
      aLift({ weightKg: 150, reps: 1 }),
      aLift({ weightKg: 100, reps: 5, formScore: 91, performedAt: '2025-04-03' }),
    ];

    expect(allTime(category, lifts)?.value).toBe(value);
  });

  test('a lifter with no analysis has no form score', () => {
    expect(allTime('form', [aLift()])).toBeUndefined();
  });

  test('a lift counts in its ISO week, its month and all time', () => {
    const standings = standingsOf([aLift({ performedAt: '2024-12-30' })], null);

    expect(new Set(standings.map((standing) => standing.periodKey))).toEqual(
      new Set(['2025-W01', '2024-12', 'all']),
    );
  });
});

describe('the Verified mark', () => {
  test('follows the lift behind each best value', () => {
    const lifts = [aLift({ weightKg: 150, reps: 1 }), aLift({ weightKg: 140, verified: true })];

    expect(allTime('heaviest', lifts)?.verified).toBe(false);
    expect(allTime('e1rm', lifts)?.verified).toBe(true);
  });

  test('is earned by repeating a best lift on video', () => {
    expect(allTime('heaviest', [aLift(), aLift({ verified: true })])?.verified).toBe(true);
  });

  test.each(['volume', 'consistency'] as const)('needs every lift verified for %s', (category) => {
    const filmed = aLift({ verified: true });

    expect(allTime(category, [filmed, filmed])?.verified).toBe(true);
    expect(allTime(category, [filmed, aLift()])?.verified).toBe(false);
  });
});

describe('the plausibility cap', () => {
  test('500 kg counts, and more does not', () => {
    const lifts = [aLift({ weightKg: 500 }), aLift({ weightKg: 500.5 })];

    expect(allTime('heaviest', lifts)?.value).toBe(500);
  });

  test('an estimate of 4.5 times bodyweight counts, and more does not', () => {
    const lifts = [aLift({ weightKg: 360, reps: 1 }), aLift({ weightKg: 340, reps: 2 })];

    expect(allTime('e1rm', lifts, 80)?.value).toBe(360);
  });

  test('a capped lift counts in no category', () => {
    expect(standingsOf([aLift({ weightKg: 510, formScore: 90 })], null)).toEqual([]);
  });

  test('a verified lift is never capped', () => {
    expect(allTime('heaviest', [aLift({ weightKg: 510, verified: true })], 80)?.value).toBe(510);
  });
});

describe('order', () => {
  test('a load in pounds ties with itself as another app converts it', () => {
    fc.assert(
      fc.property(fc.integer({ min: 45, max: 1100 }), (pounds) => {
        expect(sortKeyOf(pounds * 0.45359237)).toBe(sortKeyOf(toKg(pounds, 'lb')));
      }),
      { seed: 1, examples: [[135], [405]] },
    );
  });

  test('0.01 kg more is enough to rank ahead', () => {
    fc.assert(
      fc.property(fc.double({ min: 1, max: 1e8, noNaN: true }), (kg) => {
        expect(sortKeyOf(kg + 0.01)).toBeLessThan(sortKeyOf(kg));
      }),
      { seed: 1 },
    );
  });
});
