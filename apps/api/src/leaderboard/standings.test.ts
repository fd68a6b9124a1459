import { liftTotals, toKg } from '@chalkline/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sortKeyOf, type BoardLift } from './results';
import { standingsOf } from './standings';

const [FIRST, SECOND, THIRD] = [1, 2, 3].map((hour) => new Date(Date.UTC(2025, 3, 3, hour)));

function aLift({ weightKg = 140, reps = 5, savedAt = FIRST, ...fields } = {}): BoardLift {
  return {
    id: 'lift',
    performedAt: '2025-04-01',
    weightKg,
    reps,
    variant: 'conventional',
    warmUp: false,
    ...liftTotals({ weightKg, reps }),
    verified: false,
    missed: false,
    formScore: null,
    scoredAt: savedAt,
    countsSince: savedAt,
    weightSince: savedAt,
    repsSince: savedAt,
    ...fields,
  };
}

function allTime(category, lifts, { verifiedOnly = false } = {}) {
  return [...standingsOf(lifts, null)]
    .filter((standing) => standing.periodKey === 'all' && standing.verifiedOnly === verifiedOnly)
    .find((standing) => standing.category === category);
}

const categoriesOf = (lift) => [...new Set([...standingsOf([lift], null)].map((s) => s.category))];

describe('values', () => {
  const lifts = [
    aLift({ weightKg: 140, reps: 5, formScore: 74 }),
    aLift({ weightKg: 150, reps: 1 }),
    aLift({ weightKg: 100, reps: 5, formScore: 91, performedAt: '2025-04-03' }),
  ];

  test.each([
    ['heaviest', 150, { weightKg: 150, reps: 1 }],
    ['e1rm', 163.5, { weightKg: 140, reps: 5 }],
    ['form', 91, { weightKg: 100, reps: 5 }],
    ['volume', 1350, null],
    ['consistency', 2, null],
  ])('%s is %d, from the set %j', (category, value, lift) => {
    expect(allTime(category, lifts)).toMatchObject({ value, lift });
  });

  test('a lift counts in its ISO week, its month and all time', () => {
    const standings = [...standingsOf([aLift({ performedAt: '2024-12-30' })], null)];

    expect(new Set(standings.map((standing) => standing.periodKey))).toEqual(
      new Set(['2025-W01', '2024-12', 'all']),
    );
  });

  test("a day's volume counts its first 50 sets", () => {
    const imported = Array.from({ length: 2000 }, (_, n) => aLift({ weightKg: n < 50 ? 20 : 300 }));
    const nextDay = aLift({ weightKg: 20, performedAt: '2025-04-02' });

    expect(allTime('volume', [...imported, nextDay]).value).toBe(51 * 20 * 5);
  });
});

describe('where a set counts', () => {
  const EVERY_CATEGORY = ['heaviest', 'e1rm', 'volume', 'form', 'consistency'];

  test.each([
    ['sumo', { variant: 'sumo' }, EVERY_CATEGORY],
    ['another variant', { variant: 'trap-bar' }, ['consistency']],
    ['a missed attempt', { missed: true }, ['consistency']],
    ['a set with no score', { formScore: null }, ['heaviest', 'e1rm', 'volume', 'consistency']],
    ['a warm-up', { warmUp: true }, []],
    ['a capped set', { weightKg: 500, reps: 20 }, []],
    ['a capped set, once verified', { weightKg: 510, verified: true }, EVERY_CATEGORY],
  ])('%s', (_what, fields, categories) => {
    expect(categoriesOf(aLift({ formScore: 90, ...fields }))).toEqual(categories);
  });
});

describe('the Verified mark', () => {
  test('follows the lift behind each best value', () => {
    const lifts = [aLift({ weightKg: 150, reps: 1 }), aLift({ weightKg: 140, verified: true })];

    expect(allTime('heaviest', lifts).verified).toBe(false);
    expect(allTime('e1rm', lifts).verified).toBe(true);
  });

  test('is earned by repeating a best weight on video, and that set is shown', () => {
    const lifts = [aLift({ reps: 5 }), aLift({ reps: 1, verified: true })];

    expect(allTime('heaviest', lifts)).toMatchObject({ verified: true, lift: { reps: 1 } });
  });

  test.each(['volume', 'consistency'])('needs every lift verified for %s', (category) => {
    const filmed = aLift({ verified: true });

    expect(allTime(category, [filmed, filmed]).verified).toBe(true);
    expect(allTime(category, [filmed, aLift()]).verified).toBe(false);
  });

  test('is on every result of a Verified only board', () => {
    const aSet = fc.record({ weightKg: fc.integer({ min: 20, max: 600 }), verified: fc.boolean() });
    fc.assert(
      fc.property(fc.array(aSet.map(aLift)), (lifts) => {
        const unmarked = [...standingsOf(lifts, null)].filter((standing) => !standing.verified);

        expect(unmarked.filter((standing) => standing.verifiedOnly)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  test("decides what is in a Verified only board's total", () => {
    const lifts = [aLift({ weightKg: 100, verified: true }), aLift({ weightKg: 200 })];

    expect(allTime('volume', lifts, { verifiedOnly: true }).value).toBe(500);
  });
});

describe('the time that breaks a tie', () => {
  test.each([
    ['heaviest', FIRST],
    ['e1rm', FIRST],
    ['consistency', FIRST],
    ['volume', SECOND],
  ])('in %s, after a repeat of a set on the same day, is %s', (category, time) => {
    const lifts = [aLift(), aLift({ savedAt: SECOND, verified: true })];

    expect(allTime(category, lifts).updatedAt).toEqual(time);
  });

  test.each([
    ['form', FIRST],
    ['consistency', FIRST],
    ['heaviest', SECOND],
    ['e1rm', THIRD],
    ['volume', THIRD],
  ])('in %s, after an edit of the weight and then the reps, is %s', (category, time) => {
    const lift = aLift({ formScore: 90, weightSince: SECOND, repsSince: THIRD });

    expect(allTime(category, [lift]).updatedAt).toEqual(time);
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
