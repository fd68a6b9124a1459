import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import { JobQueue } from '../../apps/api/src/infrastructure/jobs/job-queue';
import { boardRightNow, boardsOf } from '../support/boards';
import { aFilmedLift } from '../support/filmed-lift';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { readBoard, readNames, lifterWith } = boardsOf(server);
afterAll(() => server.close());
afterEach(async () => {
  vi.restoreAllMocks();
  await server.query('delete from users');
});

describe('what reaches the board', () => {
  test("a lifter's own set does, with no wait", async () => {
    const sam = await server.signUp();

    await sam.saveLift({ weightKg: 140 });

    expect((await boardRightNow(sam)).me?.value).toBe(140);
  });

  test('an edit does', async () => {
    const sam = await lifterWith('Sam', { weightKg: 140 });

    await sam.patch(`/lifts/${sam.liftId}`, { weightKg: 120 });

    expect((await readBoard(sam)).me?.value).toBe(120);
  });

  test('a lift moved to another week leaves the week it was in', async () => {
    const sam = await lifterWith('Sam', { performedAt: '2025-04-06' });

    await sam.patch(`/lifts/${sam.liftId}`, { performedAt: '2025-04-07' });

    expect((await readBoard(sam, { period: 'week', today: '2025-04-06' })).me).toBeNull();
    expect((await readBoard(sam, { period: 'week', today: '2025-04-07' })).me?.rank).toBe(1);
  });

  test('a finished analysis brings a form score and the Verified mark', async () => {
    const sam = await server.signUp();

    const { formScore } = await aFilmedLift(sam);

    expect((await readBoard(sam, { category: 'form' })).me?.value).toBe(formScore);
    expect((await readBoard(sam)).me?.verified).toBe(true);
  });

  test('earning the mark does not cost a lifter their place in a tie', async () => {
    const sam = await lifterWith('Sam');
    await lifterWith('Kim');

    await aFilmedLift(sam);

    expect((await readBoard(sam)).me).toMatchObject({ rank: 1, verified: true });
  });

  test('scoring again with the same result does not cost a lifter their place in a tie', async () => {
    const sam = await server.signUp();
    const { id } = await aFilmedLift(sam);
    await aFilmedLift(await server.signUp());

    await sam.post(`/lifts/${id}/analysis`);
    await server.waitForJobs();

    expect((await readBoard(sam, { category: 'form' })).me?.rank).toBe(1);
  });

  test('a new bodyweight applies the plausibility cap again', async () => {
    const sam = await lifterWith('Sam', { weightKg: 300, reps: 1 });

    await sam.patch('/me', { bodyweightKg: 60 });
    expect((await readBoard(sam)).me).toBeNull();

    await sam.patch('/me', { bodyweightKg: 90 });
    expect((await readBoard(sam)).me?.value).toBe(300);
  });

  test('many sets saved at once all count', async () => {
    const sam = await server.signUp();

    await Promise.all(Array.from({ length: 20 }, () => sam.saveLift({ weightKg: 100, reps: 1 })));

    expect((await readBoard(sam, { category: 'volume' })).me?.value).toBe(2000);
  });
});

describe('leaving the board', () => {
  test('acceptance check 11: opting out removes the lifter’s row at once', async () => {
    const sam = await lifterWith('Sam');

    await sam.patch('/me', { leaderboardOptIn: false });

    expect(await boardRightNow(sam)).toMatchObject({ rows: [], me: null });
  });

  test('a lifter who has opted out stays off it, until they opt in again', async () => {
    const sam = await server.signUp({ profile: { leaderboardOptIn: false } });

    await sam.saveLift();
    expect(await readNames(sam)).toEqual([]);

    await sam.patch('/me', { leaderboardOptIn: true });
    expect(await readNames(sam)).toEqual(['Sam']);
  });

  test('deleting a lift removes its share at once', async () => {
    const sam = await lifterWith('Sam', { weightKg: 180 });
    await sam.saveLift({ weightKg: 140 });

    await sam.delete(`/lifts/${sam.liftId}`);

    expect((await boardRightNow(sam)).me?.value).toBe(140);
  });

  test('deleting an account removes its row at once', async () => {
    const sam = await lifterWith('Sam');

    await sam.delete('/me');

    expect((await boardRightNow(await server.signUp())).rows).toEqual([]);
  });
});

describe('the cycle', () => {
  test('is one schedule in the database, every five minutes', async () => {
    const schedules = await server.query(
      "select cron from pgboss.schedule where name = 'leaderboard-cycle'",
    );

    expect(schedules).toEqual([{ cron: '*/5 * * * *' }]);
  });

  test('refreshes lifters whose own jobs were lost, with ties in the order of their changes', async () => {
    const sam = await server.signUp({ profile: { displayName: 'Sam' } });
    const kim = await server.signUp({ profile: { displayName: 'Kim' } });
    vi.spyOn(server.app.get(JobQueue), 'enqueue').mockResolvedValue();
    await kim.saveLift();
    await sam.saveLift();

    await server.query("insert into pgboss.job (name) values ('leaderboard-cycle')");

    expect(await readNames(sam)).toEqual(['Kim', 'Sam']);
  });
});
