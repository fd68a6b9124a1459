import { expect, test } from 'vitest';

import { failureOf } from '../../apps/mobile/src/data/log/logged-lift';
import { aVideo } from '../support/videos';
import { waitFor } from '../support/wait-for';
import { answer, lostCall, lostReply, stall } from './connection';
import type { Phone } from './phone';
import { aLifterWithPhone, UPLOAD } from './setting';

const video = await aVideo();
const CHECK = /^GET \/lifts\//;

const videoOf = (phone: Phone, id: string) => phone.lift(id).video;
const sent = (phone: Phone, id: string) =>
  waitFor('the upload', () => videoOf(phone, id).state === 'sent' && videoOf(phone, id));
const postponed = (phone: Phone, id: string) =>
  waitFor('a wait', () => videoOf(phone, id).nextTryAt > phone.clock.now() && videoOf(phone, id));

async function saveWithStalledUpload(phone: Phone) {
  phone.connection.next(UPLOAD, stall);
  const id = await phone.save({}, video);
  await waitFor('the upload to start', () => phone.connection.count(UPLOAD));
  return id;
}

test('failed uploads wait 30 s, 2 min, 10 min and 10 min, and the fifth is final', async () => {
  const { phone } = await aLifterWithPhone();
  phone.connection.next(UPLOAD, answer(503), 5);
  const id = await phone.save({}, video);

  for (const waitMs of [30_000, 120_000, 600_000, 600_000]) {
    expect((await postponed(phone, id)).nextTryAt - phone.clock.now()).toBe(waitMs);
    phone.clock.advance(waitMs);
  }

  await waitFor('the failure', () => phone.lift(id).status === 'failed');
  expect(phone.connection.count(UPLOAD)).toBe(5);
});

test('a wait outlasts a restart', async () => {
  const { phone } = await aLifterWithPhone();
  phone.connection.next(UPLOAD, lostCall);
  const id = await phone.save({}, video);
  await postponed(phone, id);

  await phone.restart();

  expect(phone.lift(id)).toMatchObject({ status: 'pending_upload', video: { attempts: 1 } });
});

test('a clock that is put back does not strand a video', async () => {
  const { phone } = await aLifterWithPhone();
  phone.connection.next(UPLOAD, lostCall);
  const id = await phone.save({}, video);
  await postponed(phone, id);

  phone.clock.advance(-86_400_000);
  await phone.restart();

  expect(phone.lift(id).status).toBe('uploading');
});

test.each(['isOnline', 'isInFront'])(
  'an upload that dies once not %s uses no attempt',
  async (condition) => {
    const { phone } = await aLifterWithPhone();
    const id = await saveWithStalledUpload(phone);

    phone.set({ [condition]: false });
    phone.set({ [condition]: true });
    phone.clock.advance(600_000);

    expect(await sent(phone, id)).toMatchObject({ attempts: 0 });
  },
);

test('an upload that dies just before the phone says that it is offline uses no attempt', async () => {
  const { phone } = await aLifterWithPhone();
  phone.connection.next(UPLOAD, lostCall);
  phone.connection.next(CHECK, lostCall);
  const id = await phone.save({}, video);
  await waitFor('the failure', () => phone.connection.count(CHECK));

  phone.set({ isOnline: false });
  await phone.waitUntil('the upload to end', () => phone.lift(id).status === 'pending_upload');

  expect(videoOf(phone, id).attempts).toBe(0);
});

test('a stalled upload is given up, and uses an attempt', async () => {
  const { phone } = await aLifterWithPhone();
  const id = await saveWithStalledUpload(phone);

  phone.clock.advance(600_000);

  expect(await postponed(phone, id)).toMatchObject({ attempts: 1 });
});

test('a 429 uses no attempt', async () => {
  const { phone } = await aLifterWithPhone();
  phone.connection.next(UPLOAD, answer(429));

  const id = await phone.save({}, video);

  expect(await postponed(phone, id)).toMatchObject({ attempts: 0 });
});

test("a 429's wait is kept to, with its reason, also after a restart", async () => {
  const { phone } = await aLifterWithPhone();
  const refusal = { message: 'That is all the video for today.' };
  phone.connection.next(UPLOAD, answer(429, refusal, { 'retry-after': '7200' }));
  const id = await phone.save({}, video);
  await postponed(phone, id);

  await phone.restart();

  const nextTryAt = phone.clock.now() + 7_200_000;
  expect(phone.lift(id)).toMatchObject({ status: 'pending_upload', video: { refusal, nextTryAt } });
});

test('a video that finds the storage full is kept, and can be sent again', async () => {
  const { phone } = await aLifterWithPhone();
  phone.connection.next(UPLOAD, answer(422, { message: 'Full.', fields: { storage: 'Full.' } }));
  const id = await phone.save({}, video);
  expect(await waitFor('the refusal', () => failureOf(phone.lift(id)))).toBe('storage full');

  await phone.logbook.sendVideo(id, videoOf(phone, id).fileName);

  expect(await sent(phone, id)).toMatchObject({ refusal: null });
});

test('"Try now" starts an upload that hangs again, and uses no attempt', async () => {
  const { phone } = await aLifterWithPhone();
  const id = await saveWithStalledUpload(phone);

  await phone.logbook.tryNow(id);

  expect(await sent(phone, id)).toMatchObject({ attempts: 0 });
});

test('an upload that finishes in the background is not sent again', async () => {
  const { phone } = await aLifterWithPhone();
  const reply = phone.connection.holdNextReply(UPLOAD);
  const id = await phone.save({}, video);
  await reply.answered();

  phone.set({ isInFront: false });
  reply.release();
  await sent(phone, id);

  expect(phone.connection.count(UPLOAD)).toBe(1);
});

test('a 401 that looks like a dead connection uses no attempt', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.connection.next(UPLOAD, (send) => sam.post('/auth/sign-out').then(() => lostReply(send)));

  const id = await phone.save({}, video);

  expect(await postponed(phone, id)).toMatchObject({ attempts: 0 });
});

test('a video whose reply is lost is not sent again', async () => {
  const { phone } = await aLifterWithPhone();
  phone.connection.next(UPLOAD, lostReply);

  await phone.save({}, video);
  await phone.sendAll();

  expect(phone.connection.count(UPLOAD)).toBe(1);
});

test('a slow video holds up neither the next set nor its video', async () => {
  const { phone } = await aLifterWithPhone();
  const slow = await saveWithStalledUpload(phone);

  await sent(phone, await phone.save({}, video));

  expect(phone.lift(slow).status).toBe('uploading');
});

test('a weight raised before the video is sent does not cost the Verified mark', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.set({ isInFront: false });
  const id = await phone.save({ weightKg: 100 }, video);
  await waitFor('the set', () => !phone.lift(id).unsent);
  phone.connection.next(/^PATCH/, lostCall);

  await phone.logbook.edit(id, { weightKg: 140 });
  phone.set({ isInFront: true });
  await phone.sendAll();

  expect(await sam.waitForResult(id)).toMatchObject({ weightKg: 140, verified: true });
});

test('a video that the server refuses fails at once, with the cause', async () => {
  const { phone } = await aLifterWithPhone();

  const id = await phone.save({}, await aVideo({ seconds: 63, fps: 1 }));
  await waitFor('the refusal', () => phone.lift(id).status === 'failed');

  expect(videoOf(phone, id).refusal.fields.video).toMatch('longer than 60 seconds');
});

test('a file that is no video is told apart from an upload that failed', async () => {
  const { phone } = await aLifterWithPhone();

  const id = await phone.save({}, import.meta.filename);

  expect(await waitFor('the refusal', () => failureOf(phone.lift(id)))).toBe('video refused');
});

test('a video whose file has gone fails with the cause', async () => {
  const { phone } = await aLifterWithPhone();
  phone.set({ isOnline: false });
  const id = await phone.save({}, video);
  await phone.logbook.videos.keepOnly([]);

  phone.set({ isOnline: true });
  await waitFor('the failure', () => phone.lift(id).status === 'failed');

  expect(videoOf(phone, id).refusal.message).toBe('The video is no longer on this phone.');
});

test('deleting a lift cancels its upload and removes its file', async () => {
  const { phone } = await aLifterWithPhone();
  const id = await saveWithStalledUpload(phone);

  await phone.logbook.delete(id);

  await waitFor('the upload to end', () => phone.logbook.uploader.uploading.length === 0);
  expect(phone.videos.count()).toBe(0);
});

test('the video of a lift that another phone deleted is let go', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.set({ isInFront: false });
  const id = await phone.save({}, video);
  await waitFor('the set', () => !phone.lift(id).unsent);
  await sam.delete(`/lifts/${id}`);

  phone.set({ isInFront: true });
  await phone.sendAll();

  expect([phone.log.lifts.length, phone.videos.count()]).toEqual([0, 0]);
});

test('a video stays on the phone until it is known to be analysed', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const id = await phone.save({}, video);
  await sent(phone, id);
  await sam.waitForResult(id);
  expect(phone.videos.count()).toBe(1);

  await phone.logbook.copy.check(id);

  await waitFor('the file to go', () => phone.videos.count() === 0);
});

test('a slow poll does not bring a deleted lift back', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const id = await phone.save({}, video);
  await Promise.all([sent(phone, id), sam.waitForResult(id)]);
  const reply = phone.connection.holdNextReply(CHECK);
  const poll = phone.logbook.copy.check(id);
  await reply.answered();

  await phone.logbook.delete(id);
  await phone.sendAll();
  reply.release();
  await poll;

  expect(phone.log.lifts).toEqual([]);
});
