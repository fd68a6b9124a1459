import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { AppleApi } from './apple-api';
import { AppleGrants } from './apple-grants';
import { AppleTokens } from './apple-tokens';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { AuthService } from './auth.service';
import { Sessions } from './sessions';

@Module({
  controllers: [AuthController],
  providers: [
    AppleApi,
    AppleGrants,
    AppleTokens,
    Sessions,
    AuthService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [AppleGrants],
})
export class AuthModule {}
