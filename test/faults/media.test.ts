import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { UnreadableVideoError } from '@chalkline/analysis/video';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { aFilmedLift, anUploadedLift, smallVideo } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';
import { waitFor } from '../support/wait-for';

let server;
let sam;
beforeEach(async () => {
  server = await startTestServer();
  sam = await server.signUp();
});
afterEach(() => server.close());

/** Puts a file in a folder's place, which stops even root from writing there. Gives the cure. */
async function block(name) {
  const folder = join(server.mediaDir, name);
  await rm(folder, { recursive: true, force: true });
  await writeFile(folder, '');
  return () => rm(folder).then(() => mkdir(folder, { recursive: true }));
}

test('an unwritable media folder is a 503 until it is mended', async () => {
  const { id } = await sam.saveLift();
  const mend = await block('work');

  expect((await sam.upload(id, smallVideo)).status).toBe(503);
  await mend();
  expect((await sam.upload(id, smallVideo)).status).toBe(201);
});

test('the sweep spares a video that has waited a day for its analysis', async () => {
  const analysis = holdNextAnalysis(server);
  const { videoKey } = await anUploadedLift(sam);

  server.clock.advanceMinutes(24 * 60);
  await server.runSchedule('sweep-media');

  expect(await server.mediaFiles()).toEqual([expect.stringContaining(videoKey)]);
  await analysis.release();
});

describe('a video whose damage shows only as it is decoded', () => {
  beforeEach(() => {
    vi.spyOn(server.analyser, 'analyse').mockRejectedValueOnce(new UnreadableVideoError('damaged'));
  });

  test('is "video damaged" at its first attempt', async () => {
    expect(await aFilmedLift(sam)).toMatchObject({
      status: 'failed',
      errorReason: 'video damaged',
    });
  });

  test('leaves no file', async () => {
    await aFilmedLift(sam);
    await server.jobEnded({ queue: 'analysis' });

    expect(await server.mediaFiles()).toEqual([]);
  });

  test('cannot be scored again', async () => {
    const { id } = await aFilmedLift(sam);

    expect((await sam.post(`/lifts/${id}/analysis`)).status).toBe(404);
  });
});

describe('a playback copy that cannot be stored', () => {
  /** Skips the wait before the failed job's next try, as if it had been retried this often. */
  function retryNow(retries) {
    const text = `update pgboss.job set start_after = now(), retry_count = $1
      where name = 'playback-copy' and state = 'retry' returning id`;
    return waitFor('the copy to fail', async () => (await server.query(text, [retries]))[0]);
  }

  test('does not hold up the result', async () => {
    await block('playback');

    expect((await aFilmedLift(sam)).status).toBe('analysed');
  });

  test('is made once the folder is mended', async () => {
    const mend = await block('playback');
    const { id } = await aFilmedLift(sam);
    await server.jobEnded({ queue: 'playback-copy', outcome: 'failed' });

    await mend();
    await retryNow(0);

    expect(await sam.waitForPlayback(id)).toHaveProperty('url');
  });

  test('is given up on in the end, and its original goes', async () => {
    await block('playback');
    const { id, videoKey } = await aFilmedLift(sam);

    await retryNow(14);
    await server.jobEnded({ queue: 'playback-copy', outcome: 'done' });

    expect((await sam.get(`/lifts/${id}/video-url`)).status).toBe(404);
    expect(await server.mediaFiles()).not.toContain(join(server.mediaDir, 'work', videoKey));
  });

  describe('while its original is scored again', () => {
    let mend;
    let lift;
    let analysis;
    beforeEach(async () => {
      mend = await block('playback');
      lift = await aFilmedLift(sam);
      await server.jobEnded({ queue: 'playback-copy', outcome: 'failed' });
      analysis = holdNextAnalysis(server);
      await sam.post(`/lifts/${lift.id}/analysis`);
      await analysis.started();
    });
    afterEach(() => analysis.release());

    async function makeCopy() {
      await mend();
      await retryNow(0);
      await server.jobEnded({ queue: 'playback-copy', outcome: 'done' });
    }

    test('spares the original when it is made', async () => {
      await makeCopy();

      expect(await server.mediaFiles()).toContain(join(server.mediaDir, 'work', lift.videoKey));
    });

    test('is all that is kept once the new score is in', async () => {
      await makeCopy();

      await analysis.release();
      await server.waitForJobs();

      expect(await server.mediaFiles()).toEqual([expect.stringContaining('playback')]);
    });

    test('ends the rescore when it is given up on', async () => {
      await retryNow(14);
      await server.jobEnded({ queue: 'playback-copy', outcome: 'done' });

      expect((await sam.readLift(lift.id)).rescoring).toBe(false);
    });
  });
});
