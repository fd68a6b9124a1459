import type { IncomingMessage, ServerResponse } from 'node:http';

import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';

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

/** Drizzle's wrapper quotes a query's values, and pg's `detail` a whole row, so both are left out. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  if (error.cause instanceof Error) return describeError(error.cause);
  return { type: error.name, message: error.message, stack: error.stack };
}
