import { afterAll, expect, test } from 'vitest';

import { aFilmedLift, anUploadedLift, smallVideo } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const sam = await server.signUp();
afterAll(() => server.close());

const removeVideo = ({ id, videoKey }) => sam.delete(`/lifts/${id}/video?videoKey=${videoKey}`);

async function replaceVideo(lift) {
  await removeVideo(lift);
  await sam.upload(lift.id, smallVideo);
  return sam.waitForResult(lift.id);
}

test('the set stays, without its score or mark', async () => {
  const lift = await aFilmedLift(sam, { weightKg: 140 });

  expect((await removeVideo(lift)).status).toBe(204);
  expect(await sam.readLift(lift.id)).toMatchObject({
    weightKg: 140,
    status: 'logged',
    videoKey: null,
    analysisId: null,
    formScore: null,
    verified: false,
  });
});

test('a URL that was already given out stops playing', async () => {
  const lift = await aFilmedLift(sam);
  const { url } = await sam.waitForPlayback(lift.id);

  await removeVideo(lift);

  expect((await fetch(url)).status).toBe(404);
});

test('the lift then takes another video', async () => {
  const lift = await aFilmedLift(sam);

  const replaced = await replaceVideo(lift);

  expect(replaced.status).toBe('analysed');
  expect(replaced.videoKey).not.toBe(lift.videoKey);
});

test('a late repeat spares the video that came after', async () => {
  const lift = await aFilmedLift(sam);
  const replaced = await replaceVideo(lift);

  expect((await removeVideo(lift)).status).toBe(204);
  expect(await sam.readLift(lift.id)).toEqual(replaced);
});

test('a video that is removed during its analysis leaves no result', async () => {
  const analysis = holdNextAnalysis(server);
  const lift = await anUploadedLift(sam);
  await analysis.started();

  await removeVideo(lift);
  await analysis.release();
  await aFilmedLift(sam);

  expect(await sam.readLift(lift.id)).toMatchObject({ status: 'logged', analysisId: null });
});

test('the key may come in the body', async () => {
  const { id, videoKey } = await aFilmedLift(sam);

  await sam.send('DELETE', `/lifts/${id}/video`, { videoKey });

  expect((await sam.readLift(id)).videoKey).toBeNull();
});

test('a removal that names no video is refused on videoKey', async () => {
  const { id } = await sam.saveLift();

  expect(await sam.delete(`/lifts/${id}/video`)).toMatchObject({
    status: 422,
    body: { fields: { videoKey: expect.any(String) } },
  });
});
