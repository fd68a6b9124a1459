import { afterAll, afterEach, expect, test } from 'vitest';

import { anUploadedLift } from '../support/filmed-lift';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.clock.reset());

async function aPlayableVideo() {
  const lifter = await server.signUp();
  const { id, videoKey } = await anUploadedLift(lifter);
  return { videoKey, ...(await lifter.waitForPlayback(id)) };
}

const [own, other] = await Promise.all([aPlayableVideo(), aPlayableVideo()]);
const statusOf = async (url) => (await fetch(url, { method: 'HEAD' })).status;

test('a playback URL works until the time that it states', async () => {
  server.clock.set(own.expiresAt);
  server.clock.advanceMinutes(-1);

  expect(await statusOf(own.url)).toBe(200);
});

test('a playback URL is refused 15 minutes on', async () => {
  server.clock.advanceMinutes(15);

  expect(await statusOf(own.url)).toBe(403);
});

test.each([
  ["another video's key", own.videoKey, other.videoKey],
  ['a path for a key', own.videoKey, `..%2Fwork%2F${own.videoKey}`],
  ['a later expiry', 'expires=', 'expires=9'],
  ['another signature', /signature=\w+/, `signature=${'0'.repeat(64)}`],
  ['a short signature', /signature=\w+/, 'signature=abc'],
  ['no signature', /\?.*/, ''],
])('a playback URL with %s is refused', async (_what, part, replacement) => {
  expect(await statusOf(own.url.replace(part, replacement))).toBe(403);
});
