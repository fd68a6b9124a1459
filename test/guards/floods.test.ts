import { setTimeout as sleep } from 'node:timers/promises';

import { countBy, range } from 'es-toolkit';
import pg from 'pg';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { ImportService } from '../../apps/api/src/import/import.service';
import { VideoStates } from '../../apps/api/src/videos/lifecycle/video-states';
import { boardRightNow } from '../support/boards';
import { importCsv, strongCsv } from '../support/csv';
import { anUploadedLift } from '../support/filmed-lift';
import { insertHistory } from '../support/long-log';
import { aServer } from '../support/one-test-server';
import { startTestServer } from '../support/test-server';
import { waitFor } from '../support/wait-for';

const server = await startTestServer({ worker: false });
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const statusesOf = async (requests) => countBy(await Promise.all(requests), ({ status }) => status);

test("100 deletes that wait for their lifter's lock leave connections for everyone else", async () => {
  const [sam, alex] = [await server.signUp(), await server.signUp()];
  const ids = await insertHistory(server, sam, 100);
  const blocker = new pg.Client(server.databaseUrl);
  await blocker.connect();
  await blocker.query('begin');
  await blocker.query('select from users where id = $1 for no key update', [sam.userId]);

  const deletes = ids.map((id) => sam.delete(`/lifts/${id}`));
  await waitFor('the deletes to block', async () => {
    const text = "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
    return (await server.query(text, [server.databaseName])).length >= 2;
  });
  const others = await statusesOf([alex.get('/lifts'), alex.get('/health')]);
  await blocker.end();

  expect([others, await statusesOf(deletes)]).toEqual([{ 200: 2 }, { 204: 100 }]);
});

test('a delete from a long log is answered without ranking it', async () => {
  const sam = await server.signUp();
  const [id] = await insertHistory(server, sam, 1100);

  await sam.delete(`/lifts/${id}`);

  expect(
    await server.query('select from stale_lifters where user_id = $1', [sam.userId]),
  ).toHaveLength(1);
});

test("a delete from a long log shows on its lifter's own board at once", async () => {
  const sam = await server.signUp();
  await insertHistory(server, sam, 1100);
  const slip = await sam.saveLift({ weightKg: 400, reps: 1 });
  await boardRightNow(sam);

  await sam.delete(`/lifts/${slip.id}`);

  expect((await boardRightNow(sam)).me.value).toBe(135);
});

test.each([
  ['one lifter', 1, 60, { reading: 1, refused: 56 }],
  ['many lifters', 22, 1, { reading: 4, refused: 2 }],
])(
  'imports by %s are read a few at a time, with a 429 for too many',
  async (_who, lifterCount, each, { reading, refused }) => {
    const lifters = await Promise.all(range(lifterCount).map(() => server.signUp()));
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const read = vi.spyOn(server.app.get(ImportService), 'import').mockReturnValue(held);
    let answered = 0;

    const imports = lifters.flatMap((lifter) =>
      range(each).map(() => importCsv(lifter, strongCsv([{}])).finally(() => (answered += 1))),
    );
    await waitFor('the refusals', () => answered === refused && read.mock.calls.length >= reading);
    expect(read).toHaveBeenCalledTimes(reading);
    release({});

    expect(await statusesOf(imports)).toEqual({ 200: imports.length - refused, 429: refused });
  },
);

test('an upload that has arrived is not cut off as silent while it waits its turn', async () => {
  const impatient = await aServer({ worker: false });
  const sam = await impatient.signUp();
  impatient.app.getHttpServer().timeout = 2000;
  vi.spyOn(impatient.app.get(VideoStates), 'attach').mockImplementation(() => sleep(2500, 'key'));

  expect((await anUploadedLift(sam)).videoKey).toBe('key');
});
