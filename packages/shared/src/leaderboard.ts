import { z } from 'zod';

import { daySchema, monthKey, weekKey, type Day } from './calendar';

export const BOARD_LENGTH = 100;

/** More than anyone trains in a day, so a log of thousands of sets wins no volume by its length. */
export const MAX_COUNTED_SETS_A_DAY = 50;

export const boardCategorySchema = z.enum(
  ['heaviest', 'e1rm', 'volume', 'form', 'consistency'],
  'Choose heaviest, e1rm, volume, form or consistency.',
);
export type BoardCategory = z.infer<typeof boardCategorySchema>;

export const boardPeriodSchema = z.enum(['week', 'month', 'all'], 'Choose week, month or all.');
export type BoardPeriod = z.infer<typeof boardPeriodSchema>;

export const boardQuerySchema = z.object({
  category: boardCategorySchema,
  period: boardPeriodSchema,
  today: daySchema.optional().describe("The lifter's own date. Without it, today in UTC."),
  verifiedOnly: z
    .stringbool('Write true or false.')
    .default(false)
    .describe("Ranks each lifter's verified lifts alone."),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export const lifterIdSchema = z
  .uuid('Name a lifter by the id in their row.')
  .describe('Names a lifter for reporting and hiding. It is not their user id.');

export const boardSetSchema = z.object({ weightKg: z.number(), reps: z.int() });

export const boardRowSchema = z.object({
  rank: z.int(),
  lifterId: lifterIdSchema,
  displayName: z.string(),
  value: z.number().describe('Kilograms, a form score or a number of days.'),
  verified: z.boolean(),
  set: boardSetSchema.nullable().describe('The set behind the value. A total has none.'),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

export const boardSchema = z.object({
  periodKey: z.string().describe('Such as "2025-W14", "2025-04" or "all".'),
  rows: z.array(boardRowSchema).describe('A hidden lifter leaves a gap in the ranks.'),
  me: boardRowSchema.nullable(),
});
export type Board = z.infer<typeof boardSchema>;

export const hiddenLifterSchema = boardRowSchema.pick({ lifterId: true, displayName: true });
export type HiddenLifter = z.infer<typeof hiddenLifterSchema>;

/** Names the week or month that a day falls in. */
export function periodKeyOf(period: BoardPeriod, day: Day): string {
  if (period === 'all') return 'all';
  return period === 'week' ? weekKey(day) : monthKey(day);
}
