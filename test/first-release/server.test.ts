import { readFile } from 'node:fs/promises';

import { analysisSchema, trackSchema } from '@chalkline/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { bodyOf } from '../support/http-client';
import { aLift, lifterAt } from '../support/lifter';
import { answers, dataFile, samsSignIn, startUpgradedServer } from './first-release';

const server = await startUpgradedServer();
afterAll(() => server.close());

const sam = lifterAt(server.url, samsSignIn);
const { liftIds } = answers;
const EMAILS = Object.keys(answers.lifters);

async function readBoards() {
  const boards = {};
  for (const query of Object.keys(answers.boards)) {
    boards[query] = (await bodyOf(sam.get(`/leaderboard?${query}`))).rows;
  }
  return boards;
}

test('a phone is still signed in', async () => {
  expect((await sam.get('/me')).status).toBe(200);
});

test.each(EMAILS)('%s has the same profile, sets, records and marks', async (email) => {
  const lifter = await server.signUp({ email, profile: null });

  const now = { profile: await bodyOf(lifter.get('/me')), log: await lifter.readLog() };

  expect(now).toMatchObject(answers.lifters[email]);
});

test('every board has the same rows', async () => {
  expect(await readBoards()).toMatchObject(answers.boards);
});

test.each(['verified', 'failed'])('the %s analysis says what it said', async (name) => {
  const analysis = analysisSchema.parse(await bodyOf(sam.get(`/lifts/${liftIds[name]}/analysis`)));

  expect(analysis).toMatchObject(answers.analyses[name]);
});

test('an analysed set has the speed of its fastest rep', async () => {
  const speeds = answers.analyses.verified.reps.map((rep) => rep.meanSpeedMps);

  expect((await sam.readLift(liftIds.verified)).fastestRepMps).toBe(Math.max(...speeds));
});

test('a track can still be drawn', async () => {
  const { body } = await sam.get(`/lifts/${liftIds.verified}/track`);

  expect(trackSchema.safeParse(body).error).toBeUndefined();
});

test('a video plays as it was kept', async () => {
  const { videoKey } = await sam.readLift(liftIds.verified);
  const kept = await readFile(dataFile(`media/playback/${videoKey.slice(0, 2)}/${videoKey}.mp4`));

  const response = await fetch((await sam.waitForPlayback(liftIds.verified)).url);

  expect(Buffer.from(await response.arrayBuffer()).equals(kept)).toBe(true);
});

test('a deleted set stays deleted', async () => {
  expect((await sam.post('/lifts', aLift({ id: liftIds.deleted }))).status).toBe(410);
});

test('an imported set is not imported twice', async () => {
  const file = 'Date,Exercise,Category,Weight (kgs),Reps\n2025-01-06,Deadlift,Back,100,5';

  const { body } = await sam.post('/lifts/import?dryRun=true', file, {
    'content-type': 'text/csv',
  });

  expect(body.sets).toEqual([]);
});

test('an import can be found, to undo it', async () => {
  expect((await sam.get('/imports')).body).toMatchObject([{ id: expect.any(String), setCount: 2 }]);
});

describe('once today’s rules have run over every set', () => {
  const flagsOf = (log) => log.map((lift) => [lift.isPrWeight, lift.isPrE1rm, lift.verified]);

  beforeAll(async () => {
    for (const email of EMAILS) {
      const lifter = await server.signUp({ email, profile: null });
      const { profile, log } = answers.lifters[email];
      for (const { id, note } of log) await bodyOf(lifter.patch(`/lifts/${id}`, { note }));
      // This ranks the lifter at once, with no worker.
      await bodyOf(lifter.patch('/me', { leaderboardOptIn: profile.leaderboardOptIn }));
    }
  });

  test('the records and marks are the same', async () => {
    expect(flagsOf(await sam.readLog())).toEqual(flagsOf(answers.lifters['sam@example.com'].log));
  });

  test('the ranks are the same', async () => {
    expect(await readBoards()).toMatchObject(answers.boards);
  });
});

test('a verified set that is moved to a later day loses its mark', async () => {
  const { id } = answers.lifters['sam@example.com'].log.findLast((lift) => lift.verified);
  const today = server.clock.now().toISOString().slice(0, 10);

  const moved = await bodyOf(sam.patch(`/lifts/${id}`, { performedAt: today }));

  expect(moved).toMatchObject({ verified: false, videoUsed: 'earlier-day' });
});

describe('once the worker has started', () => {
  beforeAll(() => server.work());

  test('the video that was waiting is analysed', async () => {
    expect((await sam.waitForResult(liftIds.awaitingAnalysis)).status).toBe('analysed');
  });

  test('the copy that was waiting is made', async () => {
    expect(await sam.waitForPlayback(liftIds.awaitingCopy)).toHaveProperty('url');
  });
});
