import {
  Injectable,
  RequestTimeoutException,
  SetMetadata,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { from, lastValueFrom, type Observable } from 'rxjs';

import { REQUESTS_AT_ONCE } from '../infrastructure/rate-limits/concurrencies';
import {
  ConcurrencyLimiter,
  type Concurrency,
} from '../infrastructure/rate-limits/concurrency-limiter';
import type { LifterRequest } from './auth.guard';

const LIMITER = Symbol('concurrency limiter');

/** Counts a slow route apart from the rest, so that it never holds up its lifter's sets. */
export function OwnConcurrency(concurrency: Concurrency): MethodDecorator {
  return SetMetadata(LIMITER, new ConcurrencyLimiter(concurrency));
}

/** Answers a few of each lifter's requests at a time, so that a flood delays only its sender. */
@Injectable()
export class LifterConcurrency implements NestInterceptor {
  private readonly limiter = new ConcurrencyLimiter(REQUESTS_AT_ONCE);

  constructor(private readonly reflector: Reflector) {}

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const { userId, socket } = context.switchToHttp().getRequest<LifterRequest>();
    if (!userId) return next.handle();

    const own = this.reflector.get<ConcurrencyLimiter | undefined>(LIMITER, context.getHandler());
    const answer = (own ?? this.limiter).run(userId, () => {
      // Its sender gave up waiting, and may since have sent something that this would undo.
      if (socket.destroyed) throw new RequestTimeoutException();
      return lastValueFrom(next.handle());
    });
    return from(answer);
  }
}
