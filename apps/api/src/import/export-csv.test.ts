import { noteSchema, PLAIN_SET, variantSchema } from '@chalkline/shared';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { exportCsv, type ExportedLift } from './export-csv';
import { readHistory } from './read/read-history';

function aLift(fields: Partial<ExportedLift>): ExportedLift {
  const set = { performedAt: '2025-02-17', weightKg: 140, reps: 5, est1rmKg: 163.5 };
  return { id: 'a', ...set, ...PLAIN_SET, note: null, verified: false, scores: null, ...fields };
}

async function roundTrip(fields: Partial<ExportedLift>) {
  const file = Buffer.from(exportCsv([aLift(fields)]));
  return (await readHistory(file, { today: '2026-01-01' })).sets;
}

test.each(['=SUM(A1:A9)', '+5 kg next time', '-belt', '@coach', '\t=1+1', ' =1+1', '=1\n+1'])(
  'the note %j stays text in a spreadsheet',
  (note) => {
    const rows = parse(exportCsv([aLift({ note })]), { bom: true, columns: true });

    expect(rows).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('any note comes back exactly, whatever it starts with', async () => {
  const awkward = fc.string({ unit: fc.constantFrom(...`'"=+-@,; \t\r\na`), minLength: 1 });
  const anyText = fc.string({ unit: 'binary', minLength: 1 });
  const notes = fc.oneof(awkward, anyText).filter((note) => noteSchema.safeParse(note).success);

  await fc.assert(
    fc.asyncProperty(notes, async (note) => {
      expect(await roundTrip({ note })).toMatchObject([{ note }]);
    }),
    { seed: 1, numRuns: 500, examples: [["'tis heavy"], ["'=1"], ['='.repeat(500)]] },
  );
});

test('any weight comes back exactly', async () => {
  await fc.assert(
    fc.asyncProperty(fc.double({ min: 0.01, max: 600, noNaN: true }), async (weightKg) => {
      expect(await roundTrip({ weightKg })).toMatchObject([{ weightKg }]);
    }),
    { seed: 1, examples: [[600], [1.125]] },
  );
});

test.each(variantSchema.options)('the variant %s comes back', async (variant) => {
  expect(await roundTrip({ variant })).toMatchObject([{ variant }]);
});
