import { refusalSchema, type Refusal } from '@chalkline/shared';
import { isAxiosError } from 'axios';

/** Why the app itself did not make a call. Its message is fit to show a lifter. */
export class NotSentError extends Error {}

/** The HTTP status of a failed call, or null where no answer came. */
export function statusOf(error: unknown): number | null {
  return isAxiosError(error) ? (error.response?.status ?? null) : null;
}

/** The server's own reason for a failed call, where it gave one. */
export function refusalOf(error: unknown): Refusal | null {
  if (!isAxiosError<ArrayBuffer>(error) || !error.response) return null;
  const { data } = error.response;
  // A call that asks for bytes gets its refusal as bytes too.
  const isBytes = error.config?.responseType === 'arraybuffer';
  const body: unknown = isBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
  return refusalSchema.safeParse(body).data ?? null;
}

/** One sentence on a failed call, fit to show a lifter. */
export function explainError(error: unknown): string {
  if (error instanceof NotSentError) return error.message;
  if (isAxiosError(error) && !error.response) {
    return 'Chalkline could not be reached. Check your connection.';
  }
  return refusalOf(error)?.message ?? 'Something went wrong. Try again in a moment.';
}
