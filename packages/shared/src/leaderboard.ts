import { z } from 'zod';

import { daySchema, monthKey, weekKey, type Day } from './calendar';

export const BOARD_LENGTH = 100;

/** Past either of these, a lift is likelier a slip or a joke, so it counts only once verified. */
export const MAX_UNVERIFIED_KG = 500;
export const MAX_UNVERIFIED_BODYWEIGHTS = 4.5;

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
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export const boardRowSchema = z.object({
  rank: z.int(),
  displayName: z.string(),
  value: z.number().describe('Kilograms, a form score or a number of days.'),
  verified: z.boolean(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

export const boardSchema = z.object({
  periodKey: z.string().describe('Such as "2025-W14", "2025-04" or "all".'),
  rows: z.array(boardRowSchema),
  me: boardRowSchema.nullable(),
});
export type Board = z.infer<typeof boardSchema>;

/** Names the week or month that a day falls in. */
export function periodKeyOf(period: BoardPeriod, day: Day): string {
  if (period === 'all') return 'all';
  return period === 'week' ? weekKey(day) : monthKey(day);
}
