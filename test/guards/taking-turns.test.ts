import { expect, test } from 'vitest';

import { anUploadedLift } from '../support/filmed-lift';
import { aServer } from '../support/one-test-server';

/** A server whose worker has not started, and a way to queue videos by each lifter's initial. */
async function aQueue(settings = {}) {
  const server = await aServer({ worker: false, settings });
  const lifters = { A: await server.signUp(), B: await server.signUp(), C: await server.signUp() };
  const lifts = [];

  async function upload(initials) {
    for (const initial of initials) {
      const { id } = await anUploadedLift(lifters[initial]);
      lifts.push({ initial, ...(await lifters[initial].readLift(id)) });
    }
    return lifts.at(-1);
  }

  async function orderOfAnalyses() {
    await server.work();
    await server.waitForJobs();
    const lines = server.logLines.map((text) => JSON.parse(text));
    return lines
      .filter(({ queue }) => queue === 'analysis')
      .map(({ liftId }) => lifts.find(({ id }) => id === liftId).initial)
      .join('');
  }

  return { lifters, lifts, upload, orderOfAnalyses };
}

test('lifters take turns, however many videos one has queued', async () => {
  const { upload, orderOfAnalyses } = await aQueue();

  await upload('AAAABBC');

  expect(await orderOfAnalyses()).toBe('ABCABAA');
});

test('a latecomer gets no turns for the rounds that are over', async () => {
  const { lifters, lifts, upload, orderOfAnalyses } = await aQueue();
  await upload('AAAA');
  for (const { id } of lifts.slice(0, 2)) await lifters.A.delete(`/lifts/${id}`);

  await upload('BB');

  expect(await orderOfAnalyses()).toBe('ABAB');
});

test('two lifters can fill the queue only for themselves', async () => {
  const { upload } = await aQueue({ ANALYSIS_QUEUE_DEPTH: 4 });
  await upload('AABB');

  expect((await upload('A')).errorReason).toBe('service busy');
  expect((await upload('C')).status).toBe('analysing');
});
