import { afterAll, describe, expect, test } from 'vitest';

import { anEmail } from '../support/lifter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

async function aCode(email = anEmail()) {
  await server.visitor.post('/auth/email/start', { email });
  return { email, code: server.mail.codeFor(email) };
}

const verify = (attempt) => server.visitor.post('/auth/email/verify', attempt);
const mistyped = ({ email, code }) => ({ email, code: code === '000000' ? '000001' : '000000' });

describe('a code', () => {
  test('is six digits', async () => {
    expect((await aCode()).code).toMatch(/^\d{6}$/);
  });

  test('is asked for in the same way whether or not the account exists', async () => {
    const { email } = await server.signUp();

    const known = await server.visitor.post('/auth/email/start', { email });
    const unknown = await server.visitor.post('/auth/email/start', { email: anEmail() });

    expect([known.status, unknown.status]).toEqual([204, 204]);
  });

  test('is not sent to something that is no address', async () => {
    const { status, body } = await server.visitor.post('/auth/email/start', { email: 'sam' });

    expect(status).toBe(422);
    expect(body.fields.email).toContain('e-mail address');
  });

  test('that is wrong is refused on its field', async () => {
    const { status, body } = await verify(mistyped(await aCode()));

    expect(status).toBe(422);
    expect(body.fields.code).toContain('not right');
  });

  test('survives a slip of the thumb', async () => {
    const attempt = await aCode();
    await verify(mistyped(attempt));

    expect((await verify(attempt)).status).toBe(200);
  });

  test('stops working after five wrong guesses', async () => {
    const attempt = await aCode();
    for (let guess = 0; guess < 5; guess++) await verify(mistyped(attempt));

    expect((await verify(attempt)).body.fields.code).toContain('too many tries');
  });

  test('works once, even when two uses race', async () => {
    const attempt = await aCode();

    const replies = await Promise.all([verify(attempt), verify(attempt)]);

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 422]);
  });

  test.each([
    ['8 minutes', 200],
    ['10 minutes', 422],
  ])('that is %s old is answered %i', async (age, status) => {
    const attempt = await aCode();
    await server.query('update verifications set expires_at = expires_at - $1::interval', [age]);

    expect((await verify(attempt)).status).toBe(status);
  });

  test('is replaced by a newer one', async () => {
    const first = await aCode();
    await aCode(first.email);

    expect((await verify(first)).status).toBe(422);
  });
});

test('an address with capitals and spaces is the same account', async () => {
  const sam = await server.signUp({ email: 'sam@example.com' });
  const email = ' Sam@Example.com ';

  await server.visitor.post('/auth/email/start', { email });
  const { body } = await verify({ email, code: server.mail.codeFor('sam@example.com') });

  expect(body.userId).toBe(sam.userId);
});

describe('a session', () => {
  function passDays(lifter, days) {
    return server.query(
      'update sessions set expires_at = expires_at - $1::interval where user_id = $2',
      [`${days * 24} hours`, lifter.userId],
    );
  }

  test('ends after 90 days without use', async () => {
    const sam = await server.signUp();

    await passDays(sam, 90);

    expect((await sam.get('/me')).status).toBe(401);
  });

  test('lasts 90 days from its last use', async () => {
    const sam = await server.signUp();

    await passDays(sam, 89);
    await sam.get('/me');
    await passDays(sam, 89);

    expect((await sam.get('/me')).status).toBe(200);
  });

  test('ends on sign-out, and only on that phone', async () => {
    const phone = await server.signUp();
    const tablet = await server.signUp({ email: phone.email });

    expect((await phone.post('/auth/sign-out')).status).toBe(204);

    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
  });

  test('can be signed out of however old it is', async () => {
    const sam = await server.signUp();
    await server.query("update sessions set created_at = '2020-01-01' where user_id = $1", [
      sam.userId,
    ]);

    expect((await sam.post('/auth/sign-out')).status).toBe(204);
  });
});
