import {
  applyDecorators,
  createParamDecorator,
  Injectable,
  SetMetadata,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

import { notSignedIn } from '../http/refusals';
import { Sessions } from './sessions';

const IS_PUBLIC = Symbol('public');

interface LifterRequest extends Request {
  userId?: string;
}

/** Opens a route to callers with no token. Every other route needs one. */
export function Public(): MethodDecorator {
  return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));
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
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<true | undefined>(IS_PUBLIC, context.getHandler())) return true;
    const request = context.switchToHttp().getRequest<LifterRequest>();
    request.userId = await this.sessions.findUserId(request.headers.authorization ?? '');
    if (!request.userId) throw notSignedIn();
    return true;
  }
}
