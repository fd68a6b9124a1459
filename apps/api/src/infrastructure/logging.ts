import type { IncomingMessage, ServerResponse } from 'node:http';

import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';
import { z } from 'zod';

/** Only what is listed here is written: headers hold tokens, and a query can be a signed URL. */
const serializers = {
  req: ({ method, url }: IncomingMessage) => ({ method, path: url?.split('?')[0] }),
  res: ({ statusCode }: ServerResponse) => ({ statusCode }),
  err: describeError,
};

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers }, destination);
}

export function logRequests(logger: Logger): HttpLogger {
  return pinoHttp({ logger, serializers, wrapSerializers: false });
}

/** An error from an analyser process arrives as a plain object, so errors are read by their shape. */
const errorSchema = z.object({
  name: z.string(),
  message: z.string(),
  stack: z.string().optional(),
});

/**
 * The first cause of an error, and nothing else of it: Drizzle's wrapper quotes a query's values,
 * and pg's `detail` a whole row.
 */
export function describeError(error: unknown): { message: string } {
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (error instanceof Error && error.cause) return describeError(error.cause);
  return errorSchema.safeParse(error).data ?? { message: String(error) };
}
