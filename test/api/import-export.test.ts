import { toKg } from '@chalkline/shared';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';

import { fixedAnalysis } from '../stand-ins/fixed-analysis';
import { importCsv, strongCsv } from '../support/csv';
import { aFilmedLift } from '../support/filmed-lift';
import { bodyOf } from '../support/http-client';
import type { Lifter } from '../support/lifter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const SETS = [
  { performedAt: '2024-12-30', weightKg: toKg(233, 'lb'), reps: 5, note: '=SUM(A1:A9)' },
  { performedAt: '2025-02-17', weightKg: 13.75, reps: 20, note: '\'Easy\', he said;\n"no" 💪' },
  { performedAt: '2025-02-17', weightKg: 140, reps: 5, note: null },
  { performedAt: '2025-02-17', weightKg: 140, reps: 5, note: null },
  { performedAt: '2025-02-18', weightKg: 60, reps: 5, variant: 'sumo', warmUp: true },
  { performedAt: '2025-02-18', weightKg: 180, reps: 3, variant: 'trap-bar', rpe: 8.5 },
];

async function lifterWithSets() {
  const sam = await server.signUp();
  for (const set of SETS) await sam.saveLift(set);
  return sam;
}

function exportOf(lifter: Lifter): Promise<string> {
  return bodyOf(lifter.get('/lifts/export'));
}

test('the export is CSV that holds nobody else’s sets', async () => {
  await lifterWithSets();

  const { headers, body } = await (await server.signUp()).get('/lifts/export');

  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(parse(body, { columns: true })).toEqual([]);
});

test('an analysed lift is exported with all five scores', async () => {
  const sam = await server.signUp();
  await aFilmedLift(sam);
  const { report } = fixedAnalysis(5);

  expect(parse(await exportOf(sam), { columns: true, cast: true })).toMatchObject([
    {
      'Estimated 1RM (kg)': 163.5,
      'Overall score': report.overall,
      Form: report.form,
      'Range of motion': report.rangeOfMotion,
      'Movement pattern': report.movementPattern,
      'Injury risk (higher is safer)': report.injuryRisk,
      Verified: 'yes',
    },
  ]);
});

test('a new account gets the same sets from it', async () => {
  const kim = await server.signUp();

  await importCsv(kim, await exportOf(await lifterWithSets()));

  expect((await kim.readLog()).reverse()).toMatchObject(SETS);
});

test('a score and the Verified mark do not come in with a file', async () => {
  const [sam, kim] = [await server.signUp(), await server.signUp()];
  await aFilmedLift(sam);

  await importCsv(kim, await exportOf(sam));

  expect(await kim.readLog()).toMatchObject([{ verified: false, formScore: null }]);
});

test('the same account gains nothing from it, even after an edit', async () => {
  const sam = await lifterWithSets();
  const file = await exportOf(sam);
  const [latest] = await sam.readLog();
  await sam.patch(`/lifts/${latest?.id}`, { reps: 8 });

  const { body } = await importCsv(sam, file);

  expect(body).toMatchObject({ sets: [], skipped: { alreadyLogged: SETS.length } });
});

test('it brings back a deleted set, even one that was first imported', async () => {
  const sam = await server.signUp();
  await importCsv(sam, strongCsv([{ weight: 140 }]));
  const file = await exportOf(sam);
  await sam.delete(`/lifts/${(await sam.readLog())[0].id}`);

  await importCsv(sam, file);

  expect(await sam.readLog()).toMatchObject([{ weightKg: 140 }]);
});
