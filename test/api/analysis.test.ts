import { analysisSchema, failedReport } from '@chalkline/shared';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { fixedAnalysis } from '../stand-ins/fixed-analysis';
import { aFilmedLift, anUploadedLift, smallVideo } from '../support/filmed-lift';
import { holdNextAnalysis } from '../support/hold-analysis';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ settings: { ANALYSIS_QUEUE_DEPTH: 2 } });
const sam = await server.signUp();
afterAll(() => server.close());

function nextAnalysisIs(result) {
  vi.spyOn(server.analyser, 'analyse').mockResolvedValueOnce(result);
}

async function edit({ id }, changes) {
  return (await sam.patch(`/lifts/${id}`, changes)).body;
}

test('an analysis is the whole report, under the id that its lift gives', async () => {
  const lift = await aFilmedLift(sam, { reps: 3 });

  const { body } = await sam.get(`/lifts/${lift.id}/analysis`);

  expect(analysisSchema.parse(body)).toMatchObject({
    ...fixedAnalysis(3).report,
    id: lift.analysisId,
    liftId: lift.id,
    userId: sam.userId,
  });
});

test('a score that paid for an unseen check is not called capped', async () => {
  nextAnalysisIs(fixedAnalysis(5, { overall: 88, partlySeen: ['overall', 'form'] }));

  expect(await aFilmedLift(sam)).toMatchObject({ formScore: 88, partlySeen: false });
});

test('a set with no score is analysed, and not verified', async () => {
  nextAnalysisIs(fixedAnalysis(5, { overall: null }));

  expect(await aFilmedLift(sam)).toMatchObject({
    status: 'analysed',
    formScore: null,
    verified: false,
  });
});

test('the track comes from a route of its own', async () => {
  const { id } = await aFilmedLift(sam, { reps: 3 });

  expect((await sam.get(`/lifts/${id}/track`)).body).toEqual(fixedAnalysis(3).track);
});

test.each(['analysis', 'track'])('a lift with no video has no %s', async (route) => {
  const { id } = await sam.saveLift();

  expect((await sam.get(`/lifts/${id}/${route}`)).status).toBe(404);
});

test('a failed analysis has its reason and no score', async () => {
  const report = failedReport('not a deadlift');
  nextAnalysisIs({ report, track: null });

  const lift = await aFilmedLift(sam);

  expect(lift).toMatchObject({
    status: 'failed',
    errorReason: 'not a deadlift',
    formScore: null,
    verified: false,
  });
  expect((await sam.get(`/lifts/${lift.id}/analysis`)).body).toMatchObject(report);
});

test('a video that finds the queue full is "service busy" at once, and the rest go on', async () => {
  const analysis = holdNextAnalysis(server);
  await anUploadedLift(sam);
  const lastInQueue = await anUploadedLift(sam);

  const { id } = await anUploadedLift(sam);
  expect(await sam.readLift(id)).toMatchObject({ status: 'failed', errorReason: 'service busy' });

  await analysis.release();
  expect((await sam.waitForResult(lastInQueue.id)).status).toBe('analysed');
});

describe('Verified', () => {
  test('acceptance check 6: 5 reps logged and 3 detected is not verified', async () => {
    nextAnalysisIs(fixedAnalysis(3));

    expect(await aFilmedLift(sam, { reps: 5 })).toMatchObject({
      status: 'analysed',
      verified: false,
    });
  });

  test.each([
    [39, false],
    [40, true],
  ])('with the right reps and a score of %i is %s', async (overall, verified) => {
    nextAnalysisIs(fixedAnalysis(5, { overall }));

    expect((await aFilmedLift(sam, { reps: 5 })).verified).toBe(verified);
  });

  test('is earned by correcting the reps', async () => {
    nextAnalysisIs(fixedAnalysis(4));
    const lift = await aFilmedLift(sam, { reps: 5 });

    expect((await edit(lift, { reps: 4 })).verified).toBe(true);
  });

  test('is lost by claiming more reps', async () => {
    const lift = await aFilmedLift(sam, { reps: 5 });

    expect((await edit(lift, { reps: 6 })).verified).toBe(false);
  });

  test('survives lowering the weight', async () => {
    const lift = await aFilmedLift(sam, { weightKg: 140 });

    expect((await edit(lift, { weightKg: 130 })).verified).toBe(true);
  });

  test('is lost by raising the weight', async () => {
    const lift = await aFilmedLift(sam, { weightKg: 140 });

    expect(await edit(lift, { weightKg: 200 })).toMatchObject({
      verified: false,
      weightRaised: true,
    });
  });

  test.each([10, 200])('returns when 100 kg is edited to %i and back', async (weightKg) => {
    const lift = await aFilmedLift(sam, { weightKg: 100 });

    await edit(lift, { weightKg });

    expect((await edit(lift, { weightKg: 100 })).verified).toBe(true);
  });

  test('does not follow a weight that creeps up in steps too small to count as raises', async () => {
    const lift = await aFilmedLift(sam, { weightKg: 140 });

    await edit(lift, { weightKg: 140.008 });

    expect((await edit(lift, { weightKg: 140.016 })).verified).toBe(false);
  });

  test('is not given to a weight that was raised during the analysis', async () => {
    const analysis = holdNextAnalysis(server);
    const lift = await anUploadedLift(sam, { weightKg: 140 });
    await analysis.started();

    await edit(lift, { weightKg: 200 });
    await analysis.release();

    expect((await sam.waitForResult(lift.id)).verified).toBe(false);
  });

  test('is given to a weight that was corrected before the video arrived', async () => {
    const lift = await sam.saveLift({ weightKg: 140 });
    await edit(lift, { weightKg: 150 });

    await sam.upload(lift.id, smallVideo);

    expect((await sam.waitForResult(lift.id)).verified).toBe(true);
  });
});
