import { z } from 'zod';

/** The body of every error. A 422 also says what is wrong with each field. */
export const refusalSchema = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
