import { probeVideo } from '@chalkline/analysis/video';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { fixedAnalysis } from '../stand-ins/fixed-analysis';
import { anUploadedLift, download, playbackCopyOf } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';
import { aVideo } from '../support/videos';

const server = await startTestServer();
const sam = await server.signUp();
afterAll(() => server.close());

async function aPlaybackUrl() {
  return sam.waitForPlayback((await anUploadedLift(sam)).id);
}

describe('a playback URL', () => {
  test('is a 404 for a lift with no video', async () => {
    const { id } = await sam.saveLift();

    expect((await sam.get(`/lifts/${id}/video-url`)).status).toBe(404);
  });

  test('is a 409 until the copy exists', async () => {
    const analysis = holdNextAnalysis(server);
    const { id } = await anUploadedLift(sam);

    expect((await sam.get(`/lifts/${id}/video-url`)).status).toBe(409);

    await analysis.release();
  });

  test('serves a range of bytes with no token', async () => {
    const { url } = await aPlaybackUrl();

    const response = await fetch(url, { headers: { range: 'bytes=4-7' } });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(await response.text()).toBe('ftyp');
  });

  test('refuses a range past the end', async () => {
    const { url } = await aPlaybackUrl();

    expect((await fetch(url, { headers: { range: 'bytes=99999999-' } })).status).toBe(416);
  });
});

describe('the playback copy', () => {
  test('replaces the original', async () => {
    const { videoKey } = await anUploadedLift(sam);

    await server.waitForJobs();

    const files = (await server.mediaFiles()).filter((path) => path.includes(videoKey));
    expect(files).toEqual([expect.stringContaining('playback')]);
  });

  test('is turned as the analysis turned the picture', async () => {
    vi.spyOn(server.analyser, 'analyse').mockResolvedValueOnce({
      ...fixedAnalysis(5),
      uprightTurnDegrees: 90,
    });

    const copy = await playbackCopyOf(sam, await aVideo({ size: '160x90' }));

    expect(await probeVideo(copy)).toMatchObject({ width: 90, height: 160 });
  });

  test('that was kept on its side is turned when it is scored again', async () => {
    const { id } = await anUploadedLift(sam, {}, await aVideo({ size: '160x90' }));
    const playback = await sam.waitForPlayback(id);
    vi.spyOn(server.analyser, 'analyse').mockResolvedValueOnce({
      ...fixedAnalysis(5),
      uprightTurnDegrees: 90,
    });

    await sam.post(`/lifts/${id}/analysis`);
    await server.waitForJobs();

    expect(await probeVideo(await download(playback))).toMatchObject({ width: 90, height: 160 });
  });
});
