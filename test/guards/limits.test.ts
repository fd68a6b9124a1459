import { afterAll, afterEach, describe, expect, test } from 'vitest';

import * as limits from '../../apps/api/src/auth/code-limits';
import { UPLOADS_PER_LIFTER } from '../../apps/api/src/infrastructure/rate-limits/limits';
import { createDeployment } from '../support/deployment';
import { anEmail, lifterAt } from '../support/lifter';
import { build } from '../support/test-deployment';

const deployment = await createDeployment(build);
const [first, second, behindProxy] = await Promise.all([
  deployment.start('api'),
  deployment.start('api'),
  deployment.start('api', { TRUST_PROXY: '1' }),
]);
afterAll(() => deployment.remove());
afterEach(() => deployment.query('delete from rate_limits'));

/** Sends `count` requests to the two servers in turn, and counts each status. */
async function flood(count, send) {
  const statuses = {};
  for (let sent = 0; sent < count; sent++) {
    const { status } = await send(sent % 2 === 0 ? first : second);
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

const from = (forwardedFor) => (forwardedFor ? { 'x-forwarded-for': forwardedFor } : {});

function askForCode(server, { email = anEmail(), forwardedFor } = {}) {
  return server.visitor.post('/auth/email/start', { email }, from(forwardedFor));
}

describe('across two servers', () => {
  test('one address is sent only so many codes', async () => {
    const email = anEmail();
    const { uses } = limits.CODES_PER_CALLER;

    expect(await flood(uses + 2, (server) => askForCode(server, { email }))).toEqual({
      204: uses,
      429: 2,
    });
  });

  test('one network gets only so many codes, whatever the addresses', async () => {
    await askForCode(first);
    await deployment.useUp(limits.CODES_PER_NETWORK);

    expect((await askForCode(second)).status).toBe(429);
  });

  test('five requests at once for one address all succeed, and leave one code', async () => {
    const email = anEmail();
    const servers = [first, second, first, second, first];

    const replies = await Promise.all(servers.map((server) => askForCode(server, { email })));

    expect(replies.map((reply) => reply.status)).toEqual([204, 204, 204, 204, 204]);
    expect(await deployment.tracesOf(email)).toHaveLength(1);
  });

  test('one lifter may upload only so often', async () => {
    const sam = await first.signUp();
    const { id } = await sam.saveLift();
    const { uses } = UPLOADS_PER_LIFTER;

    const statuses = await flood(uses + 2, ({ url }) =>
      lifterAt(url, sam).post(`/lifts/${id}/video`),
    );

    expect(statuses).toEqual({ 422: uses, 429: 2 });
  });
});

test('a refusal says how long to wait', async () => {
  await askForCode(first);
  await deployment.useUp(limits.CODES_PER_NETWORK);

  const { headers, body } = await askForCode(first);

  expect(Number(headers.get('retry-after'))).toBeGreaterThan(3000);
  expect(body.message).toMatch(/^Too many codes have been asked for. Try again in \d+ \w+\.$/);
});

test('a hundred lifters can sign in from one gym', async () => {
  const lifters = [];
  for (let wave = 0; wave < 5; wave++) {
    lifters.push(
      ...(await Promise.all(Array.from({ length: 20 }, () => first.signUp({ profile: null })))),
    );
  }

  expect(new Set(lifters.map((lifter) => lifter.userId)).size).toBe(100);
});

describe('a forwarding header', () => {
  async function statusOnceUsedUp(server, usedUpBy, forwardedFor) {
    await askForCode(server, { forwardedFor: usedUpBy });
    await deployment.useUp(limits.CODES_PER_NETWORK);
    return (await askForCode(server, { forwardedFor })).status;
  }

  test('is ignored where there is no proxy', async () => {
    expect(await statusOnceUsedUp(first, '192.0.2.1', '192.0.2.2')).toBe(429);
  });

  test('tells callers apart behind a proxy', async () => {
    expect(await statusOnceUsedUp(behindProxy, '192.0.2.1', '192.0.2.2')).toBe(204);
  });

  test('is believed only as far as the proxy wrote it', async () => {
    expect(await statusOnceUsedUp(behindProxy, '192.0.2.1', '192.0.2.2, 192.0.2.1')).toBe(429);
  });
});
