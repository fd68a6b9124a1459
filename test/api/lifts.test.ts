import { randomUUID } from 'node:crypto';

import { liftSchema, shownWeight, toKg } from '@chalkline/shared';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { aLift } from '../support/lifter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.clock.reset());

describe('saving', () => {
  test('acceptance check 2: 140 kg × 5 has an estimated 1RM of 163.5 kg and 700 kg of volume', async () => {
    const sam = await server.signUp();

    const lift = await sam.saveLift({ weightKg: 140, reps: 5 });

    expect(lift).toMatchObject({ est1rmKg: 163.5, volumeKg: 700, status: 'logged' });
  });

  test('a lift has exactly the fields that the app reads', async () => {
    const lift = await (await server.signUp()).saveLift();

    expect(liftSchema.parse(lift)).toEqual(lift);
  });

  test('a set is a conventional working set unless it says otherwise', async () => {
    const lift = await (await server.signUp()).saveLift();

    expect(lift).toMatchObject({ variant: 'conventional', rpe: null, warmUp: false });
  });

  test('variant, RPE and warm-up outlast an edit of another field', async () => {
    const sam = await server.signUp();
    const details = { variant: 'deficit', rpe: 8.5, warmUp: true };
    const { id } = await sam.saveLift(details);

    expect((await sam.patch(`/lifts/${id}`, { reps: 3 })).body).toMatchObject(details);
  });

  test('a client cannot write a computed field', async () => {
    const sam = await server.signUp();
    const forged = { verified: true, est1rmKg: 999, status: 'analysed', userId: 'someone' };

    const { id } = await sam.saveLift(forged);
    const { body } = await sam.patch(`/lifts/${id}`, forged);

    expect(body).toMatchObject({
      verified: false,
      est1rmKg: 163.5,
      status: 'logged',
      userId: sam.userId,
    });
  });

  test.each([
    ['weightKg', 0],
    ['weightKg', 600.01],
    ['weightKg', '140'],
    ['reps', 0],
    ['reps', 21],
    ['reps', 2.5],
    ['performedAt', '2025-02-30'],
    ['performedAt', '2999-01-01'],
    ['note', 5],
    ['variant', 'zercher'],
    ['variant', null],
    ['rpe', 5.5],
    ['rpe', 8.25],
    ['rpe', '8'],
    ['warmUp', 'yes'],
    ['id', 'seven'],
    ['createdAt', '0000-01-01T00:00:00Z'],
    ['createdAt', '9999-12-31T23:59:59-14:00'],
  ])('a %s of %j is refused on that field', async (field, value) => {
    const sam = await server.signUp();

    const { status, body } = await sam.post('/lifts', aLift({ [field]: value }));

    expect(status).toBe(422);
    expect(body).toEqual({ message: expect.any(String), fields: { [field]: expect.any(String) } });
  });

  test('a day is accepted from the moment that it begins anywhere on Earth', async () => {
    const sam = await server.signUp();
    const lift = aLift({ performedAt: '2025-04-02' });

    server.clock.set('2025-04-01T09:50:00Z');
    expect((await sam.post('/lifts', lift)).status).toBe(422);
    server.clock.set('2025-04-01T10:00:00Z');
    expect((await sam.post('/lifts', lift)).status).toBe(201);
  });

  test('a repeated create makes one lift, even when the repeats race', async () => {
    const sam = await server.signUp();
    const lift = aLift();

    await Promise.all([sam.saveLift(lift), sam.saveLift(lift), sam.saveLift(lift)]);

    expect(await sam.readLog()).toHaveLength(1);
  });

  test('a repeated create does not undo an edit', async () => {
    const sam = await server.signUp();
    const lift = aLift({ reps: 5 });
    await sam.saveLift(lift);
    await sam.patch(`/lifts/${lift.id}`, { reps: 3 });

    expect((await sam.saveLift(lift)).reps).toBe(3);
  });

  test('an id that another lifter holds is a 409', async () => {
    const [sam, alex] = [await server.signUp(), await server.signUp()];
    const { id } = await sam.saveLift();

    expect((await alex.post('/lifts', aLift({ id }))).status).toBe(409);
  });

  test('a log of 20,000 sets takes no more', async () => {
    const sam = await server.signUp();
    await server.query(
      `insert into lifts (id, user_id, performed_at, weight_kg, reps, est_1rm_kg, volume_kg, created_at, updated_at)
       select gen_random_uuid(), $1, '2020-01-01', 100, 1, 100, 100, now(), now() from generate_series(1, 19999)`,
      [sam.userId],
    );
    await sam.saveLift();

    const { status, body } = await sam.post('/lifts', aLift());

    expect(status).toBe(422);
    expect(body.message).toContain('20,000 sets');
  });
});

describe('editing', () => {
  test('a new weight gives a new estimate and volume', async () => {
    const sam = await server.signUp();
    const { id } = await sam.saveLift({ weightKg: 140, reps: 5 });

    const { body } = await sam.patch(`/lifts/${id}`, { weightKg: 150 });

    expect(body).toMatchObject({ reps: 5, est1rmKg: 175, volumeKg: 750 });
  });

  test.each([
    [233, 'lb'],
    [151, 'lb'],
    [13.75, 'kg'],
  ])('%d %s reads back as typed after an edit of the note', async (typed, unit) => {
    const sam = await server.signUp();
    const { id } = await sam.saveLift({ weightKg: toKg(typed, unit) });

    const { body } = await sam.patch(`/lifts/${id}`, { note: 'Belt on' });

    expect(shownWeight(body.weightKg, unit)).toBe(typed);
  });

  test('an edit is stamped later than the save, even by a server whose clock is behind', async () => {
    const sam = await server.signUp();
    const saved = await sam.saveLift();
    server.clock.advanceMinutes(-5);

    const { body } = await sam.patch(`/lifts/${saved.id}`, { reps: 3 });

    expect(Date.parse(body.updatedAt)).toBeGreaterThan(Date.parse(saved.updatedAt));
  });

  test('a lift cannot be moved into the future', async () => {
    const sam = await server.signUp();
    const { id } = await sam.saveLift();

    const { body } = await sam.patch(`/lifts/${id}`, { performedAt: '2999-01-01' });

    expect(body.fields).toEqual({ performedAt: 'The date cannot be in the future.' });
  });
});

describe('deleting', () => {
  async function aDeletedLift() {
    const sam = await server.signUp();
    const lift = aLift();
    await sam.saveLift(lift);
    await sam.delete(`/lifts/${lift.id}`);
    return { sam, lift };
  }

  test('a delete wins over a repeated create', async () => {
    const { sam, lift } = await aDeletedLift();

    expect((await sam.post('/lifts', lift)).status).toBe(410);
    expect(await sam.readLog()).toEqual([]);
  });

  test('a delete wins over an edit', async () => {
    const { sam, lift } = await aDeletedLift();

    expect((await sam.patch(`/lifts/${lift.id}`, { reps: 3 })).status).toBe(404);
  });

  test('a delete can be repeated', async () => {
    const { sam, lift } = await aDeletedLift();

    expect((await sam.delete(`/lifts/${lift.id}`)).status).toBe(204);
  });

  test('a delete wins over the create that it overtook', async () => {
    const sam = await server.signUp();
    const id = randomUUID();

    await sam.delete(`/lifts/${id}`);

    expect((await sam.post('/lifts', aLift({ id }))).status).toBe(410);
  });
});
