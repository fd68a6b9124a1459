import { toKg } from '@chalkline/shared';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { addRivals, boardRightNow, boardsOf } from '../support/boards';
import { aFilmedLift } from '../support/filmed-lift';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { readBoard, readNames, lifterWith } = boardsOf(server);
afterAll(() => server.close());
afterEach(async () => {
  server.clock.reset();
  await server.query('delete from users');
});

describe('ranking', () => {
  test('acceptance check 1: a new account has no own row', async () => {
    await lifterWith('Kim');
    const sam = await server.signUp();

    expect(await readBoard(sam)).toMatchObject({ rows: [{ displayName: 'Kim' }], me: null });
  });

  test('a row reveals a rank, a name, a result and an opaque id, and nothing else', async () => {
    const sam = await lifterWith('Sam', { weightKg: 140, reps: 5 });

    const row = {
      rank: 1,
      lifterId: expect.not.stringContaining(sam.userId),
      displayName: 'Sam',
      value: 140,
      set: { weightKg: 140, reps: 5 },
      verified: false,
    };
    expect(await readBoard(sam)).toEqual({ periodKey: 'all', rows: [row], me: row });
  });

  test("Verified only ranks each lifter's verified lifts, not their best", async () => {
    const sam = await lifterWith('Sam', { weightKg: 200 });
    await lifterWith('Kim', { weightKg: 180 });
    await aFilmedLift(sam, { weightKg: 140 });

    const { rows } = await readBoard(sam, { verifiedOnly: 'true' });

    expect(rows).toMatchObject([{ rank: 1, displayName: 'Sam', value: 140, verified: true }]);
  });

  test('a lifter below the top 100 gets their true rank', async () => {
    await addRivals(server, { count: 120, aboveKg: 150 });
    const sam = await lifterWith('Sam', { weightKg: 140 });

    const { rows, me } = await readBoard(sam);

    expect(rows).toHaveLength(100);
    expect(me?.rank).toBe(121);
  });
});

describe('ties', () => {
  test('go to the lifter who got there first', async () => {
    const sam = await lifterWith('Sam', { weightKg: 130 });
    await lifterWith('Kim', { weightKg: 140 });
    await sam.saveLift({ weightKg: 140 });

    expect(await readBoard(sam)).toMatchObject({
      rows: [{ displayName: 'Kim' }, { displayName: 'Sam' }],
      me: { rank: 2 },
    });
  });

  test.each(
    Object.entries({
      'a lighter set': (sam) => sam.saveLift({ weightKg: 100 }),
      'a new name': (sam) => sam.patch('/me', { displayName: 'Samantha' }),
      'a note': (sam) => sam.patch(`/lifts/${sam.liftId}`, { weightKg: 140, note: 'Belt' }),
      'corrected reps': (sam) => sam.patch(`/lifts/${sam.liftId}`, { reps: 4 }),
      'a heavier slip that is deleted': async (sam) => {
        const slip = await sam.saveLift({ weightKg: 410 });
        await readBoard(sam);
        await sam.delete(`/lifts/${slip.id}`);
      },
      'opting out and in': async (sam) => {
        await sam.patch('/me', { leaderboardOptIn: false });
        await sam.patch('/me', { leaderboardOptIn: true });
      },
    }),
  )('keep their order through %s', async (_what, change) => {
    const sam = await lifterWith('Sam', { weightKg: 140 });
    await lifterWith('Kim', { weightKg: 140 });

    await change(sam);

    expect((await boardRightNow(sam)).me?.rank).toBe(1);
  });

  test('are not won by editing an old set up to the value', async () => {
    const sam = await lifterWith('Sam', { weightKg: 100 });
    await lifterWith('Kim', { weightKg: 140 });

    await sam.patch(`/lifts/${sam.liftId}`, { weightKg: 140 });

    expect((await boardRightNow(sam)).me?.rank).toBe(2);
  });

  test('include 405 lb imported and 405 lb typed', async () => {
    const sam = await lifterWith('Sam', { weightKg: 183.70490985 });
    await lifterWith('Kim', { weightKg: toKg(405, 'lb') });

    expect(await readNames(sam)).toEqual(['Sam', 'Kim']);
  });
});

describe('periods', () => {
  test('acceptance check 10: volume differs between this week and all time', async () => {
    const sam = await lifterWith('Sam', { performedAt: '2025-03-10', weightKg: 100, reps: 5 });
    await sam.saveLift({ performedAt: '2025-04-15', weightKg: 140, reps: 5 });
    const volume = { category: 'volume', today: '2025-04-16' };

    expect((await readBoard(sam, { ...volume, period: 'week' })).me?.value).toBe(700);
    expect((await readBoard(sam, { ...volume, period: 'all' })).me?.value).toBe(1200);
  });

  // Sunday 31 August 2025 ends both a week and a month.
  describe.each([
    { place: 'Auckland', utc: '2025-08-31T13:00Z', today: '2025-09-01', week: '2025-W36' },
    { place: 'Los Angeles', utc: '2025-09-01T05:00Z', today: '2025-08-31', week: '2025-W35' },
  ])('in $place, where it is $today at $utc', ({ utc, today, week }) => {
    test.each([
      ['week', week],
      ['month', today.slice(0, 7)],
    ])('today’s set is in the lifter’s own %s, and not in UTC’s', async (period, periodKey) => {
      server.clock.set(utc);
      const sam = await lifterWith('Sam', { performedAt: today });

      expect(await readBoard(sam, { period, today })).toMatchObject({ periodKey, me: { rank: 1 } });
      expect(await readBoard(sam, { period })).toMatchObject({ rows: [], me: null });
    });
  });

  test('a week runs on across New Year', async () => {
    const sam = await lifterWith('Sam', { performedAt: '2024-12-30' });

    expect(await readBoard(sam, { period: 'week', today: '2025-01-05' })).toMatchObject({
      periodKey: '2025-W01',
      me: { rank: 1 },
    });
  });
});

describe('refusals', () => {
  test.each([
    ['category', 'category=bench&period=week'],
    ['period', 'category=volume&period=year'],
    ['period', 'category=volume'],
    ['verifiedOnly', 'category=volume&period=week&verifiedOnly=maybe'],
    ['today', 'category=volume&period=week&today=2025-02-30'],
  ])('a bad %s is a 422', async (field, query) => {
    const { status, body } = await (await server.signUp()).get(`/leaderboard?${query}`);

    expect(status).toBe(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('a visitor cannot see the board', async () => {
    expect((await server.visitor.get('/leaderboard?category=form&period=all')).status).toBe(401);
  });
});
