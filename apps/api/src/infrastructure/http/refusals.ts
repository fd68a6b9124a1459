import type { Refusal } from '@chalkline/shared';
import {
  HttpException,
  HttpStatus,
  ServiceUnavailableException,
  UnauthorizedException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { formatDistanceStrict } from 'date-fns';
import { DrizzleQueryError } from 'drizzle-orm';

/** A 422 that says what is wrong with each field. */
export function invalidFields(fields: Record<string, string>): HttpException {
  const refusal: Refusal = { message: Object.values(fields).join(' '), fields };
  return new UnprocessableEntityException(refusal);
}

export function notSignedIn(): HttpException {
  return new UnauthorizedException('Sign in to continue.');
}

/** The 401 that tells a phone to erase what it holds of the account. */
export function accountDeleted(): HttpException {
  const refusal: Refusal = { message: 'This account has been deleted.', accountDeleted: true };
  return new UnauthorizedException(refusal);
}

/** A 503, which the app retries. `cause` is logged, and never sent. */
export function unavailable(
  cause: unknown,
  message = 'Chalkline is unavailable at the moment. Try again shortly.',
): HttpException {
  return new ServiceUnavailableException(message, { cause });
}

/** Whether trying again later may help. */
export function isUnavailable(error: unknown): boolean {
  return error instanceof ServiceUnavailableException || error instanceof DrizzleQueryError;
}

export class TooManyRequestsException extends HttpException {
  readonly retryAfterSeconds: number;

  constructor(problem: string, waitMs: number) {
    const wait = formatDistanceStrict(waitMs, 0, { roundingMethod: 'ceil' });
    super(`${problem} Try again in ${wait}.`, HttpStatus.TOO_MANY_REQUESTS);
    this.retryAfterSeconds = Math.ceil(waitMs / 1000);
  }
}
