import { failedReport } from '@chalkline/shared';
import { afterAll, expect, test, vi } from 'vitest';

import { fixedAnalysis } from '../stand-ins/fixed-analysis';
import { aFilmedLift, smallVideo } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';
import { waitFor } from '../support/wait-for';

const server = await startTestServer();
const sam = await server.signUp();
const analyse = vi.spyOn(server.analyser, 'analyse');
afterAll(() => server.close());

const FAILURE = { report: failedReport('not a deadlift'), track: null };

function whenRescored({ id }) {
  return waitFor('the new score', async () => {
    const lift = await sam.readLift(id);
    return lift.rescoring ? undefined : lift;
  });
}

async function scoreAgain(lift, result) {
  analyse.mockResolvedValueOnce(result);
  expect((await sam.post(`/lifts/${lift.id}/analysis`)).status).toBe(202);
  return whenRescored(lift);
}

test('a new score replaces the old, under a new id', async () => {
  const lift = await aFilmedLift(sam);

  const after = await scoreAgain(lift, fixedAnalysis(5, { overall: 93 }));

  expect(after.formScore).toBe(93);
  expect(after.analysisId).not.toBe(lift.analysisId);
});

test('the playback copy is what is scored, once the original has gone', async () => {
  const lift = await aFilmedLift(sam);
  await sam.waitForPlayback(lift.id);

  await scoreAgain(lift, fixedAnalysis(5));

  expect(analyse.mock.lastCall[0]).toMatch(`${lift.videoKey}.mp4`);
});

test('a set that now has no score loses its mark', async () => {
  const lift = await aFilmedLift(sam);

  expect((await scoreAgain(lift, fixedAnalysis(5, { overall: null }))).verified).toBe(false);
});

test('the old result stands where the new analysis fails', async () => {
  const lift = await aFilmedLift(sam);

  expect(await scoreAgain(lift, FAILURE)).toEqual({ ...lift, updatedAt: expect.any(String) });
});

test('a video that failed before can be scored', async () => {
  analyse.mockResolvedValueOnce(FAILURE);
  const lift = await aFilmedLift(sam);

  expect(await scoreAgain(lift, fixedAnalysis(5))).toMatchObject({
    status: 'analysed',
    errorReason: null,
  });
});

test('the old result stands while the new one is made, however often it is asked for', async () => {
  const lift = await aFilmedLift(sam);
  const analysis = holdNextAnalysis(server);
  await sam.post(`/lifts/${lift.id}/analysis`);
  const waiting = await sam.readLift(lift.id);

  await sam.post(`/lifts/${lift.id}/analysis`);

  expect(await sam.readLift(lift.id)).toEqual({
    ...lift,
    rescoring: true,
    updatedAt: waiting.updatedAt,
  });
  await analysis.release();
});

test('a filmed set is judged again when its variant changes', async () => {
  const lift = await aFilmedLift(sam);

  await sam.patch(`/lifts/${lift.id}`, { variant: 'deficit' });
  await whenRescored(lift);

  expect(analyse.mock.lastCall[1].variant).toBe('deficit');
});

test('an edit that keeps the variant keeps the score', async () => {
  const { id, variant } = await aFilmedLift(sam);

  expect((await sam.patch(`/lifts/${id}`, { variant, rpe: 9 })).body.rescoring).toBe(false);
});

test('a variant that changes during the analysis is judged as what it became', async () => {
  const lift = await aFilmedLift(sam);
  const analysis = holdNextAnalysis(server);
  await sam.post(`/lifts/${lift.id}/analysis`);
  await analysis.started();

  await sam.patch(`/lifts/${lift.id}`, { variant: 'romanian' });
  await analysis.release();
  await whenRescored(lift);

  expect(analyse.mock.lastCall[1].variant).toBe('romanian');
});

test('a new video ends the rescore of the failed one that it replaces', async () => {
  analyse.mockResolvedValueOnce(FAILURE);
  const { id } = await aFilmedLift(sam);
  const analysis = holdNextAnalysis(server);
  await sam.post(`/lifts/${id}/analysis`);
  await analysis.started();

  await sam.upload(id, smallVideo);
  await analysis.release();

  expect(await sam.waitForResult(id)).toMatchObject({ status: 'analysed', rescoring: false });
});

test('a set with no video has nothing to score', async () => {
  const { id } = await sam.saveLift();

  expect((await sam.post(`/lifts/${id}/analysis`)).status).toBe(404);
});
