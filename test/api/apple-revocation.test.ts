import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { startAppleApi } from '../stand-ins/apple-api';
import { bodyOf } from '../support/http-client';
import { lifterAt } from '../support/lifter';
import { startTestServer } from '../support/test-server';
import { waitFor } from '../support/wait-for';

const apple = await startAppleApi();
const server = await startTestServer({ appleUrl: apple.url, settings: apple.settings });
afterAll(async () => {
  await server.close();
  apple.close();
});

/** Skips the waits between tries, until no call to Apple is left. */
const finishCalls = () =>
  waitFor('the calls to Apple', async () => {
    await server.query("update pgboss.job set start_after = now() where name like 'apple-%'");
    // Counted apart, since an update misses a failing job: pg-boss deletes it and inserts it again.
    const left = await server.query("select id from pgboss.job where name like 'apple-%'");
    return left.length === 0;
  });

async function signIn() {
  const code = randomUUID();
  const attempt = { ...(await server.apple.signIn()), authorizationCode: code };
  const account = await bodyOf(server.visitor.post('/auth/apple', attempt));
  return { ...lifterAt(server.url, account), code };
}

async function aLifterWithAGrant() {
  const lifter = await signIn();
  await finishCalls();
  return lifter;
}

test("deleting an account revokes Apple's grant", async () => {
  const sam = await aLifterWithAGrant();

  await sam.delete('/me');
  await finishCalls();

  expect(apple.isRevoked(sam.code)).toBe(true);
});

test("a copy of the database holds Apple's token only encrypted", async () => {
  const sam = await aLifterWithAGrant();

  expect(await server.tracesOf(`apple_grants (${sam.userId}`)).toHaveLength(1);
  expect(await server.tracesOf(sam.code)).toEqual([]);
});

test('deleting does not wait while Apple hangs', async () => {
  const sam = await aLifterWithAGrant();
  const hanging = apple.hangNext();

  const { status } = await sam.delete('/me');
  const release = await hanging;

  expect(status).toBe(204);
  expect(await server.query('select from users where id = $1', [sam.userId])).toEqual([]);
  release();
});

test.each([
  ['fails', 500, {}],
  ["refuses the server's key", 400, { error: 'invalid_client' }],
])('where Apple %s, revoking is tried again', async (_what, status, body) => {
  const sam = await aLifterWithAGrant();
  apple.answerNext(status, body);

  await sam.delete('/me');
  await finishCalls();

  expect(apple.isRevoked(sam.code)).toBe(true);
});

test('a grant that Apple says has ended is not tried again', async () => {
  const sam = await aLifterWithAGrant();
  apple.answerNext(400, { error: 'invalid_grant' });

  await sam.delete('/me');
  await finishCalls();

  expect(apple.isRevoked(sam.code)).toBe(false);
});

test('an account deleted before Apple has answered its sign-in is revoked too', async () => {
  const hanging = apple.hangNext();
  const sam = await signIn();
  const release = await hanging;

  await sam.delete('/me');
  release();
  await finishCalls();

  expect(apple.isRevoked(sam.code)).toBe(true);
});
