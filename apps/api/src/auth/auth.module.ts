import { Module } from '@nestjs/common';
import { APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';

import { AppleApi } from './apple-api';
import { AppleGrants } from './apple-grants';
import { AppleTokens } from './apple-tokens';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { AuthService } from './auth.service';
import { LifterConcurrency } from './lifter-concurrency';
import { Sessions } from './sessions';
import { SignInCodes } from './sign-in-codes';

@Module({
  controllers: [AuthController],
  providers: [
    AppleApi,
    AppleGrants,
    AppleTokens,
    Sessions,
    SignInCodes,
    AuthService,
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_INTERCEPTOR, useClass: LifterConcurrency },
  ],
  exports: [AppleGrants],
})
export class AuthModule {}
