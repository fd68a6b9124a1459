import { z } from 'zod';

import { daySchema } from './calendar';
import { failureReasonSchema, scoreSchema } from './report';
import { characterCount } from './text';
import { variantSchema } from './variants';
import { weightKgSchema, type WeightRange } from './weight-input';

/** Weights are shown to two decimals, so anything lighter would read as 0. */
export const LIFT_WEIGHT_RANGE: WeightRange = { minKg: 0.01, maxKg: 600 };
export const MAX_REPS = 20;
export const MAX_NOTE_CHARACTERS = 500;
export const MAX_LIFTS_PER_ACCOUNT = 20_000;

const REPS_MESSAGE = `Enter 1 to ${MAX_REPS} reps.`;
export const repsSchema = z.int(REPS_MESSAGE).min(1, REPS_MESSAGE).max(MAX_REPS, REPS_MESSAGE);

/** Rate of perceived exertion: 10 leaves no rep in reserve, 9 leaves one, and so on. */
export const RPE_STEPS = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];
export const rpeSchema = z.literal(RPE_STEPS, 'An RPE is 6 to 10, in halves.');

/** NUL and half a surrogate pair are the two things that PostgreSQL's text cannot hold. */
const UNSTORABLE = /[\0\p{Cs}]/u;

export const noteSchema = z
  .string('A note is text.')
  .refine(
    (note) => characterCount(note) <= MAX_NOTE_CHARACTERS,
    `Keep the note to ${MAX_NOTE_CHARACTERS} characters.`,
  )
  .refine((note) => !UNSTORABLE.test(note), 'The note holds a character that cannot be saved.');

const liftIdSchema = z.uuid('A lift id is a UUID.');

/** What a lifter writes. Any other key is dropped, so that no client sets a computed field. */
export const liftFieldsSchema = z.object({
  performedAt: daySchema,
  weightKg: weightKgSchema(LIFT_WEIGHT_RANGE),
  reps: repsSchema,
  note: noteSchema.nullable(),
  variant: variantSchema,
  rpe: rpeSchema.nullable(),
  warmUp: z.boolean('A warm-up is true or false.'),
});
export type LiftFields = z.infer<typeof liftFieldsSchema>;

/** What a set is unless the lifter says otherwise, and what every set of the first release is. */
export const PLAIN_SET = { variant: 'conventional', rpe: null, warmUp: false } as const;

export const newLiftSchema = liftFieldsSchema
  .partial({ note: true, variant: true, rpe: true, warmUp: true })
  .extend({
    id: liftIdSchema,
    createdAt: z.iso.datetime({ offset: true }).optional(),
  });
export type NewLift = z.infer<typeof newLiftSchema>;

export const liftEditSchema = liftFieldsSchema.partial();
export type LiftEdit = z.infer<typeof liftEditSchema>;

/** `pending_upload` and `uploading` are known only to the phone. */
const liftStatusSchema = z.enum([
  'logged',
  'pending_upload',
  'uploading',
  'analysing',
  'analysed',
  'failed',
]);

const videoUseSchema = z.enum(['another-set', 'earlier-day']);
export type VideoUse = z.infer<typeof videoUseSchema>;

export const liftSchema = z.object({
  id: z.string(),
  userId: z.string(),
  performedAt: z.iso.date(),
  weightKg: z.number(),
  reps: z.int(),
  est1rmKg: z.number(),
  volumeKg: z.number(),
  note: z.string().nullable(),
  variant: variantSchema,
  rpe: z.number().nullable(),
  warmUp: z.boolean().describe('A warm-up sets no record and counts in no total.'),
  videoKey: z.string().nullable(),
  status: liftStatusSchema,
  isPrWeight: z.boolean(),
  isPrE1rm: z.boolean(),
  verified: z.boolean(),
  videoWeightKg: z.number().nullable().describe('The weight that the video was sent with.'),
  weightRaised: z.boolean().describe('Above the weight that the video was sent with.'),
  videoUsed: videoUseSchema
    .nullable()
    .describe('What the video has already verified, if that withholds the mark.'),
  analysisId: z.string().nullable(),
  formScore: scoreSchema.nullable(),
  partlySeen: z
    .boolean()
    .describe('The first analyser capped the score for what it could not see.'),
  rescoring: z
    .boolean()
    .describe('The video is being scored again. The old result stands meanwhile.'),
  missed: z.boolean().describe('The video shows an attempt, and no completed rep.'),
  fastestRepMps: z.number().nullable().describe('The highest mean bar speed of a completed rep.'),
  errorReason: failureReasonSchema.nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Lift = z.infer<typeof liftSchema>;
