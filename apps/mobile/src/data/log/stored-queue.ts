import { variantSchema } from '@chalkline/shared';
import { z } from 'zod';

/*
 * The queue as it lies on disk. Every later release must read this version whole, so it checks
 * shapes alone and borrows no rule that could tighten. Judging a value is the server's job.
 */

const detailsSchema = z.object({
  variant: variantSchema,
  rpe: z.number().nullable(),
  warmUp: z.boolean(),
});

/** The first release's sets and drafts have none of these. */
const detailsWithDefaults = {
  variant: detailsSchema.shape.variant.default('conventional'),
  rpe: detailsSchema.shape.rpe.default(null),
  warmUp: detailsSchema.shape.warmUp.default(false),
};

const fieldsSchema = detailsSchema.extend({
  performedAt: z.string(),
  weightKg: z.number(),
  reps: z.number(),
  note: z.string().nullable(),
});

/** The server's reason for turning something down. */
const refusalSchema = z
  .object({ message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .nullable();

const changeBase = z.object({ liftId: z.string(), refusal: refusalSchema });

const changeSchema = z.discriminatedUnion('kind', [
  changeBase.extend({
    kind: z.literal('create'),
    fields: fieldsSchema.extend(detailsWithDefaults),
    createdAt: z.string(),
  }),
  changeBase.extend({ kind: z.literal('edit'), fields: fieldsSchema.partial() }),
  changeBase.extend({ kind: z.literal('delete') }),
  /** A null key stands for whichever video the lift then has. */
  changeBase.extend({ kind: z.literal('remove-video'), videoKey: z.string().nullable() }),
]);
export type Change = z.infer<typeof changeSchema>;

const queuedVideoSchema = z.object({
  liftId: z.string(),
  fileName: z.string(),
  /** A sent video is kept until it is analysed, so that a failed analysis can be retried. */
  state: z.enum(['waiting', 'sent', 'failed']),
  attempts: z.number(),
  nextTryAt: z.number(),
  /** Why it failed or, while it waits, why the server asked for the wait. */
  refusal: refusalSchema,
});
export type QueuedVideo = z.infer<typeof queuedVideoSchema>;

/** What New Set holds before Save: each field's text, and the unit that the weight is typed in. */
const draftSchema = z.object({
  values: z.object({
    performedAt: z.string(),
    weightKg: z.string(),
    reps: z.string(),
    note: z.string(),
    ...detailsWithDefaults,
  }),
  unit: z.enum(['kg', 'lb']),
  fileName: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

/** A recording for a saved set, which the lifter has neither used nor discarded. */
const takeSchema = z.object({ liftId: z.string(), fileName: z.string() });
export type Take = z.infer<typeof takeSchema>;

const VERSION = 2;

const queueSchema = z.object({
  /** Version 2 only adds to version 1, which so needs no other conversion. */
  version: z.literal([1, VERSION]).transform(() => VERSION),
  changes: z.array(changeSchema),
  videos: z.array(queuedVideoSchema),
  /** It lies here so that one write turns it into a set, and no kill can leave both or neither. */
  draft: draftSchema.optional(),
  takes: z.array(takeSchema).default([]),
});
export type Queue = z.infer<typeof queueSchema>;

export const EMPTY_QUEUE: Queue = { version: VERSION, changes: [], videos: [], takes: [] };

/** Null where the text is damaged, or comes from a later release. */
export function parseQueue(text: string): Queue | null {
  try {
    return queueSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
