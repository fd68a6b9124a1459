import { truncate, utimes } from 'node:fs/promises';

import { subHours } from 'date-fns';
import { expect, test } from 'vitest';

import { smallVideo } from '../support/filmed-lift';
import { beginUpload } from '../support/half-upload';
import { lifterAt } from '../support/lifter';
import { aDeployment } from '../support/test-deployment';
import { aVideo } from '../support/videos';
import { waitFor } from '../support/wait-for';

/** A server that has half of a lift's video on its disk. */
async function aHalfUpload() {
  const deployment = await aDeployment();
  const api = await deployment.start('api');
  const sam = await api.signUp();
  const lift = await sam.saveLift();
  const upload = await beginUpload(api.url, sam.token, lift.id, smallVideo);
  const partialFile = await waitFor(
    'the partial file',
    async () => (await deployment.mediaFiles())[0],
  );
  return { deployment, api, sam, lift, upload, partialFile };
}

function waitForNoFiles(deployment) {
  return waitFor(
    'the media folder to empty',
    async () => (await deployment.mediaFiles()).length === 0,
  );
}

/** The sweep is due before the worker is up, so it need not wait for a second poll. */
function sweep(deployment) {
  return Promise.all([deployment.runSchedule('sweep-media'), deployment.start('worker')]);
}

test('a cut upload leaves the set and no file, and can be sent again', async () => {
  const { deployment, sam, lift, upload } = await aHalfUpload();

  upload.cut();

  await waitForNoFiles(deployment);
  expect(await sam.readLift(lift.id)).toEqual(lift);
  expect((await sam.upload(lift.id, smallVideo)).status).toBe(201);
});

test('a server killed mid-upload keeps the set, and takes the video again', async () => {
  const { deployment, api, sam, lift } = await aHalfUpload();

  await api.stop('SIGKILL');
  const samLater = lifterAt((await deployment.start('api')).url, sam);

  expect(await samLater.readLift(lift.id)).toEqual(lift);
  expect((await samLater.upload(lift.id, smallVideo)).status).toBe(201);
});

test("a killed server's partial file is swept", async () => {
  const { deployment, api, partialFile } = await aHalfUpload();
  await api.stop('SIGKILL');
  const anHourAgo = subHours(new Date(), 1);
  await utimes(partialFile, anHourAgo, anHourAgo);

  await sweep(deployment);

  expect(await deployment.mediaFiles()).toEqual([]);
});

test('the sweep spares an upload that is still arriving', async () => {
  const { deployment, upload } = await aHalfUpload();

  await sweep(deployment);
  upload.finish();

  expect(await upload.status).toBe(201);
});

test('on SIGTERM an upload that is under way is finished', async () => {
  const { api, upload } = await aHalfUpload();

  const exitCode = api.stop('SIGTERM');
  await api.logged('Chalkline is stopping');
  upload.finish();

  expect([await upload.status, await exitCode]).toEqual([201, 0]);
});

test('a lift deleted mid-upload keeps no file', async () => {
  const { deployment, sam, lift, upload } = await aHalfUpload();

  await sam.delete(`/lifts/${lift.id}`);
  upload.finish();

  expect(await upload.status).toBe(404);
  expect(await deployment.mediaFiles()).toEqual([]);
});

test('a disk that fills mid-upload is a 503, with nothing half written', async () => {
  const deployment = await aDeployment();
  // A limit on file size fails a write as a full disk does, once its signal is ignored.
  const withSmallDisk = ['sh', '-c', 'ulimit -f 200 && exec "$@"', 'sh'];
  const NODE_OPTIONS = "--import=data:text/javascript,process.on('SIGXFSZ',()=>{})";
  const sam = await (await deployment.start('api', { NODE_OPTIONS }, withSmallDisk)).signUp();
  const lift = await sam.saveLift();
  const bigVideo = await aVideo();
  await truncate(bigVideo, 5_000_000);

  const { status, body } = await sam.upload(lift.id, bigVideo);

  expect([status, body.message]).toEqual([503, expect.stringContaining('Video storage')]);
  expect(await sam.readLift(lift.id)).toEqual(lift);
  expect(await deployment.mediaFiles()).toEqual([]);
});
