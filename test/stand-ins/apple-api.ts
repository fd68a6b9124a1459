import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { jwtVerify } from 'jose';

import { APPLE_BUNDLE_ID } from './apple';

/** Apple's token and revoke endpoints, on loopback, as its documentation describes them. */
export async function startAppleApi() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const settings = { APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY', APPLE_PRIVATE_KEY: privateKey };
  const revoked = new Set<string>();
  const mishaps: ((reply: ServerResponse) => Promise<unknown>)[] = [];

  async function isOurClient(form: URLSearchParams) {
    const secret = await jwtVerify(form.get('client_secret'), publicKey, {
      algorithms: ['ES256'],
      issuer: settings.APPLE_TEAM_ID,
      subject: APPLE_BUNDLE_ID,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const hasOurKey = secret?.protectedHeader.kid === settings.APPLE_KEY_ID;
    return hasOurKey && form.get('client_id') === APPLE_BUNDLE_ID;
  }

  const server = createServer(async (call, reply) => {
    const form = new URLSearchParams(await text(call));
    await mishaps.shift()?.(reply);
    if (reply.writableEnded) return;

    if (!(await isOurClient(form))) answer(reply, 400, { error: 'invalid_client' });
    else if (call.url === '/auth/token' && form.get('grant_type') === 'authorization_code') {
      answer(reply, 200, { refresh_token: tokenFor(form.get('code')) });
    } else if (call.url === '/auth/revoke') {
      revoked.add(form.get('token'));
      reply.end();
    } else answer(reply, 400, { error: 'invalid_request' });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    settings,
    isRevoked: (code: string) => revoked.has(tokenFor(code)),

    answerNext(status: number, body = {}) {
      mishaps.push(async (reply) => answer(reply, status, body));
    },

    /** Leaves the next call unanswered. Resolves, once it has come, to how to let it through. */
    hangNext: () => new Promise<() => void>((hasCome) => mishaps.push(() => new Promise(hasCome))),

    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

function tokenFor(code: string) {
  return `token for ${code}`;
}

function answer(reply: ServerResponse, status: number, body: object) {
  reply.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
