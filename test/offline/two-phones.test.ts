import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Lifter } from '../support/lifter';
import { answer, lostCall, lostReply } from './connection';
import { Intentions } from './intentions';
import { Phone } from './phone';
import { server } from './setting';

const FIELDS = {
  performedAt: fc.constantFrom('2025-03-30', '2025-03-31', '2025-04-01'),
  weightKg: fc.integer({ min: 8, max: 240 }).map((steps) => steps * 2.5),
  reps: fc.integer({ min: 1, max: 20 }),
  note: fc.constantFrom(null, 'Belt', 'Straps'),
};

const WRITES = ['save', 'save', 'save', 'edit', 'edit', 'edit', 'delete'] as const;
const EVENTS = ['refresh', 'refresh', 'restart', 'kill', 'signal', '401', 'settle'] as const;
const MISHAPS = { none: null, lostCall, lostReply, busy: answer(503) };

const stepArbitrary = fc.record({
  action: fc.constantFrom(...WRITES, ...EVENTS),
  phoneIndex: fc.nat(1),
  pick: fc.nat(20),
  set: fc.record(FIELDS),
  edit: fc.record(FIELDS, { requiredKeys: [] }),
  mishap: fc.constantFrom('none', 'none', 'lostReply', 'lostReply', 'lostCall', 'busy'),
});

test('under any mix of mishaps on two phones, the server ends with exactly the lifter’s sets', async () => {
  const steps = fc.array(stepArbitrary, { minLength: 15, maxLength: 40, size: 'max' });

  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const sam = await server.signUp();
      const phones = [await Phone.of(server.url, sam), await Phone.of(server.url, sam)];
      const world = { sam, phones, meant: new Intentions() };

      for (const step of script) await play(step, world);
      await settle(world);
    }),
    { seed: 20250401, numRuns: 25, endOnFailure: true },
  );
});

interface World {
  sam: Lifter;
  phones: Phone[];
  meant: Intentions;
}

async function play({ action, phoneIndex, pick, set, edit, mishap }, world: World) {
  const { sam, meant } = world;
  const phone = world.phones[phoneIndex];
  phone.beforeWrite = undefined;
  if (!phone.isRunning) await phone.restart();
  if (MISHAPS[mishap]) phone.connection.next(/./, MISHAPS[mishap]);
  phone.clock.advance(120_000);
  const id = phone.log.lifts[pick % phone.log.lifts.length]?.id;
  // A trip to the server that no mishap touches, which gives calls in flight time to land.
  const passTime = () => sam.readLog();

  switch (action) {
    case 'save':
      return meant.save(await phone.save(set), set);
    case 'edit':
      return id && phone.logbook.edit(id, edit).then(() => meant.edit(id, edit, phoneIndex));
    case 'delete':
      return id && phone.logbook.delete(id).then(() => meant.delete(id));
    case 'refresh':
      return Promise.allSettled([phone.refresh(), passTime()]);
    case 'restart':
      phone.account = sam;
      return phone.restart();
    case 'kill':
      phone.beforeWrite = (key) => key.startsWith(pick % 2 ? 'queue' : 'log') && phone.kill();
      return passTime().then(passTime);
    case 'signal':
      return phone.set({ isOnline: pick % 3 > 0 });
    case '401':
      phone.account = { ...sam, token: 'ended' };
      return phone.restart().then(passTime);
    case 'settle':
      return settle(world);
  }
}

/** Lets both phones send everything, and checks that they and the server agree with the lifter. */
async function settle({ sam, phones, meant }: World) {
  for (const phone of phones) {
    Object.assign(phone, { account: sam, beforeWrite: undefined });
    phone.connection.mend();
    await phone.restart();
    phone.set({ isOnline: true });
  }
  await Promise.all(phones.map((phone) => phone.sendAll()));
  await Promise.all(phones.map((phone) => phone.refresh()));

  const onServer = await sam.readLog();
  meant.expectToMatch(onServer);
  for (const phone of phones) expect(phone.log.lifts).toEqual(onServer);
}
