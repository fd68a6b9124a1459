import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { IMPORT_TOO_BIG_MESSAGE, MAX_IMPORT_BYTES, toKg } from '@chalkline/shared';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { boardsOf } from '../support/boards';
import { importCsv, strongCsv } from '../support/csv';
import { startTestServer } from '../support/test-server';
import { aVideo } from '../support/videos';

const server = await startTestServer();
afterAll(() => server.close());

const FEBRUARY = [
  { date: '2025-02-17 18:10:45', weight: 102.05828325, reps: 5, note: 'Hook grip' },
  { date: '2025-02-17 18:10:45', weight: 102.05828325, reps: 5 },
  { date: '2025-02-24 07:30:12', weight: 142.5, reps: 2 },
];

const NO_UNIT = strongCsv([{ weight: 315 }]).replace('Weight (kg)', 'Weight');

/** All are 140 kg × 5 on one day, so that only their kind tells them apart. */
const PROGRAMME = strongCsv([
  { exercise: 'Sumo Deadlift', order: 'W' },
  { exercise: 'Sumo Deadlift', rpe: 8.5 },
  { exercise: 'Trap Bar Deadlift' },
  { exercise: 'Mat pulls' },
]);
const EVERYTHING = 'variants=true&warmUps=true&fillIn=true';

async function lifterWhoImported() {
  const sam = await server.signUp();
  await importCsv(sam, strongCsv(FEBRUARY));
  return sam;
}

describe('a first import', () => {
  test('adds the sets with their notes, in order', async () => {
    const sam = await lifterWhoImported();

    expect((await sam.readLog()).reverse()).toMatchObject([
      { performedAt: '2025-02-17', note: 'Hook grip' },
      { performedAt: '2025-02-17', note: null },
      { performedAt: '2025-02-24', weightKg: 142.5 },
    ]);
  });

  test('marks the records', async () => {
    const log = await (await lifterWhoImported()).readLog();

    expect(log.map((lift) => lift.isPrWeight)).toEqual([true, false, true]);
  });

  test('reaches the leaderboard', async () => {
    const sam = await lifterWhoImported();

    expect((await boardsOf(server).readBoard(sam)).me?.value).toBe(142.5);
  });

  test('a dry run writes nothing', async () => {
    const sam = await server.signUp();

    await importCsv(sam, strongCsv(FEBRUARY), 'dryRun=true');

    expect(await sam.readLog()).toEqual([]);
  });

  test('a dry run gives the import’s own answer', async () => {
    const sam = await server.signUp();

    const preview = await importCsv(sam, strongCsv(FEBRUARY), 'dryRun=true');

    expect(preview.body).toEqual((await importCsv(sam, strongCsv(FEBRUARY))).body);
  });

  test('a file with no unit is a 422 on `unit`', async () => {
    expect(await importCsv(await server.signUp(), NO_UNIT)).toMatchObject({
      status: 422,
      body: { fields: { unit: expect.any(String) } },
    });
  });

  test('a file with no unit is read in the one that is given', async () => {
    const { body } = await importCsv(await server.signUp(), NO_UNIT, 'unit=lb');

    expect(body.sets).toMatchObject([{ weightKg: toKg(315, 'lb') }]);
  });

  test('takes only the deadlift’s working sets unless more is asked for', async () => {
    const { body } = await importCsv(await server.signUp(), PROGRAMME);

    expect(body).toMatchObject({
      sets: [{ variant: 'sumo' }],
      skipped: { warmUps: 1, otherLifts: 2 },
    });
  });

  test('stores the variants, RPE and warm-ups that are asked for', async () => {
    const sam = await server.signUp();

    await importCsv(sam, PROGRAMME, `${EVERYTHING}&choices=2:block`);

    expect((await sam.readLog()).reverse()).toMatchObject([
      { variant: 'sumo', warmUp: true },
      { variant: 'sumo', warmUp: false, rpe: 8.5 },
      { variant: 'trap-bar' },
      { variant: 'block' },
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

    expect(body.sets).toMatchObject([{ performedAt: '2025-02-24', weightKg: 142.5, reps: 2 }]);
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

describe('a file that version 1.0 imported', () => {
  async function lifterWhoImportedEarly() {
    const sam = await server.signUp();
    await importCsv(sam, strongCsv([{}]));
    await server.query('update imported_sets set exercise = null where user_id = $1', [sam.userId]);
    return sam;
  }

  test('adds only what was left out', async () => {
    const { body } = await importCsv(await lifterWhoImportedEarly(), PROGRAMME, EVERYTHING);

    expect(body.sets).toMatchObject([{ warmUp: true }, { variant: 'trap-bar' }]);
  });

  test('gives the earlier sets their stance and RPE', async () => {
    const sam = await lifterWhoImportedEarly();
    const [{ id }] = await sam.readLog();

    await importCsv(sam, PROGRAMME, EVERYTHING);

    expect(await sam.readLift(id)).toMatchObject({ variant: 'sumo', rpe: 8.5 });
  });

  test('leaves a set that the lifter has edited as it is', async () => {
    const sam = await lifterWhoImportedEarly();
    const [{ id }] = await sam.readLog();
    await server.query(`update lifts set updated_at = updated_at + '1 day' where id = $1`, [id]);

    expect((await importCsv(sam, PROGRAMME, EVERYTHING)).body.filledIn).toBe(0);
  });
});

describe('undoing an import', () => {
  async function undoLatest(lifter, by = lifter) {
    const [latest] = (await lifter.get('/imports')).body;
    await by.delete(`/imports/${latest.id}`);
  }

  test('imports are listed newest first', async () => {
    const sam = await lifterWhoImported();
    await importCsv(sam, NO_UNIT, 'unit=kg');

    expect((await sam.get('/imports')).body).toMatchObject([
      { setCount: 1 },
      { setCount: 3, firstDay: '2025-02-17', lastDay: '2025-02-24' },
    ]);
  });

  test('leaves the log and its records as they were', async () => {
    const sam = await lifterWhoImported();
    const before = await sam.readLog();
    await importCsv(sam, NO_UNIT, 'unit=kg');

    await undoLatest(sam);

    expect(await sam.readLog()).toEqual(before);
  });

  test('lets the same file be imported afresh', async () => {
    const sam = await lifterWhoImported();

    await undoLatest(sam);

    expect((await importCsv(sam, strongCsv(FEBRUARY))).body.sets).toHaveLength(3);
  });

  test('keeps a set that has since been given a video', async () => {
    const sam = await lifterWhoImported();
    const [{ id }] = await sam.readLog();
    await sam.upload(id, await aVideo());

    await undoLatest(sam);

    expect(await sam.readLog()).toMatchObject([{ id }]);
  });

  test('is for its own lifter alone', async () => {
    const sam = await lifterWhoImported();

    await undoLatest(sam, await server.signUp());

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

  test.each(['unit=stone', 'dryRun=perhaps', 'choices=0:squat', 'choices=sumo'])(
    '%s is a 422',
    async (query) => {
      expect((await importCsv(await server.signUp(), strongCsv(FEBRUARY), query)).status).toBe(422);
    },
  );
});
