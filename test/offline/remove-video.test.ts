import { pathToFileURL } from 'node:url';

import { expect, test } from 'vitest';

import { aFilmedLift } from '../support/filmed-lift';
import { aVideo } from '../support/videos';
import { aLifterWithPhone, UPLOAD } from './setting';

const video = await aVideo();

async function aFilmedLiftOffline() {
  const { sam, phone } = await aLifterWithPhone();
  const lift = await aFilmedLift(sam);
  await phone.refresh();
  phone.set({ isOnline: false });
  return { sam, phone, lift };
}

async function removeVideoOffline() {
  const { sam, phone, lift } = await aFilmedLiftOffline();
  await phone.logbook.removeVideo(lift.id);
  return { sam, phone, lift };
}

async function replaceVideo({ logbook }, liftId) {
  await logbook.replaceVideo(liftId, await logbook.videos.keep(pathToFileURL(video).href));
}

test('a video that is removed offline leaves the log at once, and its set stays', async () => {
  const { phone, lift } = await removeVideoOffline();

  expect(phone.lift(lift.id)).toMatchObject({ status: 'logged', formScore: null, verified: false });
});

test('the removal outlasts a restart, and reaches the server', async () => {
  const { sam, phone, lift } = await removeVideoOffline();

  await phone.restart();
  phone.set({ isOnline: true });
  await phone.sendAll();

  expect(await sam.readLift(lift.id)).toMatchObject({ status: 'logged', videoKey: null });
});

test('a video can be replaced offline', async () => {
  const { sam, phone, lift } = await aFilmedLiftOffline();
  await replaceVideo(phone, lift.id);

  phone.set({ isOnline: true });
  await phone.sendAll();

  expect((await sam.waitForResult(lift.id)).videoKey).not.toBe(lift.videoKey);
});

test('a late removal spares a video that another phone has sent since', async () => {
  const { sam, phone, lift } = await removeVideoOffline();
  await sam.delete(`/lifts/${lift.id}/video?videoKey=${lift.videoKey}`);
  const { videoKey } = (await sam.upload(lift.id, video)).body;

  phone.set({ isOnline: true });
  await phone.sendAll();

  expect(phone.lift(lift.id).videoKey).toBe(videoKey);
});

test('a video that has arrived unanswered is removed all the same', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const reply = phone.connection.holdNextReply(UPLOAD);
  const id = await phone.save({}, video);
  await reply.answered();

  await phone.logbook.removeVideo(id);
  await phone.sendAll();

  expect((await sam.readLift(id)).videoKey).toBeNull();
});

test('a video that has arrived unanswered is replaced all the same', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const reply = phone.connection.holdNextReply(UPLOAD);
  const id = await phone.save({}, video);
  await reply.answered();
  const first = await sam.waitForResult(id);

  await replaceVideo(phone, id);
  reply.release();
  await phone.sendAll();

  expect((await sam.waitForResult(id)).videoKey).not.toBe(first.videoKey);
});
