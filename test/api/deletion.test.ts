import { afterAll, describe, expect, test } from 'vitest';

import { aFilmedLift, anUploadedLift } from '../support/filmed-lift';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

test('deleting a lift removes its analysis and its video', async () => {
  const sam = await server.signUp();
  const lift = await aFilmedLift(sam);
  await server.waitForJobs();

  await sam.delete(`/lifts/${lift.id}`);

  expect(await server.tracesOf(lift.videoKey, lift.analysisId)).toEqual([]);
});

test("a deleted lift's playback URL stops working, and gives away no path", async () => {
  const sam = await server.signUp();
  const { id } = await anUploadedLift(sam);
  const { url } = await sam.waitForPlayback(id);

  await sam.delete(`/lifts/${id}`);

  const response = await fetch(url);
  expect([response.status, await response.json()]).toEqual([404, { message: 'Not Found' }]);
});

describe('deleting an account', () => {
  test('removes every row, job and file', async () => {
    const sam = await server.signUp();
    const lift = await aFilmedLift(sam);
    await sam.delete(`/lifts/${(await sam.saveLift()).id}`);
    await server.visitor.post('/auth/apple', await server.apple.signIn({ email: sam.email }));
    await server.visitor.post('/auth/email/start', { email: sam.email });
    await sam.waitForPlayback(lift.id);

    await sam.delete('/me');
    await server.waitForJobs();

    expect(await server.tracesOf(sam.userId, sam.email, lift.id, lift.videoKey)).toEqual([]);
  });

  test('signs out every phone, and tells it why', async () => {
    const phone = await server.signUp();
    const tablet = await server.signUp({ email: phone.email });

    await phone.delete('/me');

    expect(await tablet.get('/lifts')).toMatchObject({
      status: 401,
      body: { accountDeleted: true },
    });
  });

  test('is not given as the reason for a sign-in that merely ended', async () => {
    const sam = await server.signUp();

    await sam.post('/auth/sign-out');

    expect((await sam.get('/lifts')).body).toEqual({ message: 'Sign in to continue.' });
  });

  test("leaves other lifters' videos alone", async () => {
    const [sam, alex] = [await server.signUp(), await server.signUp()];
    const { url } = await alex.waitForPlayback((await anUploadedLift(alex)).id);

    await sam.delete('/me');

    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  });

  test('lets the same address start afresh', async () => {
    const sam = await server.signUp();
    await sam.saveLift();
    await sam.delete('/me');

    const again = await server.signUp({ email: sam.email });

    expect(await again.readLog()).toEqual([]);
  });
});
