import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { MediaStore } from '../../apps/api/src/infrastructure/media/media-store';
import { anUploadedLift } from '../support/filmed-lift';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

async function aPlayableLift() {
  const sam = await server.signUp();
  const lift = await anUploadedLift(sam);
  const { url } = await sam.waitForPlayback(lift.id);
  return { sam, lift, url };
}

/** A deferred trigger runs at the commit, after every statement has succeeded. */
async function failCommitsThatDeleteAnAnalysis() {
  await server.query(`
    create function refuse() returns trigger as $$ begin raise 'refused'; end $$ language plpgsql;
    create constraint trigger refuse after delete on analyses
      initially deferred for each row execute function refuse()`);
  onTestFinished(() => server.query('drop function refuse cascade'));
}

test.each([
  ['an account', () => '/me'],
  ['a lift', ({ id }) => `/lifts/${id}`],
  ['a video', ({ id, videoKey }) => `/lifts/${id}/video?videoKey=${videoKey}`],
])('if deleting %s fails at the commit, the video still plays', async (_what, pathOf) => {
  const { sam, lift, url } = await aPlayableLift();
  await failCommitsThatDeleteAnAnalysis();

  expect((await sam.delete(pathOf(lift))).status).toBe(503);

  expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
});

test('files that could not be removed after the commit are removed by a job', async () => {
  const { sam, lift } = await aPlayableLift();
  vi.spyOn(server.app.get(MediaStore), 'removeVideo').mockRejectedValueOnce(new Error('EIO'));

  expect((await sam.delete('/me')).status).toBe(204);
  await server.query('update pgboss.job set start_after = now()');
  await server.jobEnded({ queue: 'remove-videos' });

  expect((await server.mediaFiles()).join()).not.toContain(lift.videoKey);
});
