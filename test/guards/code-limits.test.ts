import { countBy, range } from 'es-toolkit';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import * as limits from '../../apps/api/src/auth/code-limits';
import { anEmail } from '../support/lifter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ settings: { TRUST_PROXY: 1 } });
afterAll(() => server.close());

let email;
beforeEach(() => void (email = anEmail()));
afterEach(async () => {
  vi.restoreAllMocks();
  await server.query('delete from rate_limits');
});

/** Someone on a network of their own, signing in as `email`. */
function caller(network) {
  const headers = { 'x-forwarded-for': `192.0.2.${network}` };
  const ask = (address = email) =>
    server.visitor.post('/auth/email/start', { email: address }, headers);
  const verify = (code) => server.visitor.post('/auth/email/verify', { email, code }, headers);
  const guess = () => verify(server.mail.codeFor(email) === '000000' ? '000001' : '000000');
  return {
    ask,
    verify,
    guess,
    signIn: () => ask().then(() => verify(server.mail.codeFor(email))),
    /** Gives the number of guesses that were allowed, and the refusal. */
    async guessUntilRefused() {
      await ask();
      for (let allowed = 0; allowed < 100; allowed++) {
        const refusal = await guess();
        if (refusal.status === 429) return { allowed, refusal };
        if (allowed % 5 === 4) await ask();
      }
      throw new Error('Guessing was never refused.');
    },
  };
}
const [owner, stranger] = [caller(1), caller(2)];

async function statusesOf(count, send) {
  return countBy(await Promise.all(range(count).map(() => send())), (reply) => reply.status);
}

describe('a stranger', () => {
  test('who guesses while no code is waiting uses up nothing', async () => {
    expect(await statusesOf(41, () => owner.verify('000000'))).toEqual({ 422: 41 });

    expect((await owner.signIn()).status).toBe(200);
  });

  test('who uses up all their codes and guesses has not locked the owner out', async () => {
    await stranger.guessUntilRefused();
    await server.passHours(1);
    await stranger.guessUntilRefused();
    await statusesOf(40, stranger.ask);

    expect((await owner.signIn()).status).toBe(200);
  });

  test("on the owner's own network makes them wait an hour at first", async () => {
    const { refusal } = await owner.guessUntilRefused();

    expect(Number(refusal.headers.get('retry-after'))).toBeLessThanOrEqual(3600);
  });
});

describe('guessing', () => {
  test('from one network stops at 20 a day', async () => {
    const allowed = [];
    for (let hour = 0; hour < 3; hour++) {
      allowed.push((await stranger.guessUntilRefused()).allowed);
      await server.passHours(1);
    }

    expect(allowed).toEqual([10, 10, 0]);
  });

  test('at one address is limited whatever the networks', async () => {
    await stranger.ask();
    await stranger.guess();
    await server.useUp(limits.GUESSES_PER_ADDRESS);

    expect((await caller(3).guess()).status).toBe(429);
  });

  test('from one network is limited whatever the addresses', async () => {
    await stranger.ask();
    await stranger.guess();
    await server.useUp(limits.GUESSES_PER_NETWORK);

    email = anEmail();

    expect((await stranger.guessUntilRefused()).allowed).toBe(0);
  });
});

describe('only mail that was sent counts:', () => {
  const failMail = () =>
    vi.spyOn(server.mail, 'sendSignInCode').mockRejectedValue(new Error('down'));

  test('500 requests for one address leave the rest of the gym their codes', async () => {
    expect(await statusesOf(500, stranger.ask)).toEqual({ 204: 10, 429: 490 });

    expect((await stranger.ask(anEmail())).status).toBe(204);
  });

  test('ten mails that fail leave the lifter their codes', async () => {
    const mail = failMail();
    await statusesOf(10, owner.ask);
    mail.mockRestore();

    expect((await owner.signIn()).status).toBe(200);
  });

  test('a resend that fails leaves the code already received', async () => {
    await owner.ask();
    failMail();

    expect((await owner.ask()).status).toBe(503);

    expect((await owner.verify(server.mail.codeFor(email))).status).toBe(200);
  });
});

test('an address that never signs in is forgotten when its code expires', async () => {
  const later = anEmail();
  await owner.ask();
  await server.query("update verifications set expires_at = expires_at - interval '10 minutes'");
  await owner.ask(later);

  await server.runSchedule('forget-expired-codes');

  expect(await server.tracesOf(email, later)).toEqual([expect.stringContaining(later)]);
});
