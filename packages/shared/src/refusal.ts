import { z } from 'zod';

/** Every reply of the server has this header, so that the app can tell it from anyone else's. */
export const API_HEADER = 'chalkline-api';

/** The body of every error. A 422 also says what is wrong with each field. */
export const refusalSchema = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  accountDeleted: z.boolean().optional().describe('True in a 401 whose account has been deleted.'),
});
export type Refusal = z.infer<typeof refusalSchema>;
