import { STATUS_CODES } from 'node:http';

import { refusalSchema, type Refusal } from '@chalkline/shared';
import {
  Catch,
  HttpException,
  InternalServerErrorException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Response } from 'express';
import { z } from 'zod';

import { TooManyRequestsException, unavailable } from './refusals';

/** How Express's own middleware reports a caller's mistake, such as too large a body. */
const expressRefusalSchema = z.object({ status: z.int().min(400).max(499) });

/** Turns whatever was thrown into a status and a `Refusal`. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const exception = toHttpException(error);
    // The request's log line carries this.
    if (exception.getStatus() >= 500) response.err = exception;

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (exception instanceof TooManyRequestsException) {
      response.setHeader('Retry-After', exception.retryAfterSeconds);
    }
    response.status(exception.getStatus()).type('json').json(toRefusal(exception));
  }
}

function toHttpException(error: unknown): HttpException {
  if (error instanceof HttpException) return error;
  if (error instanceof DrizzleQueryError) return unavailable(error);
  const { data: refusal } = expressRefusalSchema.safeParse(error);
  // Its own message may name a path on this machine.
  if (refusal) return new HttpException(STATUS_CODES[refusal.status] ?? 'Refused', refusal.status);
  return new InternalServerErrorException('Something went wrong on our side.', { cause: error });
}

function toRefusal(exception: HttpException): Refusal {
  return refusalSchema.safeParse(exception.getResponse()).data ?? { message: exception.message };
}
