import { markRecords, toKg } from '@chalkline/shared';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { aLift } from '../support/lifter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

test('a first lift sets both records', async () => {
  const sam = await server.signUp();

  expect(await sam.saveLift()).toMatchObject({ isPrWeight: true, isPrE1rm: true });
});

test('a heavy single sets the weight record and not the estimate', async () => {
  const sam = await server.signUp();
  await sam.saveLift({ weightKg: 140, reps: 5 });

  const single = await sam.saveLift({ weightKg: 145, reps: 1 });

  expect(single).toMatchObject({ isPrWeight: true, isPrE1rm: false });
});

test('225 lb twice is not a record, however it was converted', async () => {
  const sam = await server.signUp();
  await sam.saveLift({ weightKg: 102.05828325 });

  expect((await sam.saveLift({ weightKg: toKg(225, 'lb') })).isPrWeight).toBe(false);
});

test('acceptance check 4: deleting 145 kg gives the standing record back to 140 kg', async () => {
  const sam = await server.signUp();
  const first = await sam.saveLift({ weightKg: 140 });
  const heavier = await sam.saveLift({ weightKg: 145, reps: 1 });

  await sam.delete(`/lifts/${heavier.id}`);

  expect((await sam.readLog()).find((lift) => lift.isPrWeight)).toEqual(first);
});

test('deleting a record flags the later lift that it overshadowed', async () => {
  const sam = await server.signUp();
  const record = await sam.saveLift({ weightKg: 150, performedAt: '2025-04-01' });
  const later = await sam.saveLift({ weightKg: 145, performedAt: '2025-04-08' });

  await sam.delete(`/lifts/${record.id}`);

  expect((await sam.readLift(later.id)).isPrWeight).toBe(true);
});

test('a heavier back-dated set takes the flag from a later one', async () => {
  const sam = await server.signUp();
  const later = await sam.saveLift({ weightKg: 145, performedAt: '2025-04-08' });

  await sam.saveLift({ weightKg: 150, performedAt: '2025-04-01' });

  expect((await sam.readLift(later.id)).isPrWeight).toBe(false);
});

test('calling a record a trap-bar set gives the deadlift record to a later lift', async () => {
  const sam = await server.signUp();
  const record = await sam.saveLift({ weightKg: 255, performedAt: '2025-04-01' });
  const later = await sam.saveLift({ weightKg: 252.5, performedAt: '2025-04-08' });

  await sam.patch(`/lifts/${record.id}`, { variant: 'trap-bar' });

  expect((await sam.readLift(later.id)).isPrWeight).toBe(true);
});

test('the flags follow the rule after any race of saves, edits and deletes', async () => {
  const fields = fc.record({
    performedAt: fc.constantFrom('2025-04-01', '2025-04-02', '2025-04-03', '2025-04-04'),
    weightKg: fc.constantFrom(100, 100.008, 100.012, 110, 120),
    reps: fc.integer({ min: 1, max: 8 }),
    variant: fc.constantFrom('conventional', 'sumo', 'trap-bar'),
    warmUp: fc.constantFrom(false, false, true),
  });
  const request = fc.record({
    kind: fc.constantFrom('save', 'save', 'edit', 'delete'),
    slot: fc.nat(7),
    fields,
  });
  const races = fc.array(fc.array(request, { minLength: 1, maxLength: 6 }), {
    minLength: 3,
    maxLength: 5,
  });

  const property = fc.asyncProperty(races, async (rounds) => {
    const sam = await server.signUp();
    const ids = Array.from({ length: 8 }, () => aLift().id);
    const send = {
      save: (id, changes) => sam.post('/lifts', { id, ...changes }),
      edit: (id, changes) => sam.patch(`/lifts/${id}`, changes),
      delete: (id) => sam.delete(`/lifts/${id}`),
    };
    for (const round of rounds) {
      await Promise.all(round.map((each) => send[each.kind](ids[each.slot], each.fields)));
      const log = await sam.readLog();
      expect(log).toEqual(markRecords(log).reverse());
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
