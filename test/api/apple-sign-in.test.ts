import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createAppleStandIn } from '../stand-ins/apple';
import { anEmail, lifterAt } from '../support/lifter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const REFUSED = { status: 422, body: { fields: { identityToken: expect.any(String) } } };

const send = (attempt) => server.visitor.post('/auth/apple', attempt);
const signIn = async (claims) => send(await server.apple.signIn(claims));
const minutesAgo = (minutes) => Math.floor(Date.now() / 1000) - minutes * 60;

test("Apple's token gives a session that works", async () => {
  const { body } = await signIn();

  expect((await lifterAt(server.url, body).get('/lifts')).status).toBe(200);
});

test('an Apple user keeps their account when their address changes', async () => {
  const first = await signIn({ sub: 'sam', email: anEmail() });

  const second = await signIn({ sub: 'sam', email: anEmail() });

  expect(second).toMatchObject({ status: 200, body: { userId: first.body.userId } });
});

test.each([true, 'true'])(
  'an address verified as %j joins its e-mail account',
  async (verified) => {
    const sam = await server.signUp();

    const { body } = await signIn({ email: sam.email, email_verified: verified });

    expect(body.userId).toBe(sam.userId);
  },
);

test.each([false, 'false', undefined])(
  'an address verified as %j joins nothing',
  async (verified) => {
    const sam = await server.signUp();

    expect(await signIn({ email: sam.email, email_verified: verified })).toMatchObject(REFUSED);
  },
);

test.each([
  ['from another issuer', { iss: 'https://example.com' }],
  ['for another app', { aud: 'com.example.other' }],
  ['that has expired', { iat: minutesAgo(15), exp: minutesAgo(5) }],
  ['that was made hours ago', { iat: minutesAgo(180) }],
  ['for another nonce', { nonce: 'another' }],
  ['with no address', { email: undefined }],
])('a token %s is refused', async (_what, claims) => {
  expect(await signIn(claims)).toMatchObject(REFUSED);
});

test("a token signed with a key that is not Apple's is refused", async () => {
  const impostor = await createAppleStandIn();

  expect(await send(await impostor.signIn())).toMatchObject(REFUSED);
});

test('an unsigned token is refused', async () => {
  const { identityToken, nonce } = await server.apple.signIn();
  const unsigned = new UnsecuredJWT(decodeJwt(identityToken)).encode();

  expect(await send({ identityToken: unsigned, nonce })).toMatchObject(REFUSED);
});

test('the hashed nonce inside a token does not pass for the nonce', async () => {
  const { identityToken } = await server.apple.signIn();

  expect(await send({ identityToken, nonce: decodeJwt(identityToken).nonce })).toMatchObject(
    REFUSED,
  );
});

test('a nonce works once', async () => {
  const attempt = await server.apple.signIn();
  await send(attempt);

  expect(await send(attempt)).toMatchObject(REFUSED);
});

test.each([
  ['cannot be reached', { appleKeys: () => Promise.reject(new TypeError('fetch failed')) }],
  ['has no Apple sign-in', { settings: { APPLE_BUNDLE_ID: undefined } }],
])('a failure on our side is a 503 that says "%s"', async (message, options) => {
  const broken = await startTestServer(options);
  onTestFinished(() => broken.close());

  const { status, body } = await broken.visitor.post('/auth/apple', await broken.apple.signIn());

  expect(status).toBe(503);
  expect(body.message).toContain(message);
});
