import { toKg } from '@chalkline/shared';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { read } from './test/files';

/** One day's deadlifts of 100 kg × 5, with one more column that holds these cells. */
function readWith(heading: string, ...cells: string[]) {
  const rows = cells.map((cell) => `2025-02-17,Deadlift,100,5,${cell}`);
  const options = { variants: true, warmUps: true };
  return read([`Date,Exercise,Weight,Reps,${heading}`, ...rows], 'kg', options);
}

test.each([
  ['isWarmup', 'true', { warmUp: true }],
  ['Warm-up?', 'FALSCH', { warmUp: false }],
  ['Set type', 'Warm up', { warmUp: true }],
  ['Stance', 'Sumo', { variant: 'sumo' }],
  ['Type', 'Deficit', { variant: 'deficit' }],
  ['Unit', 'lbs', { weightKg: toKg(100, 'lb') }],
  ['multiplier', '2.0', { weightKg: 200 }],
  ['RPE', '"8,5"', { rpe: 8.5, note: null }],
  ['RPE', '@9', { rpe: 9, note: null }],
  ['RPE', '0', { rpe: null, note: null }],
  ['RPE', '7-8', { rpe: null, note: 'RPE 7-8' }],
])('under %s, %s makes a set with %o', async (heading, cell, set) => {
  expect((await readWith(heading, cell)).sets).toMatchObject([set]);
});

test('a weight may be headed by its unit alone', async () => {
  const { sets } = await read(['Date,Exercise,lb,Reps', '2025-02-17,Deadlift,315,5']);

  expect(sets).toMatchObject([{ weightKg: toKg(315, 'lb') }]);
});

test('other equipment makes another exercise', async () => {
  const { exercises } = await readWith('Equipment', 'Kettlebell');

  expect(exercises).toMatchObject([{ name: 'Deadlift (Kettlebell)', variant: null }]);
});

test('a row stands for as many sets as its Sets column says', async () => {
  expect((await readWith('Sets', '4', '', '2')).sets).toHaveLength(7);
});

test('a Sets column that may only number the sets is refused', async () => {
  await expect(readWith('Sets', '1', '2', '3')).rejects.toThrow('number the sets or count them');
});

test('a set that is not ticked off is left out', async () => {
  const history = await readWith('Done', 'x', 'no', '');

  expect(history).toMatchObject({ sets: [{}], skipped: { notDone: 2 } });
});

test.each([
  ['Sets', '3-4', 'The set count in row 2'],
  ['Warm-up', 'maybe', 'The warm-up mark in row 2'],
])('under %s, %s stops the import', async (heading, cell, cause) => {
  await expect(readWith(heading, cell)).rejects.toThrow(cause);
});

test('an unknown column is named where it says something of a set', async () => {
  const { unreadColumns } = await readWith('Chains,Distance', '20,0.0');

  expect(unreadColumns).toEqual(['Chains']);
});

test('every set of a file is either taken or counted as left out', async () => {
  const anyRow = fc.tuple(
    fc.constantFrom('Deadlift', 'RDL', 'Squat'),
    fc.integer({ min: 0, max: 30 }),
    fc.boolean(),
    fc.boolean(),
    fc.integer({ min: 0, max: 5 }),
  );
  const anyOptions = fc.record({ variants: fc.boolean(), warmUps: fc.boolean() });

  await fc.assert(
    fc.asyncProperty(fc.array(anyRow), anyOptions, async (rows, options) => {
      const headings = 'Date,kg,Exercise,Reps,Warm-up,Done,Number of sets';
      const lines = rows.map((cells) => `2025-02-17,100,${cells.join()}`);

      const { sets, skipped } = await read([headings, ...lines], 'kg', options);

      expect(sets.length + sum(Object.values(skipped))).toBe(sum(rows.map((row) => row.at(-1))));
    }),
    { seed: 1 },
  );
});
