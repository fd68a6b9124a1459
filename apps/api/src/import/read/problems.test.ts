import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ImportError } from './problems';
import { aRow, FITNOTES, read, setsIn } from './test/files';

test.each([
  ['is empty', ''],
  ['is not UTF-8', Buffer.from(`${FITNOTES}\n${aRow({ note: 'Gürtel' })}`, 'latin1')],
  ['is not UTF-8', Buffer.from(`\uFEFF${FITNOTES}`, 'utf16le')],
  ['not a CSV export from Strong, Hevy, FitNotes, Fitbod or Chalkline', 'Date,Payee,Amount'],
  ['No weight column', 'Date,Exercise,Reps'],
  ['a line of over 100,000 characters', `${FITNOTES}\n${aRow({ note: 'a'.repeat(100_001) })}`],
  ['more than the 20,000 deadlift sets', FITNOTES + `\n${aRow()}`.repeat(20_001)],
  ['over 500,000 lines', FITNOTES + '\n,,,,,'.repeat(500_000)],
])('a whole file can be refused with “%s”', async (cause, file) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test.each([
  [{ weight: '#VALUE!' }, 'The weight in row 2, “#VALUE!”, cannot be read'],
  [{ reps: 'five' }, 'The rep count in row 2, “five”, cannot be read'],
  [{ date: 'Monday' }, 'The date in row 2, “Monday”, cannot be read'],
  [{ weight: '142,5' }, 'Row 2 has more cells than there are headings'],
  [{ note: '"cut sho' }, 'A quotation mark in row 2 is never closed'],
])('a deadlift with %o stops the import', async (cells, cause) => {
  await expect(read([FITNOTES, aRow(cells)])).rejects.toThrow(cause);
});

test('another lift’s unreadable cells do no harm', async () => {
  const plank = aRow({ exercise: 'Plank', date: '?', weight: 'none' });

  expect(await setsIn([FITNOTES, plank, aRow()])).toHaveLength(1);
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const file = ['My log', '', FITNOTES, aRow({ note: '"two\nlines"' }), '', aRow({ reps: '?' })];

  await expect(read(file)).rejects.toThrow('row 6');
});

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const file = [FITNOTES, aRow(), aRow({ note: '"a, b"' })].join('\n');
  const damage = fc.string({ unit: fc.constantFrom(...',;"\n\r\t\0/.-e9 é') });

  await fc.assert(
    fc.asyncProperty(fc.nat(file.length), damage, async (at, text) => {
      const outcome = await read(file.slice(0, at) + text + file.slice(at)).catch((error) => error);

      return outcome instanceof ImportError || Array.isArray(outcome.sets);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a second export in another unit, pasted below the first, is refused', async () => {
  const file = [FITNOTES, aRow(), FITNOTES.replace('kgs', 'lbs'), aRow()];

  await expect(read(file)).rejects.toThrow('Row 3 starts a table with other headings');
});

test('a deadlift whose cells have run together is refused, not counted as another lift', async () => {
  const file = [FITNOTES, '"2025-02-17,Deadlift,Back,170,3,""two"', '"lines"""'];

  await expect(read(file)).rejects.toThrow('Row 2 has fewer cells');
});
