import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { REPORTS_PER_LIFTER } from '../../apps/api/src/infrastructure/rate-limits/limits';
import { boardRightNow, boardsOf } from '../support/boards';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { lifterWith, readNames } = boardsOf(server);
const { moderate } = server;
afterAll(() => server.close());

let sam, kim;
beforeEach(async () => {
  await server.query('delete from users');
  sam = await lifterWith('Sam', { weightKg: 140 });
  kim = await lifterWith('Kim', { weightKg: 400, reps: 1 });
});

function report(reporter, fields = {}) {
  const row = { lifterId: kim.lifterId, category: 'heaviest', periodKey: 'all' };
  return reporter.post('/leaderboard/reports', { ...row, reason: 'lift', ...fields });
}

const hide = (viewer, { lifterId }) => viewer.send('PUT', `/leaderboard/hidden/${lifterId}`);
const sanctionsOf = async (lifter) => (await lifter.get('/leaderboard/sanctions')).body;

async function undo() {
  const [, id] = /SANCTION (\S+)/.exec(await moderate('sanctions'));
  await moderate('undo', id);
}

describe('a report', () => {
  test('shows the operator the lifter and the lift behind the row', async () => {
    await report(sam);

    expect((await moderate('reports')).split('\n')).toEqual([
      'Reported by 1 for the lift, on heaviest all',
      `  LIFTER ${kim.lifterId}  "Kim"`,
      `  LIFT   ${kim.liftId}  400 kg × 1 on 2025-04-01, not verified`,
    ]);
  });

  test('of a name keeps the name that was seen', async () => {
    await report(sam, { reason: 'name' });

    await kim.patch('/me', { displayName: 'Innocent' });

    expect(await moderate('reports')).toContain('"Kim"');
  });

  test('counts once however often one lifter sends it', async () => {
    await report(sam);
    await report(sam);
    await report(await server.signUp());

    expect(await moderate('reports')).toMatch(/^Reported by 2 /);
  });

  test('removes nobody, however many there are', async () => {
    for (let count = 0; count < 5; count++) await report(await server.signUp());

    expect(await readNames(sam)).toEqual(['Kim', 'Sam']);
  });

  test('is refused once a lifter has sent too many', async () => {
    for (let count = 0; count < REPORTS_PER_LIFTER.uses; count++) await report(sam);

    expect((await report(sam)).status).toBe(429);
  });

  test("of one's own row is refused", async () => {
    expect((await report(kim)).status).toBe(422);
  });

  test('of an unknown lifter is a 404', async () => {
    expect((await report(sam, { lifterId: randomUUID() })).status).toBe(404);
  });

  test.each([
    ['dismiss', 'lifterId', 'lift'],
    ['remove-lift', 'liftId', 'lift'],
    ['remove-lifter', 'lifterId', 'lift'],
    ['reset-name', 'lifterId', 'name'],
  ])('is closed by %s', async (action, id, reason) => {
    await report(sam, { reason });

    await moderate(action, kim[id]);

    expect(await moderate('reports')).toBe('No report is open.');
  });
});

describe('hiding a lifter', () => {
  test('leaves their row out, and every rank as it was', async () => {
    await hide(sam, kim);

    expect((await boardRightNow(sam)).rows).toMatchObject([{ rank: 2, displayName: 'Sam' }]);
  });

  test("changes nobody else's board", async () => {
    await hide(sam, kim);

    expect(await readNames(kim)).toEqual(['Kim', 'Sam']);
  });

  test('can be undone', async () => {
    await hide(sam, kim);

    await sam.delete(`/leaderboard/hidden/${kim.lifterId}`);

    expect(await readNames(sam)).toEqual(['Kim', 'Sam']);
  });

  test('reveals no name that they choose after leaving the board', async () => {
    await hide(sam, kim);

    await kim.patch('/me', { leaderboardOptIn: false, displayName: 'Kim Private' });
    await hide(sam, kim);

    const { body } = await sam.get('/leaderboard/hidden');
    expect(body).toEqual([{ lifterId: kim.lifterId, displayName: 'Kim' }]);
  });

  test('by an id that is no UUID is a 404', async () => {
    expect((await hide(sam, { lifterId: 'kim' })).status).toBe(404);
  });
});

describe.each([
  { action: 'remove-lift', id: 'liftId', kind: 'lift-removed' },
  { action: 'remove-lifter', id: 'lifterId', kind: 'lifter-removed' },
])('$action', ({ action, id, kind }) => {
  beforeEach(async () => void (await moderate(action, kim[id])));

  test('takes the row off the board at once', async () => {
    expect((await boardRightNow(sam)).rows).toMatchObject([{ rank: 1, displayName: 'Sam' }]);
  });

  test('leaves the lifter their log', async () => {
    expect(await kim.readLog()).toMatchObject([{ weightKg: 400, isPrWeight: true }]);
  });

  test('is told to that lifter alone', async () => {
    expect(await sanctionsOf(kim)).toMatchObject([{ kind, seen: false }]);
    expect(await sanctionsOf(sam)).toEqual([]);
  });

  test('outlasts opting out and in', async () => {
    await kim.patch('/me', { leaderboardOptIn: false });
    await kim.patch('/me', { leaderboardOptIn: true });

    expect(await readNames(sam)).toEqual(['Sam']);
  });

  test('is put back by one undo, even after a repeat', async () => {
    await moderate(action, kim[id]);

    await undo();

    expect(await readNames(sam)).toEqual(['Kim', 'Sam']);
  });
});

test('with one lift removed, the next best is ranked', async () => {
  await kim.saveLift({ weightKg: 120 });

  await moderate('remove-lift', kim.liftId);

  expect((await boardRightNow(kim)).me).toMatchObject({ rank: 2, value: 120 });
});

describe('reset-name', () => {
  beforeEach(async () => void (await moderate('reset-name', kim.lifterId)));

  test('puts a neutral name on the board', async () => {
    expect(await readNames(sam)).toEqual([expect.stringMatching(/^Lifter \w{4}$/), 'Sam']);
  });

  test('bars the lifter from taking that name again', async () => {
    expect((await kim.patch('/me', { displayName: 'KIM' })).status).toBe(422);
  });

  test('can be undone', async () => {
    await undo();

    expect(await readNames(sam)).toEqual(['Kim', 'Sam']);
  });

  test('when undone, spares a name that was chosen since', async () => {
    await kim.patch('/me', { displayName: 'Kimberley' });

    await undo();

    expect(await readNames(sam)).toEqual(['Kimberley', 'Sam']);
  });
});

describe("the operator's command", () => {
  test('finds a lifter and their lifts by name', async () => {
    expect(await moderate('find', 'kim')).toMatch(
      new RegExp(`${kim.lifterId}.*${kim.liftId}`, 's'),
    );
  });

  test('deletes an account by its address', async () => {
    await moderate('delete-account', kim.email.toUpperCase());

    expect(await server.tracesOf(kim.email)).toEqual([]);
  });

  test.each([
    [['ban', 'kim'], 'Usage:'],
    [['undo'], 'Usage:'],
    [['remove-lift', 'seven'], '"seven" is not an id.'],
    [['remove-lifter', '00000000-0000-4000-8000-000000000000'], 'No lifter has the id'],
  ])('answers %j with “%s”', async (words, message) => {
    await expect(moderate(...words)).rejects.toThrow(message);
  });
});

test('a deleted account leaves no report, hiding or sanction behind', async () => {
  await Promise.all([report(sam), report(kim, { lifterId: sam.lifterId })]);
  await Promise.all([hide(sam, kim), hide(kim, sam)]);
  await moderate('reset-name', kim.lifterId);

  await kim.delete('/me');
  await server.waitForJobs();

  expect(await server.tracesOf(kim.userId, kim.lifterId)).toEqual([]);
});

describe('an offensive name', () => {
  test('is refused on its field', async () => {
    const { status, body } = await sam.patch('/me', { displayName: 'fuck you' });

    expect([status, Object.keys(body.fields)]).toEqual([422, ['displayName']]);
  });

  test('that is already stored does not block other edits', async () => {
    await server.query("update profiles set display_name = 'Big Dick'");

    expect((await sam.patch('/me', { unit: 'lb' })).status).toBe(200);
  });
});
