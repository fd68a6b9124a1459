import { z } from 'zod';

const codedErrorSchema = z.object({ code: z.string().regex(/^[A-Z_]+$/) });

/** The code that Expo's native modules and axios put on an error, such as `ERR_NETWORK`. */
export function errorCodeOf(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}
