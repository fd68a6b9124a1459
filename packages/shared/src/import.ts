import { z } from 'zod';

import { liftSchema } from './lift';
import { unitSchema } from './units';
import { variantSchema, type Variant } from './variants';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const IMPORT_TOO_BIG_MESSAGE =
  'The file is larger than 20 MB. Split it into shorter periods, and import each.';

/** What the lifter made of a file's exercises, by their place in `exercises`. Null leaves one out. */
export type ExerciseChoices = ReadonlyMap<number, Variant | null>;

const LEFT_OUT = 'none';
const CHOICES_MESSAGE = `Write each choice as PLACE:VARIANT or PLACE:${LEFT_OUT}, with commas between.`;

export function formatChoices(choices: ExerciseChoices): string {
  return [...choices].map(([place, variant]) => `${place}:${variant ?? LEFT_OUT}`).join(',');
}

const choiceSchema = z
  .string()
  .regex(/^\d+:[\w-]+$/, CHOICES_MESSAGE)
  .transform((choice): unknown => {
    const [place, variant] = choice.split(':');
    return [Number(place), variant === LEFT_OUT ? null : variant];
  })
  .pipe(z.tuple([z.number(), variantSchema.nullable()]));

const choicesSchema = z
  .string(CHOICES_MESSAGE)
  .transform((text) => text.split(',').filter(Boolean))
  .pipe(z.array(choiceSchema))
  .transform((choices): ExerciseChoices => new Map(choices));

const switchSchema = z.stringbool('Write true or false.').optional();

export const importQuerySchema = z.object({
  unit: unitSchema.optional().describe('For the weights that the file gives no unit for.'),
  dryRun: switchSchema.describe('Answers without saving.'),
  variants: switchSchema.describe('Takes every variant, not only conventional and sumo.'),
  warmUps: switchSchema.describe('Takes warm-ups too.'),
  choices: choicesSchema.optional().describe('By place in `exercises`, such as 0:sumo,3:none.'),
  fillIn: switchSchema.describe('Adds RPE, notes and stance to sets that version 1.0 imported.'),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const skippedRowsSchema = z.object({
  alreadyLogged: z.int(),
  deleted: z.int().describe('Imported before, and since deleted from the log.'),
  outsideLimits: z.int().describe('A weight, rep count or date that no lift may have.'),
  notDone: z.int().describe('The file marks them as not completed.'),
  warmUps: z.int(),
  otherLifts: z.int(),
});
export type SkippedRows = z.infer<typeof skippedRowsSchema>;

const fileExerciseSchema = z.object({
  name: z.string(),
  setCount: z.int(),
  mayBeDeadlift: z.boolean().describe('Going by its name.'),
  variant: variantSchema.nullable().describe('What it comes in as. Null where it is left out.'),
});
export type FileExercise = z.infer<typeof fileExerciseSchema>;

const importedSetSchema = liftSchema.pick({
  performedAt: true,
  weightKg: true,
  reps: true,
  variant: true,
  rpe: true,
  warmUp: true,
});

export const importResultSchema = z.object({
  sets: z.array(importedSetSchema).describe('The sets that are new to the log, oldest first.'),
  skipped: skippedRowsSchema.describe('How many sets were left out, by reason.'),
  exercises: z.array(fileExerciseSchema).describe("Every exercise, in the file's order."),
  otherDeadlifts: z.array(z.string()).describe('The exercises left out that may be deadlifts.'),
  unreadColumns: z.array(z.string()).describe('Unknown columns that say something of a set.'),
  shortenedNotes: z.int().describe('How many of the new sets had a note over the limit.'),
  filledIn: z.int().describe('How many sets in the log gained an RPE, a note or a stance.'),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const pastImportSchema = z.object({
  id: z.string(),
  importedAt: z.iso.datetime(),
  setCount: z.int().describe('How many of its sets are still in the log.'),
  filmedCount: z.int().describe('How many of those have a video, and so outlast an undo.'),
  firstDay: z.iso.date(),
  lastDay: z.iso.date(),
});
export type PastImport = z.infer<typeof pastImportSchema>;
