import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

test('there is no profile before Setup', async () => {
  const sam = await server.signUp({ profile: null });

  expect((await sam.get('/me')).status).toBe(404);
});

test('a name completes Setup, in kg and on the leaderboard', async () => {
  const sam = await server.signUp({ profile: null });

  await sam.patch('/me', { displayName: '  Sam  ' });

  expect((await sam.get('/me')).body).toEqual({
    id: sam.userId,
    displayName: 'Sam',
    unit: 'kg',
    bodyweightKg: null,
    leaderboardOptIn: true,
    createdAt: expect.any(String),
  });
});

test('of two phones on Setup, the first one’s profile stands', async () => {
  const phone = await server.signUp({ profile: null });
  const tablet = await server.signUp({ profile: null, email: phone.email });
  const first = { displayName: 'Sam', unit: 'lb', bodyweightKg: 80, leaderboardOptIn: false };
  const second = { displayName: 'Sammy', unit: 'kg', bodyweightKg: null, leaderboardOptIn: true };

  expect((await phone.post('/me', first)).status).toBe(201);
  expect((await tablet.post('/me', second)).status).toBe(409);

  expect((await tablet.get('/me')).body).toMatchObject(first);
});

test('Setup without a name is refused on that field', async () => {
  const sam = await server.signUp({ profile: null });

  const { body } = await sam.patch('/me', { unit: 'lb' });

  expect(body.fields).toEqual({ displayName: 'Enter a name.' });
});

test('an edit changes only the fields that it names', async () => {
  const sam = await server.signUp({
    profile: { unit: 'lb', bodyweightKg: 80, leaderboardOptIn: false },
  });

  const { body } = await sam.patch('/me', { bodyweightKg: null });

  expect(body).toMatchObject({
    displayName: 'Sam',
    unit: 'lb',
    bodyweightKg: null,
    leaderboardOptIn: false,
  });
});

test('two lifters may share a name, in any script', async () => {
  const profile = { displayName: '山田太郎' };
  await server.signUp({ profile });

  const namesake = await server.signUp({ profile });

  expect((await namesake.get('/me')).body).toMatchObject(profile);
});

test.each([
  ['displayName', 'Al'],
  ['displayName', 'Sam\u202Eelur'],
  ['unit', 'stone'],
  ['bodyweightKg', 19],
  ['bodyweightKg', 401],
  ['leaderboardOptIn', 'yes'],
])('a %s of %j is refused on that field', async (field, value) => {
  const sam = await server.signUp();

  const { status, body } = await sam.patch('/me', { [field]: value });

  expect(status).toBe(422);
  expect(Object.keys(body.fields)).toEqual([field]);
});
