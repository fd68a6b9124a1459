import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { IMPORT_TOO_BIG_MESSAGE, MAX_IMPORT_BYTES, toKg } from '@chalkline/shared';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { boardsOf } from '../support/boards';
import { importCsv, strongCsv } from '../support/csv';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const FEBRUARY = [
  { date: '2025-02-17 18:10:45', weight: 102.05828325, reps: 5, note: 'Hook grip' },
  { date: '2025-02-17 18:10:45', weight: 102.05828325, reps: 5 },
  { date: '2025-02-24 07:30:12', weight: 142.5, reps: 2 },
];

async function lifterWhoImported() {
  const sam = await server.signUp();
  await importCsv(sam, strongCsv(FEBRUARY));
  return sam;
}

describe('a first import', () => {
  test('adds the sets with their notes, in order, with records marked and none verified', async () => {
    const sam = await lifterWhoImported();

    expect((await sam.readLog()).reverse()).toMatchObject([
      { performedAt: '2025-02-17', note: 'Hook grip', isPrWeight: true, verified: false },
      { performedAt: '2025-02-17', note: null, isPrWeight: false, verified: false },
      { performedAt: '2025-02-24', weightKg: 142.5, isPrWeight: true, verified: false },
    ]);
  });

  test('reaches the leaderboard', async () => {
    const sam = await lifterWhoImported();

    expect((await boardsOf(server).readBoard(sam)).me?.value).toBe(142.5);
  });

  test('a dry run gives the import’s answer and writes nothing', async () => {
    const sam = await server.signUp();

    const preview = await importCsv(sam, strongCsv(FEBRUARY), 'dryRun=true');

    expect(await sam.readLog()).toEqual([]);
    expect(preview.body.sets[2]).toEqual({ performedAt: '2025-02-24', weightKg: 142.5, reps: 2 });
    expect(preview.body).toEqual((await importCsv(sam, strongCsv(FEBRUARY))).body);
  });

  test('a file with no unit is a 422 on `unit` until one is given', async () => {
    const sam = await server.signUp();
    const file = strongCsv([{ weight: 315 }]).replace('Weight (kg)', 'Weight');

    expect(await importCsv(sam, file)).toMatchObject({
      status: 422,
      body: { fields: { unit: expect.any(String) } },
    });
    expect((await importCsv(sam, file, 'unit=lb')).body.sets).toMatchObject([
      { weightKg: toKg(315, 'lb') },
    ]);
  });

  test('a set that was also logged by hand is not added twice', async () => {
    const sam = await server.signUp();
    await sam.saveLift({ performedAt: '2025-02-17', weightKg: toKg(225, 'lb'), reps: 5 });

    const { body } = await importCsv(sam, strongCsv(FEBRUARY));

    expect(body.skipped.alreadyLogged).toBe(1);
    expect(await sam.readLog()).toHaveLength(3);
  });

  test('another lifter’s import of the same file is their own', async () => {
    await lifterWhoImported();

    expect(await (await lifterWhoImported()).readLog()).toHaveLength(3);
  });
});

describe('importing again', () => {
  test('the same file adds nothing', async () => {
    const { body } = await importCsv(await lifterWhoImported(), strongCsv(FEBRUARY));

    expect(body).toMatchObject({ sets: [], skipped: { alreadyLogged: 3 } });
  });

  test('a longer export adds only what is new', async () => {
    const later = [...FEBRUARY, { date: '2025-02-24 07:30:12', weight: 142.5, reps: 2 }];

    const { body } = await importCsv(await lifterWhoImported(), strongCsv(later));

    expect(body.sets).toEqual([{ performedAt: '2025-02-24', weightKg: 142.5, reps: 2 }]);
  });

  test('a copy in which a spreadsheet dropped the seconds and the decimals adds nothing', async () => {
    const copy = strongCsv([
      { date: '17/02/2025 18:10', weight: 102, reps: 5 },
      { date: '17/02/2025 18:10', weight: 102, reps: 5 },
      { date: '24/02/2025 07:30', weight: 143, reps: 2 },
    ]);

    expect((await importCsv(await lifterWhoImported(), copy)).body.sets).toEqual([]);
  });

  test('an edited set keeps its edit, and does not come back as it was', async () => {
    const sam = await lifterWhoImported();
    const [latest] = await sam.readLog();
    await sam.patch(`/lifts/${latest?.id}`, { performedAt: '2025-02-25', weightKg: 150 });

    await importCsv(sam, strongCsv(FEBRUARY));

    expect(await sam.readLog()).toMatchObject([{ weightKg: 150 }, {}, {}]);
  });

  test('a deleted set stays deleted, and is reported', async () => {
    const sam = await lifterWhoImported();
    const [latest] = await sam.readLog();
    await sam.delete(`/lifts/${latest?.id}`);

    const { body } = await importCsv(sam, strongCsv(FEBRUARY));

    expect(body).toMatchObject({ sets: [], skipped: { alreadyLogged: 2, deleted: 1 } });
  });

  test('racing imports add each set once', async () => {
    const sam = await server.signUp();

    const replies = await Promise.all([1, 2, 3].map(() => importCsv(sam, strongCsv(FEBRUARY))));

    expect(replies.map(({ body }) => body.sets.length).sort()).toEqual([0, 0, 3]);
    expect(await sam.readLog()).toHaveLength(3);
  });
});

describe('all or nothing', () => {
  test('one unreadable deadlift is a 422 that names it, and nothing is written', async () => {
    const sam = await server.signUp();

    const { status, body } = await importCsv(sam, strongCsv([...FEBRUARY, { date: 'soon' }]));

    expect(status).toBe(422);
    expect(body.fields.file).toContain('row 5, “soon”');
    expect(await sam.readLog()).toEqual([]);
  });

  test('a database failure after the lifts are written leaves none behind', async () => {
    const sam = await server.signUp();
    await server.query('alter table imported_sets add constraint broken check (false) not valid');
    onTestFinished(async () => {
      await server.query('alter table imported_sets drop constraint broken');
    });

    expect((await importCsv(sam, strongCsv(FEBRUARY))).status).toBe(503);
    expect(await sam.readLog()).toEqual([]);
  });
});

describe('limits', () => {
  test.each(['dryRun=true', 'dryRun=false'])(
    'a file that would take the log past 20,000 sets is refused (%s)',
    async (query) => {
      const sam = await lifterWhoImported();

      const { body } = await importCsv(sam, strongCsv(Array(19_998).fill({ reps: 1 })), query);

      expect(body.fields.file).toContain('would bring yours to 20,001');
      expect(await sam.readLog()).toHaveLength(3);
    },
  );

  test('a file over 20 MB is a 413 before any of it is sent', async () => {
    const { token } = await server.signUp();
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'text/csv',
      'content-length': MAX_IMPORT_BYTES + 1,
    };

    const upload = request(`${server.url}/lifts/import`, { method: 'POST', headers });
    onTestFinished(() => void upload.destroy());
    upload.flushHeaders();
    const [reply] = await once(upload, 'response');

    expect(reply.statusCode).toBe(413);
    expect(await json(reply)).toEqual({ message: IMPORT_TOO_BIG_MESSAGE });
  });

  test('a file over 20 MB that does not announce its size is told the same', async () => {
    const { token } = await server.signUp();
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'text/csv' };

    const upload = request(`${server.url}/lifts/import`, { method: 'POST', headers });
    onTestFinished(() => void upload.destroy());
    upload.write(Buffer.alloc(MAX_IMPORT_BYTES + 1));
    const [reply] = await once(upload, 'response');

    expect(await json(reply)).toEqual({ message: IMPORT_TOO_BIG_MESSAGE });
  });

  test('a body that is not CSV is a 415', async () => {
    expect((await (await server.signUp()).post('/lifts/import', { sets: [] })).status).toBe(415);
  });

  test.each(['unit=stone', 'dryRun=perhaps'])('%s is a 422', async (query) => {
    expect((await importCsv(await server.signUp(), strongCsv(FEBRUARY), query)).status).toBe(422);
  });
});
