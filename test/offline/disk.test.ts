import { pathToFileURL } from 'node:url';

import { expect, test } from 'vitest';

import { aVideo } from '../support/videos';
import { lostCall } from './connection';
import { aLifterWithPhone, CREATE, LIST, server } from './setting';

const video = await aVideo();

/** As the first release wrote it. Every later one must still send it. */
const VERSION_1 = `{"version":1,"changes":[
  {"kind":"create","liftId":"5f0c1c3e-7a41-4b8e-9d55-0a6f3c2b1e01","createdAt":"2025-04-01T18:00:00.000Z","fields":{"performedAt":"2025-04-01","weightKg":140,"reps":5,"note":null},"refusal":null},
  {"kind":"edit","liftId":"5f0c1c3e-7a41-4b8e-9d55-0a6f3c2b1e01","fields":{"note":"Belt"},"refusal":null},
  {"kind":"delete","liftId":"5f0c1c3e-7a41-4b8e-9d55-0a6f3c2b1e02","refusal":null}],"videos":[
  {"liftId":"5f0c1c3e-7a41-4b8e-9d55-0a6f3c2b1e01","fileName":"a.mp4","state":"sent","attempts":1,"nextTryAt":0,"refusal":null}]}`;

const failWritesTo = (name: string) => (key: string) => {
  if (key.includes(name)) throw new Error('The disk is full.');
};

test('a queue in the first stored format is sent whole', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.disk.set(`queue:${sam.userId}`, VERSION_1);

  await phone.restart();
  await phone.sendAll();

  expect(await sam.readLog()).toMatchObject([{ weightKg: 140, note: 'Belt' }]);
});

test.each(['lifts', 'queue'])(
  'a kill before a sent set is written to the stored %s hides nothing',
  async (name) => {
    const { phone } = await aLifterWithPhone();
    const id = await phone.save();
    phone.beforeWrite = (key) => key.includes(name) && phone.kill();
    await phone.waitUntil('the kill', () => !phone.isRunning);

    phone.set({ isOnline: false });
    await phone.restart();

    expect(phone.log.lifts).toMatchObject([{ id }]);
  },
);

test('a set that cannot be written is neither shown nor sent', async () => {
  const { phone } = await aLifterWithPhone();
  phone.beforeWrite = failWritesTo('queue');

  await expect(phone.save()).rejects.toThrow('The disk is full.');

  expect(phone.log.lifts).toEqual([]);
  expect(phone.connection.count(CREATE)).toBe(0);
});

test('a copy of the log that cannot be written holds up no set', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.beforeWrite = failWritesTo('lifts');

  await phone.save();
  await phone.save();
  await phone.sendAll();

  expect(await sam.readLog()).toHaveLength(2);
});

test.each(['{"version":1,"changes":[{"kind":"cre', '{"version":99,"changes":[],"videos":[]}'])(
  'the unreadable queue %s outlives the next save',
  async (text) => {
    const { sam, phone } = await aLifterWithPhone();
    phone.disk.set(`queue:${sam.userId}`, text);

    expect(await phone.restart()).toBe('set-aside');
    await phone.save();

    expect(phone.disk.get(`unreadable-queue:${sam.userId}`)).toBe(text);
  },
);

test('the videos of an unreadable queue are kept', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.set({ isOnline: false });
  await phone.save({}, video);
  phone.disk.set(`queue:${sam.userId}`, 'damaged');

  await phone.restart();
  await phone.restart();

  expect(phone.videos.count()).toBe(1);
});

test('a video that was never saved is swept at the next launch', async () => {
  const { phone } = await aLifterWithPhone();
  await phone.logbook.videos.keep('file:///recording.mp4');

  await phone.restart();

  expect(phone.videos.count()).toBe(0);
});

test('a log that has not changed is not written again', async () => {
  const { phone } = await aLifterWithPhone();
  await phone.refresh();
  const written = [];
  phone.beforeWrite = (key) => written.push(key);

  await phone.refresh();
  await phone.data.close();

  expect(written).toEqual([]);
});

test('a refresh that fails leaves the stored log as it was', async () => {
  const { phone } = await aLifterWithPhone();
  const id = await phone.save();
  await phone.sendAll();
  phone.connection.next(LIST, lostCall);

  await expect(phone.refresh()).rejects.toThrow();
  await phone.restart();

  expect(phone.log.lifts).toMatchObject([{ id }]);
});

test('an analysis that the app drops leaves the disk too', async () => {
  const { phone } = await aLifterWithPhone();
  phone.data.queries.setQueryData(['analysis', 'a-lift'], { overall: 80 });

  phone.data.queries.removeQueries({ queryKey: ['analysis'] });
  await phone.data.close();

  expect([...phone.disk.keys()].join()).not.toContain('analysis');
});

test('a reply that comes after a wipe writes nothing', async () => {
  const { phone } = await aLifterWithPhone();
  const create = phone.connection.holdNextReply(CREATE);
  await phone.save({}, video);
  await create.answered();

  await phone.data.erase();
  create.release();
  await phone.refresh();

  expect([phone.disk.size, phone.videos.count()]).toEqual([0, 0]);
});

test("another account neither sees nor sends a lifter's queue", async () => {
  const { phone } = await aLifterWithPhone();
  phone.set({ isOnline: false });
  await phone.save();
  const alex = await server.signUp();

  phone.account = alex;
  await phone.restart();
  phone.set({ isOnline: true });
  const own = await phone.save();
  await phone.sendAll();

  expect(phone.log.lifts).toMatchObject([{ id: own }]);
  expect(await alex.readLog()).toMatchObject([{ id: own }]);
});

async function recordTake(phone, liftId) {
  const take = { liftId, fileName: await phone.logbook.videos.keep(pathToFileURL(video).href) };
  await phone.logbook.keepTake(take);
  return take;
}

async function aPhoneWithTake() {
  const { phone } = await aLifterWithPhone();
  phone.set({ isOnline: false });
  return { phone, take: await recordTake(phone, await phone.save()) };
}

test('a take for a saved set outlasts the app being closed', async () => {
  const { phone, take } = await aPhoneWithTake();

  await phone.restart();

  expect([phone.logbook.takes, phone.videos.count()]).toEqual([[take], 1]);
});

test("a take that is used becomes its set's video", async () => {
  const { phone, take } = await aPhoneWithTake();

  await phone.logbook.sendVideo(take.liftId, take.fileName);

  expect([phone.logbook.takes, phone.videos.count()]).toEqual([[], 1]);
});

test('a take goes with its set', async () => {
  const { phone, take } = await aPhoneWithTake();

  await phone.logbook.delete(take.liftId);

  expect([phone.logbook.takes, phone.videos.count()]).toEqual([[], 0]);
});

test('an unused take stays when another is recorded', async () => {
  const { phone, take } = await aPhoneWithTake();

  const later = await recordTake(phone, await phone.save());

  expect([phone.logbook.takes, phone.videos.count()]).toEqual([[take, later], 2]);
});

test('discarding a take spares the others of its set', async () => {
  const { phone, take } = await aPhoneWithTake();
  const later = await recordTake(phone, take.liftId);

  await phone.logbook.discardTake(later.fileName);

  expect([phone.logbook.takes, phone.videos.count()]).toEqual([[take], 1]);
});

test('a take goes with a set that another phone deleted', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const { id } = await sam.saveLift();
  await phone.refresh();
  await recordTake(phone, id);

  await sam.delete(`/lifts/${id}`);
  await phone.refresh();

  await expect.poll(() => phone.logbook.takes).toEqual([]);
});
