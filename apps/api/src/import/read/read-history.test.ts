import { toKg } from '@chalkline/shared';
import { describe, expect, test } from 'vitest';

import { aRow, FITNOTES, HEVY, read, setsIn, STRONG } from './test/files';

describe('layouts', () => {
  test.each([
    ['Strong', STRONG, '2025-02-17 18:00:00,Back,Deadlift (Barbell),1,170,3,'],
    [
      'Strong in German',
      'Datum,Name der Übung,Gewicht,Wiederh.',
      '2025-02-17,Kreuzheben (Langhantel),170,3',
    ],
    [
      'Strong in French',
      'Date,Nom de l’exercice,Poids,Réps',
      '2025-02-17,Soulevé de terre (barre),170,3',
    ],
    ['Hevy', HEVY, 'Back,"17 Feb 2025, 18:00",Sumo Deadlift,,normal,170,3'],
    ['Hevy in Spanish', HEVY, 'Espalda,"17 feb 2025, 18:00",Peso Muerto (Barra),,normal,170,3'],
    ['FitNotes', FITNOTES, aRow()],
  ])('%s is read', async (_app, header, row) => {
    expect(await setsIn([header, row], 'kg')).toEqual(['2025-02-17 170 × 3']);
  });

  test('a file that runs newest first comes out oldest first, each workout in its own order', async () => {
    const sets = await setsIn([
      HEVY,
      'Evening,"17 Feb 2025, 18:00",Deadlift (Barbell),,normal,150,3',
      'Evening,"17 Feb 2025, 18:00",Deadlift (Barbell),,normal,130,8',
      'Morning,"17 Feb 2025, 07:00",Deadlift (Barbell),,normal,170,1',
    ]);

    expect(sets).toEqual(['2025-02-17 170 × 1', '2025-02-17 150 × 3', '2025-02-17 130 × 8']);
  });
});

describe('units', () => {
  test.each([
    ['the heading', 'Weight (lbs)', '315'],
    ['its own column', 'Weight,Weight Unit', '315,LBS'],
    ['the cell', 'Weight', '315 lb'],
    ['the rounder of two columns', 'Weight (kg),Weight (lbs)', '142.88,315.00'],
  ])('a unit in %s outranks the one that the lifter gave', async (_where, headings, cells) => {
    const file = [`Date,Exercise,Reps,${headings}`, `2025-02-17,Deadlift,3,${cells}`];

    const { sets } = await read(file, 'kg');

    expect(sets).toMatchObject([{ weightKg: toKg(315, 'lb') }]);
  });

  test('a converted column that a spreadsheet rounded gives way to the typed one', async () => {
    const file = ['Date,Exercise,Reps,Weight (kg),Weight (lbs)', '2025-02-17,Deadlift,3,142.5,314'];

    const { sets } = await read(file);

    expect(sets).toMatchObject([{ weightKg: 142.5 }]);
  });

  test('1,005 lb is refused, since its comma could mean two things', async () => {
    const file = ['Date;Exercise;Reps;Weight', '2025-02-17;Deadlift;1;1,005'];

    await expect(read(file, 'lb')).rejects.toThrow('could be for thousands or decimals');
  });

  test('an unknown unit is refused', async () => {
    const file = ['Date,Exercise,Reps,Weight,Weight Unit', '2025-02-17,Deadlift,3,20,stone'];

    await expect(read(file, 'kg')).rejects.toThrow('The unit in row 2, “stone”');
  });
});

describe('what is left out', () => {
  test.each([
    'Romanian Deadlift (Barbell)',
    'Stiff-Legged Deadlift',
    'Deadlift (Trap bar)',
    'Deadlift (Smith Machine)',
    'Sumo Deadlift High Pull',
    'Rumänisches Kreuzheben (Langhantel)',
  ])('%s is left out unless it is asked for, and is listed', async (exercise) => {
    expect(await read([FITNOTES, aRow({ exercise })])).toMatchObject({
      sets: [],
      skipped: { otherLifts: 1 },
      exercises: [{ name: exercise, setCount: 1, mayBeDeadlift: true, variant: null }],
    });
  });

  test('warm-ups are counted, and rest timers and notes are not sets at all', async () => {
    const kinds = ['W', '1', 'D', 'F', 'Rest Timer', 'Ruhezeit', 'Note'];

    const { sets, skipped } = await read([
      STRONG,
      ...kinds.map((kind) => `2025-02-17,Back,Deadlift,${kind},100,5,`),
    ]);

    expect(sets).toHaveLength(3);
    expect(skipped).toEqual({ warmUps: 1, otherLifts: 0, outsideLimits: 0, notDone: 0 });
  });

  test.each([
    { reps: '21' },
    { reps: '0' },
    { reps: '2.5' },
    { weight: '' },
    { weight: '-20' },
    { weight: '600.5' },
    { date: '2026-01-02' },
    { date: '1900-01-01' },
  ])('a set with %o is outside the limits', async (cells) => {
    expect(await read([FITNOTES, aRow(cells)])).toMatchObject({
      sets: [],
      skipped: { outsideLimits: 1 },
    });
  });
});

describe('a file saved by a spreadsheet', () => {
  const clean = [FITNOTES, aRow({ weight: '172.5' }), aRow({ reps: '2' })].join('\n');
  const withSemicolons = clean.replaceAll(',', ';');

  test.each([
    ['a byte-order mark', `\uFEFF${clean}`],
    ['Windows line ends', clean.replaceAll('\n', '\r\n')],
    ['mixed line ends', clean.replace('\n', '\r\n')],
    ['semicolons and decimal commas', withSemicolons.replace('172.5', '172,5')],
    ['a quoted decimal comma', clean.replace('172.5', '"172,5"')],
    ['tabs', clean.replaceAll(',', '\t')],
    ['tabs around an empty cell', clean.replaceAll(',', '\t').replaceAll('Back', '')],
    ['spaces after the commas', clean.replaceAll('Back', '"Back, legs"').replaceAll(',', ', ')],
    ['capital letters', clean.toUpperCase()],
    ['empty rows', clean.replaceAll('\n', '\n\n,,,,,\n')],
    ['a title', `Sam’s "big" lifts, 2025\n\n${withSemicolons}`],
    ['the headings repeated', `${clean}\n${FITNOTES}`],
    ['an empty first column', clean.replace(/^/gm, ',')],
    ['each line in one cell', clean.replaceAll('Back', '""Back, legs""').replace(/.+/g, '"$&"')],
    ['a row of totals', `${clean}\nTotal,,,342.5,5,`],
  ])('gives the same sets with %s', async (_change, file) => {
    expect(await setsIn(file)).toEqual(['2025-02-17 172.5 × 3', '2025-02-17 170 × 2']);
  });

  test.each([
    ['17/02/2025', '2025-02-03'],
    ['2/17/2025', '2025-03-02'],
  ])('a squat on %s shows that 03/02/2025 is %s', async (squatDay, day) => {
    const rows = [aRow({ date: '03/02/2025' }), aRow({ date: squatDay, exercise: 'Squat' })];

    expect(await setsIn([FITNOTES, ...rows])).toEqual([`${day} 170 × 3`]);
  });
});

describe('notes', () => {
  test.each([
    ['"belt,\nthen ""straps"""', 'belt,\nthen "straps"'],
    ['2" blocks', '2" blocks'],
    ["'=kept as typed", "'=kept as typed"],
    ['a\0b', 'ab'],
    ['', null],
  ])('the cell %j is the note %j', async (cell, note) => {
    expect((await read([FITNOTES, aRow({ note: cell })])).sets).toMatchObject([{ note }]);
  });

  test('a note in a row of its own goes to that workout’s first set', async () => {
    const { sets } = await read([
      STRONG,
      '2025-02-17,Back,Deadlift,Note,,,New shoes',
      '2025-02-17,Back,Deadlift,1,100,5,',
      '2025-02-17,Back,Deadlift,2,100,5,Straps',
      '2025-02-24,Back,Deadlift,1,100,5,',
    ]);

    expect(sets.map((set) => set.note)).toEqual(['New shoes', 'Straps', null]);
  });

  test('each exercise of a workout keeps its own note', async () => {
    const { sets } = await read([
      STRONG,
      '2025-02-17,Back,Deadlift,Note,,,Belt',
      '2025-02-17,Back,Deadlift,1,100,5,',
      '2025-02-17,Back,Sumo Deadlift,Note,,,Wider',
      '2025-02-17,Back,Sumo Deadlift,1,100,5,',
    ]);

    expect(sets.map((set) => set.note)).toEqual(['Belt', 'Wider']);
  });

  test.each([
    ['a warm-up', 'W,60,5'],
    ['a set outside the limits', '1,60,25'],
  ])('the note of %s that is left out joins the first working set’s', async (_what, cells) => {
    const rows = [
      `2025-02-17,Back,Deadlift,${cells},Stiff`,
      '2025-02-17,Back,Deadlift,2,100,5,Belt',
    ];

    expect((await read([STRONG, ...rows])).sets).toMatchObject([{ note: 'Belt\nStiff' }]);
  });

  test('a note on the whole workout goes to its first working set', async () => {
    const { sets } = await read([
      `${STRONG},Workout Notes`,
      '2025-02-17,Back,Deadlift,1,100,5,,Slept badly',
      '2025-02-17,Back,Sumo Deadlift,1,100,5,,Slept badly',
    ]);

    expect(sets.map((set) => set.note)).toEqual(['Slept badly', null]);
  });

  test('only a note over 500 characters is shortened', async () => {
    const rows = [500, 501].map((length) => aRow({ note: '💪'.repeat(length) }));

    expect((await read([FITNOTES, ...rows])).sets).toMatchObject([
      { note: '💪'.repeat(500), isNoteShortened: false },
      { note: `${'💪'.repeat(499)}…`, isNoteShortened: true },
    ]);
  });
});
