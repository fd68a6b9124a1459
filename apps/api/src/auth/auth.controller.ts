import {
  appleSignInSchema,
  emailStartSchema,
  emailVerifySchema,
  signedInSchema,
  type AppleSignIn,
  type EmailStart,
  type EmailVerify,
  type SignedIn,
} from '@chalkline/shared';
import { Body, Controller, Headers, HttpStatus, Post } from '@nestjs/common';

import { Answers } from '../infrastructure/http/open-api';
import { Public } from '../infrastructure/http/public';
import { CallerNetwork } from '../infrastructure/rate-limits/network';
import { AuthService } from './auth.service';
import { Sessions } from './sessions';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: Sessions,
  ) {}

  @Post('email/start')
  @Public()
  @Answers(HttpStatus.NO_CONTENT, 'A code was sent, whether or not the account exists.')
  sendCode(
    @Body({ schema: emailStartSchema }) body: EmailStart,
    @CallerNetwork() network: string,
  ): Promise<void> {
    return this.auth.sendCode(body.email, network);
  }

  @Post('email/verify')
  @Public()
  @Answers(HttpStatus.OK, 'A new session.', signedInSchema)
  signInWithCode(
    @Body({ schema: emailVerifySchema }) body: EmailVerify,
    @CallerNetwork() network: string,
  ): Promise<SignedIn> {
    return this.auth.signInWithCode(body, network);
  }

  @Post('apple')
  @Public()
  @Answers(HttpStatus.OK, 'A new session.', signedInSchema)
  signInWithApple(@Body({ schema: appleSignInSchema }) body: AppleSignIn): Promise<SignedIn> {
    return this.auth.signInWithApple(body);
  }

  @Post('sign-out')
  @Answers(HttpStatus.NO_CONTENT, 'The token has stopped working.')
  signOut(@Headers('authorization') authorization: string): Promise<void> {
    return this.sessions.end(authorization);
  }
}
