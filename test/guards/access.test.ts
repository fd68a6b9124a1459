import { afterAll, describe, expect, test } from 'vitest';

import { aFilmedLift } from '../support/filmed-lift';
import { httpClient } from '../support/http-client';
import { anEmail } from '../support/lifter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const [sam, alex, signedOut] = await Promise.all([1, 2, 3].map(() => server.signUp()));
await signedOut.post('/auth/sign-out');
const lift = await aFilmedLift(sam);
await sam.waitForPlayback(lift.id);

const OPEN_PATHS = [
  '/health',
  '/privacy',
  '/delete-account',
  '/auth/email/start',
  '/auth/email/verify',
  '/auth/apple',
  '/videos/{videoKey}.mp4',
  '/clips/{name}.mp4',
];

// Read from the server itself, so that a new route is tested without being listed here.
const { paths } = (await server.visitor.get('/openapi.json')).body;
const routes = Object.entries(paths)
  .filter(([path]) => !OPEN_PATHS.includes(path))
  .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method.toUpperCase(), path]));
const liftRoutes = routes.filter(([, path]) => path.includes('{id}'));

async function statusOf(client, method, path, id = lift.id) {
  const body = method === 'GET' ? undefined : { reps: 1 };
  return (await client.send(method, path.replace('{id}', id), body)).status;
}

describe.each(routes)('%s %s', (method, path) => {
  test('refuses a request with no token', async () => {
    expect(await statusOf(server.visitor, method, path)).toBe(401);
  });

  test('refuses an ended token', async () => {
    expect(await statusOf(signedOut, method, path)).toBe(401);
  });
});

describe.each(liftRoutes)('%s %s', (method, path) => {
  test("neither finds nor changes another lifter's lift", async () => {
    expect(await statusOf(alex, method, path)).toBe(404);
    expect(await sam.readLift(lift.id)).toEqual(lift);
  });

  test('finds nothing under an id that is no UUID', async () => {
    expect(await statusOf(sam, method, path, 'seven')).toBe(404);
  });
});

test.each(['/privacy', '/delete-account'])(
  '%s is a web page that anyone can read',
  async (path) => {
    const { status, headers } = await fetch(server.url + path);

    expect([status, headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
  },
);

test("a log holds no other lifter's sets", async () => {
  expect(await alex.readLog()).toEqual([]);
});

describe('a copy of the database', () => {
  test('holds no token that works', async () => {
    const [{ token }] = await server.query('select token from sessions where user_id = $1', [
      sam.userId,
    ]);

    expect((await httpClient(server.url, token).get('/me')).status).toBe(401);
  });

  test('holds no code, only a keyed hash of it', async () => {
    await server.visitor.post('/auth/email/start', { email: anEmail() });

    expect(await server.query('select value from verifications')).toEqual([
      { value: expect.stringMatching(/^[0-9a-f]{64}:0$/) },
    ]);
  });
});
