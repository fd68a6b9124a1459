import { expect, test } from 'vitest';

import { guessVariant, mayBeDeadlift } from './guess-variant';
import { aRow, FITNOTES, read } from './test/files';

const fileOf = (...names) => [FITNOTES, ...names.map((exercise) => aRow({ exercise }))];

test.each([
  ['DL', 'conventional'],
  ['Dead lift (belt)', 'conventional'],
  ['Conventional Barbell Deadlifts', 'conventional'],
  ['Stacco da terra (bilanciere)', 'conventional'],
  ['Sumokreuzheben', 'sumo'],
  ['Levantamento terra sumô (barra)', 'sumo'],
  ['Deadlift (Trap bar)', 'trap-bar'],
  ['RDL', 'romanian'],
  ['Deficit Deadlift (Barbell)', 'deficit'],
  ['Rack Pull', 'block'],
  ['Paused Sumo Deadlift', 'paused'],
  ['Romanian Deadlift (Dumbbell)', null],
  ['Single Leg Deadlift', null],
  ['Sumo Squat', null],
])('%s is first taken for %s', (name, variant) => {
  expect(guessVariant(name)).toBe(variant);
});

test('the letters of DL inside a word name no deadlift', () => {
  expect(mayBeDeadlift('Thread the Needle')).toBe(false);
});

test('every exercise is listed once, whatever its letter case', async () => {
  expect((await read(fileOf('Squat', 'Deadlift', 'deadlift '))).exercises).toEqual([
    { name: 'Squat', setCount: 1, mayBeDeadlift: false, variant: null },
    { name: 'Deadlift', setCount: 2, mayBeDeadlift: true, variant: 'conventional' },
  ]);
});

test('a name in any language comes in once it is chosen', async () => {
  const choices = new Map([[1, 'sumo']]);

  const { sets } = await read(fileOf('Присед', 'Тяга сумо'), 'kg', { choices });

  expect(sets).toMatchObject([{ variant: 'sumo' }]);
});

test('a deadlift can be left out', async () => {
  const { sets } = await read(fileOf('Deadlift'), 'kg', { choices: new Map([[0, null]]) });

  expect(sets).toEqual([]);
});

test('a file of over 2,000 exercises is refused', async () => {
  await expect(read(fileOf(...Array(2001).keys()))).rejects.toThrow('over 2,000 different');
});
