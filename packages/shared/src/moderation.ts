import { z } from 'zod';

import { daySchema } from './calendar';
import { boardCategorySchema, boardSetSchema, lifterIdSchema } from './leaderboard';

export const rowReportReasonSchema = z.enum(['name', 'lift'], 'Choose name or lift.');
export type RowReportReason = z.infer<typeof rowReportReasonSchema>;

const PERIOD_KEY_MESSAGE = 'Give the periodKey of the board that the row is on.';

/** A complaint about one lifter's row, with the board that it was seen on. */
export const rowReportSchema = z.object({
  lifterId: lifterIdSchema,
  reason: rowReportReasonSchema,
  category: boardCategorySchema,
  periodKey: z.string(PERIOD_KEY_MESSAGE).regex(/^(all|\d{4}-W?\d\d)$/, PERIOD_KEY_MESSAGE),
  verifiedOnly: z.boolean('Write true or false.').default(false),
});
export type RowReport = z.infer<typeof rowReportSchema>;

export const sanctionKindSchema = z.enum(['lift-removed', 'lifter-removed', 'name-reset']);
export type SanctionKind = z.infer<typeof sanctionKindSchema>;

/** What the operator has done to a lifter's place on the board, as that lifter is told it. */
export const sanctionSchema = z.object({
  id: z.uuid(),
  kind: sanctionKindSchema,
  set: boardSetSchema.extend({ performedAt: daySchema }).nullable().describe('The removed lift.'),
  seen: z.boolean(),
});
export type Sanction = z.infer<typeof sanctionSchema>;
