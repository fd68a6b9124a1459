import { afterAll, expect, test } from 'vitest';

import { aFilmedLift } from '../support/filmed-lift';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

async function etagOf(lifter) {
  return (await lifter.get('/lifts')).headers.get('etag');
}

test('the log is newest first, by day and then by when each set was saved', async () => {
  const sam = await server.signUp();
  await sam.saveLift({
    note: 'second',
    performedAt: '2025-04-02',
    createdAt: '2025-04-02T11:00:00+02:00',
  });
  await sam.saveLift({
    note: 'back-dated',
    performedAt: '2025-04-01',
    createdAt: '2025-04-03T09:00:00Z',
  });
  await sam.saveLift({
    note: 'latest',
    performedAt: '2025-04-02',
    createdAt: '2025-04-02T10:00:00Z',
  });

  const log = await sam.readLog();

  expect(log.map((lift) => lift.note)).toEqual(['latest', 'second', 'back-dated']);
});

test('a lift reads the same in the log as on its own', async () => {
  const sam = await server.signUp();

  const lift = await aFilmedLift(sam, { weightKg: 102.05828325, note: '"Grip" 💪\n\\' });

  expect(await sam.readLog()).toEqual([lift]);
});

test('the log is compressed', async () => {
  const sam = await server.signUp();
  await Promise.all(Array.from({ length: 5 }, () => sam.saveLift()));

  const { headers } = await sam.get('/lifts', { 'accept-encoding': 'gzip' });

  expect(headers.get('content-encoding')).toBe('gzip');
});

test('an unchanged log is not sent again', async () => {
  const sam = await server.signUp();
  await sam.saveLift();

  expect((await sam.getUnlessUnchanged('/lifts', await etagOf(sam))).status).toBe(304);
});

test('a changed log is sent again', async () => {
  const sam = await server.signUp();
  const { id } = await sam.saveLift();
  const etag = await etagOf(sam);

  await sam.patch(`/lifts/${id}`, { note: 'Belt on' });

  expect((await sam.getUnlessUnchanged('/lifts', etag)).status).toBe(200);
});

test('an ETag never comes round again, since a phone may hold a set that has come and gone', async () => {
  const sam = await server.signUp();
  const etag = await etagOf(sam);

  const { id } = await sam.saveLift();
  await sam.delete(`/lifts/${id}`);

  expect(await etagOf(sam)).not.toBe(etag);
});

test("one lifter's ETag does not pass for another's on a shared phone", async () => {
  const [sam, alex] = [await server.signUp(), await server.signUp()];
  await Promise.all([sam.saveLift(), alex.saveLift()]);

  expect((await alex.getUnlessUnchanged('/lifts', await etagOf(sam))).status).toBe(200);
});
