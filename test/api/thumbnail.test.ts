import { execa } from 'execa';
import { afterAll, expect, test } from 'vitest';

import { aFilmedLift } from '../support/filmed-lift';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const sam = await server.signUp();
afterAll(() => server.close());

test("an analysed set's thumbnail is a JPEG that fits a square of 720", async () => {
  const { id } = await aFilmedLift(sam);
  await sam.waitForPlayback(id);

  const headers = { authorization: `Bearer ${sam.token}` };
  const input = await (await fetch(`${server.url}/lifts/${id}/thumbnail`, { headers })).bytes();

  const { stdout } = await execa({ input })`ffprobe -show_streams -of json -`;
  const [{ codec_name: codec, width, height }] = JSON.parse(stdout).streams;
  expect([codec, Math.max(width, height)]).toEqual(['mjpeg', 720]);
});

test('a set with no video has no thumbnail', async () => {
  const { id } = await sam.saveLift();

  expect((await sam.get(`/lifts/${id}/thumbnail`)).status).toBe(404);
});
