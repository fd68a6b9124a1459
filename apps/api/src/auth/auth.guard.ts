import {
  createParamDecorator,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

import { Database } from '../infrastructure/database/database';
import { IS_PUBLIC } from '../infrastructure/http/public';
import { accountDeleted, notSignedIn } from '../infrastructure/http/refusals';
import { isDeletedSession } from './deleted-sessions';
import { Sessions } from './sessions';

export interface LifterRequest extends Request {
  userId?: string;
}

/** The id of the lifter whose token came with the request. */
export const UserId = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<LifterRequest>().userId,
);

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
    private readonly database: Database,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<true | undefined>(IS_PUBLIC, context.getHandler())) return true;
    const request = context.switchToHttp().getRequest<LifterRequest>();
    const { authorization = '' } = request.headers;
    request.userId = await this.sessions.findUserId(authorization);
    if (request.userId) return true;
    const isDeleted = await isDeletedSession(this.database.orm, authorization);
    throw isDeleted ? accountDeleted() : notSignedIn();
  }
}
