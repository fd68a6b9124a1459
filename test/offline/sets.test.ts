import { expect, test } from 'vitest';

import { waitFor } from '../support/wait-for';
import { answer, lostReply, signInPage, stall } from './connection';
import { Phone } from './phone';
import { aLifterWithPhone, CREATE, LIST, server } from './setting';

const FUTURE = { performedAt: '2999-01-01' };

test('a create whose reply is lost makes one lift', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.connection.next(CREATE, lostReply);

  const id = await phone.save();
  await phone.sendAll();

  expect(phone.connection.count(CREATE)).toBe(2);
  expect(await sam.readLog()).toMatchObject([{ id }]);
});

test('an edit made while its create is in flight arrives', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const create = phone.connection.holdNextReply(CREATE);
  const id = await phone.save({ reps: 5 });
  await create.answered();

  await phone.logbook.edit(id, { reps: 3 });
  create.release();
  await phone.sendAll();

  expect(await sam.readLift(id)).toMatchObject({ reps: 3 });
});

test('a set deleted while its create is in flight never shows again', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const create = phone.connection.holdNextReply(CREATE);
  const id = await phone.save();
  await create.answered();

  await phone.logbook.delete(id);
  const shown = [];
  phone.logbook.log.subscribe(({ lifts }) => shown.push(...lifts));
  create.release();
  await phone.sendAll();

  expect([...shown, ...(await sam.readLog())]).toEqual([]);
});

test('a set shows exactly once all the way from the queue to the server', async () => {
  const { phone } = await aLifterWithPhone();
  const counts = new Set();
  phone.logbook.log.subscribe(({ lifts }) => counts.add(lifts.length));

  await phone.save();
  await phone.sendAll();

  expect([...counts]).toEqual([1]);
});

test('a list that was read before a send does not hide the set', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const fromOtherPhone = await sam.saveLift();
  const list = phone.connection.holdNextReply(LIST);
  void phone.refresh();
  await list.answered();

  const id = await phone.save();
  await phone.sendAll();
  list.release();
  await phone.waitUntil('a list', () => phone.lift(fromOtherPhone.id));

  expect(phone.lift(id)).toBeDefined();
});

test('an unchanged log is not downloaded again', async () => {
  const { phone } = await aLifterWithPhone();
  const before = phone.log;

  await phone.refresh();

  expect(phone.log).toBe(before);
});

test.each([429, 500, 503])('a set outlasts six answers of %i', async (status) => {
  const { sam, phone } = await aLifterWithPhone();
  phone.connection.next(CREATE, answer(status), 6);

  await phone.save();
  await phone.waitUntil('the set', () => !phone.log.unsentCount || phone.clock.advance(60_000));

  expect(await sam.readLog()).toHaveLength(1);
});

test.each([404, 410, 422])(
  "a proxy's %i page neither drops nor refuses an edit",
  async (status) => {
    const { sam, phone } = await aLifterWithPhone();
    const id = await phone.save();
    await phone.sendAll();
    phone.connection.next(/^PATCH/, signInPage(status));

    await phone.logbook.edit(id, { reps: 3 });
    await phone.sendAll();

    expect(await sam.readLift(id)).toMatchObject({ reps: 3 });
  },
);

test("a delete that a Wi-Fi network's page answers with 200 stays queued", async () => {
  const { sam, phone } = await aLifterWithPhone();
  const id = await phone.save();
  await phone.sendAll();
  phone.connection.next(/^DELETE/, signInPage(200));

  await phone.logbook.delete(id);
  await phone.sendAll();

  expect(await sam.readLog()).toEqual([]);
});

test('a set that the server keeps failing on holds up no other', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.set({ isOnline: false });
  await phone.save();
  const second = await phone.save();
  phone.connection.next(CREATE, answer(500));

  phone.set({ isOnline: true });

  await expect.poll(sam.readLog, { timeout: 60_000 }).toMatchObject([{ id: second }]);
});

test('a refused set stays, with the reason, and holds up no other', async () => {
  const { phone } = await aLifterWithPhone();

  const refused = await phone.save(FUTURE);
  const next = await phone.save();
  await phone.waitUntil('the next set', () => !phone.lift(next).unsent);

  expect(phone.lift(refused).unsent.refusal.fields).toEqual({
    performedAt: 'The date cannot be in the future.',
  });
});

test('a refused set goes once it is corrected', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const id = await phone.save(FUTURE);
  await phone.waitUntil('the refusal', () => phone.lift(id).unsent.refusal);

  await phone.logbook.edit(id, { performedAt: '2025-04-02' });
  await phone.sendAll();

  expect(await sam.readLift(id)).toMatchObject({ performedAt: '2025-04-02' });
});

test('with two phones the last edit to arrive wins, field by field', async () => {
  const { sam, phone } = await aLifterWithPhone();
  const id = await phone.save();
  await phone.sendAll();
  const other = await Phone.of(server.url, sam);

  await phone.logbook.edit(id, { reps: 3, note: 'Belt' });
  await phone.sendAll();
  await other.logbook.edit(id, { reps: 4 });
  await other.sendAll();

  expect(await sam.readLift(id)).toMatchObject({ reps: 4, note: 'Belt' });
});

test("another phone's delete wins over an edit", async () => {
  const { sam, phone } = await aLifterWithPhone();
  const id = await phone.save();
  await phone.sendAll();

  await sam.delete(`/lifts/${id}`);
  await phone.logbook.edit(id, { reps: 3 });
  await phone.sendAll();

  expect(phone.log.lifts).toEqual([]);
});

test("another phone's delete wins over a repeated create", async () => {
  const { sam, phone } = await aLifterWithPhone();
  const create = phone.connection.holdNextReply(CREATE);
  const id = await phone.save();
  await create.answered();

  await sam.delete(`/lifts/${id}`);
  await phone.restart();
  await phone.sendAll();

  expect([...phone.log.lifts, ...(await sam.readLog())]).toEqual([]);
});

test('a set waits as long as a 429 asks', async () => {
  const { phone } = await aLifterWithPhone();
  phone.connection.next(CREATE, answer(429, { message: 'Too many.' }, { 'retry-after': '600' }));
  await phone.save();
  await waitFor('the wait', () => phone.logbook.sender.status.getState().postponed);

  phone.clock.advance(599_000);
  const isStillWaiting = phone.logbook.sender.status.getState().postponed !== null;
  await phone.sendAll();

  expect(isStillWaiting).toBe(true);
});

test('"Try now" gives up a request that hangs, and sends the set', async () => {
  const { sam, phone } = await aLifterWithPhone();
  phone.connection.next(CREATE, stall);
  const id = await phone.save();
  await waitFor('the request', () => phone.connection.count(CREATE));

  await phone.logbook.tryNow(id);
  await phone.sendAll();

  expect(await sam.readLog()).toMatchObject([{ id }]);
});

test('a refused set holds no record', async () => {
  const { phone } = await aLifterWithPhone();
  const accepted = await phone.save({ weightKg: 140 });

  const refused = await phone.save({ weightKg: 900 });
  await waitFor('the refusal', () => phone.lift(refused).unsent.refusal);

  expect(phone.log.lifts.find((lift) => lift.isPrWeight).id).toBe(accepted);
});
