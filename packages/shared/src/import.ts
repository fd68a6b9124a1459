import { z } from 'zod';

import { liftSchema } from './lift';
import { unitSchema } from './units';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const IMPORT_TOO_BIG_MESSAGE =
  'The file is larger than 20 MB. Split it into shorter periods, and import each.';

export const importQuerySchema = z.object({
  unit: unitSchema.optional().describe('For the weights that the file gives no unit for.'),
  dryRun: z.stringbool('Write true or false.').optional().describe('Answers without saving.'),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const skippedRowsSchema = z.object({
  alreadyLogged: z.int(),
  deleted: z.int().describe('Imported before, and since deleted from the log.'),
  outsideLimits: z.int().describe('A weight, rep count or date that no lift may have.'),
  warmUps: z.int(),
  otherLifts: z.int(),
});
export type SkippedRows = z.infer<typeof skippedRowsSchema>;

export const importResultSchema = z.object({
  sets: z
    .array(liftSchema.pick({ performedAt: true, weightKg: true, reps: true }))
    .describe('The sets that are new to the log, oldest first.'),
  skipped: skippedRowsSchema.describe('How many sets were left out, by reason.'),
  otherDeadlifts: z.array(z.string()).describe('Some of the deadlift variations left out.'),
  shortenedNotes: z.int().describe('How many of the new sets had a note over the limit.'),
});
export type ImportResult = z.infer<typeof importResultSchema>;
