import { afterAll, describe, expect, test, vi } from 'vitest';

import { fixedAnalysis } from '../stand-ins/fixed-analysis';
import { aFilmedLift } from '../support/filmed-lift';
import { aFingerprint } from '../support/fingerprints';
import { bodyOf } from '../support/http-client';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const [sam, alex] = [await server.signUp(), await server.signUp()];
afterAll(() => server.close());

const MONDAY = { performedAt: '2025-03-31' };
const TUESDAY = { performedAt: '2025-04-01' };
const VERIFIED = { verified: true, videoUsed: null };
const USED = { verified: false, videoUsed: 'another-set' };
const FROM_EARLIER_DAY = { verified: false, videoUsed: 'earlier-day' };

/** Until the next call, every upload is of the same, new footage. */
function filmASet(changes) {
  const result = { ...fixedAnalysis(5, changes), fingerprint: aFingerprint() };
  vi.spyOn(server.analyser, 'analyse').mockResolvedValue(result);
}

const edit = (lifter, { id }, fields) => bodyOf(lifter.patch(`/lifts/${id}`, fields));

test('a video with no loaded bar does not verify a heavy set', async () => {
  filmASet({ loadedBar: 'absent' });

  expect(await aFilmedLift(sam, { weightKg: 600 })).toMatchObject({
    verified: false,
    formScore: 86,
  });
});

test('two videos verify two sets', async () => {
  filmASet();
  await aFilmedLift(sam);
  filmASet();

  expect(await aFilmedLift(sam)).toMatchObject(VERIFIED);
});

describe("another lifter's video", () => {
  test('is scored, and not verified', async () => {
    filmASet();
    await aFilmedLift(sam);

    expect(await aFilmedLift(alex)).toMatchObject({ ...USED, formScore: 86 });
  });

  test('stays theirs once they have deleted its set', async () => {
    filmASet();
    await sam.delete(`/lifts/${(await aFilmedLift(sam)).id}`);

    expect(await aFilmedLift(alex)).toMatchObject(USED);
  });

  test('is theirs if it earned their mark first, whoever sent it first', async () => {
    filmASet();
    const miscounted = await aFilmedLift(alex, { reps: 4 });
    await aFilmedLift(sam);

    expect(await edit(alex, miscounted, { reps: 5 })).toMatchObject(USED);
  });

  test('verifies one set when both send it at once', async () => {
    filmASet();

    const both = await Promise.all([aFilmedLift(sam), aFilmedLift(alex)]);

    expect(both.filter((lift) => lift.verified)).toHaveLength(1);
  });
});

describe("a lifter's own video", () => {
  test('verifies no second set', async () => {
    filmASet();
    await aFilmedLift(sam);

    expect(await aFilmedLift(sam)).toMatchObject(USED);
  });

  test.each([
    ['is deleted', ({ id }) => sam.delete(`/lifts/${id}`)],
    [
      'loses its video',
      ({ id, videoKey }) => sam.delete(`/lifts/${id}/video?videoKey=${videoKey}`),
    ],
    ['is edited out of its mark', (lift) => edit(sam, lift, { reps: 6 })],
  ])('verifies the second set once the first %s', async (_, change) => {
    filmASet();
    const [first, second] = [await aFilmedLift(sam), await aFilmedLift(sam)];

    await change(first);

    expect(await sam.readLift(second.id)).toMatchObject(VERIFIED);
  });

  test('verifies no set on a later day, though its first set is gone', async () => {
    filmASet();
    await sam.delete(`/lifts/${(await aFilmedLift(sam, MONDAY)).id}`);

    expect(await aFilmedLift(sam, TUESDAY)).toMatchObject(FROM_EARLIER_DAY);
  });

  test('loses the mark when its set is moved to a later day', async () => {
    filmASet();

    expect(await edit(sam, await aFilmedLift(sam, MONDAY), TUESDAY)).toMatchObject(
      FROM_EARLIER_DAY,
    );
  });

  test('regains the mark when its set is moved back', async () => {
    filmASet();
    const moved = await edit(sam, await aFilmedLift(sam, MONDAY), TUESDAY);

    expect(await edit(sam, moved, MONDAY)).toMatchObject(VERIFIED);
  });

  test('keeps the mark when it is scored again', async () => {
    filmASet();
    const { id } = await aFilmedLift(sam);

    await bodyOf(sam.post(`/lifts/${id}/analysis`));
    await server.waitForJobs();

    expect(await sam.readLift(id)).toMatchObject(VERIFIED);
  });
});

describe("a deleted account's video", () => {
  async function aDeletedLifterWhoFilmed() {
    const lifter = await server.signUp();
    filmASet();
    await aFilmedLift(lifter);
    await lifter.delete('/me');
    await server.waitForJobs();
    return lifter;
  }

  test('leaves no trace', async () => {
    const { userId } = await aDeletedLifterWhoFilmed();

    expect(await server.tracesOf(userId)).toEqual([]);
  });

  test('is no longer known', async () => {
    await aDeletedLifterWhoFilmed();

    expect(await aFilmedLift(sam)).toMatchObject(VERIFIED);
  });
});
