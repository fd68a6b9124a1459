import { readdir } from 'node:fs/promises';

import { analysisSchema, upgradeReport } from '@chalkline/shared';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { Phone } from '../offline/phone';
import { lifterAt } from '../support/lifter';
import { answers, dataFile, phoneStores, samsSignIn, startUpgradedServer } from './first-release';

const server = await startUpgradedServer();
afterAll(() => server.close());

const { liftIds } = answers;

/** Today's app on the first release's disk, opened with no signal. */
async function anUpgradedPhone() {
  const { userId } = samsSignIn;
  const phone = new Phone(server.url, samsSignIn);
  onTestFinished(() => phone.kill());
  for (const [key, text] of Object.entries({ ...phoneStores.storage, ...phoneStores.cache })) {
    phone.disk.set(key, text);
  }
  for (const name of await readdir(dataFile(`phone/videos/${userId}`))) {
    phone.videos.add({ userId, name, uri: dataFile(`phone/videos/${userId}/${name}`).href });
  }
  phone.set({ isOnline: false });
  await phone.restart();
  return phone;
}

test('the kept log shows its records and marks', async () => {
  const phone = await anUpgradedPhone();

  const { log } = answers.lifters['sam@example.com'];
  const edited = [liftIds.editedOnPhone, liftIds.deletedOnPhone];
  const untouched = log.filter(({ id }) => !edited.includes(id));
  expect(untouched.map(({ id }) => phone.lift(id))).toMatchObject(untouched);
});

test('the kept profile and analysis are there', async () => {
  const { queries } = (await anUpgradedPhone()).data;

  const [[, analysis]] = queries.getQueriesData({ queryKey: ['analysis'] });
  expect(analysis).toMatchObject(answers.analyses.verified);
  expect(analysisSchema.safeParse(upgradeReport(analysis)).error).toBeUndefined();
  expect(queries.getQueryData(['profile'])).toMatchObject(
    answers.lifters['sam@example.com'].profile,
  );
});

test('the cached board is there', async () => {
  const { queries } = (await anUpgradedPhone()).data;

  const [[, board]] = queries.getQueriesData({ queryKey: ['leaderboard'] });
  expect(board.rows).toMatchObject(
    answers.boards['category=heaviest&period=week&today=2025-04-02'],
  );
});

test('all of it is still there at the second launch', async () => {
  const phone = await anUpgradedPhone();
  const atFirst = Object.fromEntries(phone.data.queries.getQueriesData({}));

  await phone.restart();

  expect(Object.fromEntries(phone.data.queries.getQueriesData({}))).toEqual(atFirst);
});

test('the unsent set, edit and delete show', async () => {
  const phone = await anUpgradedPhone();

  expect(phone.log.lifts[0]).toMatchObject({ weightKg: 155, status: 'pending_upload' });
  expect(phone.lift(liftIds.editedOnPhone).reps).toBe(6);
  expect(phone.lift(liftIds.deletedOnPhone)).toBeUndefined();
});

test('the draft keeps its text and its video', async () => {
  const { logbook } = await anUpgradedPhone();

  expect(logbook.draft).toMatchObject({ values: { weightKg: '142,5', reps: '4' }, unit: 'kg' });
  expect(await logbook.videos.formOf(logbook.draft.fileName)).not.toBeNull();
});

test('the queue reaches the server, video and all', async () => {
  const phone = await anUpgradedPhone();

  phone.set({ isOnline: true });
  await phone.sendAll();

  const log = await lifterAt(server.url, samsSignIn).readLog();
  expect(log[0]).toMatchObject({ weightKg: 155, reps: 2, status: 'analysing' });
  expect(log.find(({ id }) => id === liftIds.editedOnPhone).reps).toBe(6);
  expect(log.map(({ id }) => id)).not.toContain(liftIds.deletedOnPhone);
});
