import { createHash, randomUUID } from 'node:crypto';

import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

export const APPLE_BUNDLE_ID = 'app.chalkline.test';

/** Signs identity tokens as Apple does, with a key of our own. */
export async function createAppleStandIn() {
  const header = { alg: 'RS256', kid: 'test-key' };
  const { publicKey, privateKey } = await generateKeyPair(header.alg);
  return {
    keys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), ...header }] }),

    /** The body of `POST /auth/apple` for a new Apple user, unless `claims` say otherwise. */
    async signIn(claims: JWTPayload = {}, nonce: string = randomUUID()) {
      const now = Math.floor(Date.now() / 1000);
      const identityToken = await new SignJWT({
        iss: 'https://appleid.apple.com',
        aud: APPLE_BUNDLE_ID,
        sub: randomUUID(),
        iat: now,
        exp: now + 600,
        nonce: createHash('sha256').update(nonce).digest('hex'),
        email: `${randomUUID()}@example.com`,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader(header)
        .sign(privateKey);
      return { identityToken, nonce };
    },
  };
}
