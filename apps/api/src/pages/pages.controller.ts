import { PAGE_PATHS } from '@chalkline/shared';
import { Controller, Get, HttpStatus, Inject } from '@nestjs/common';
import addressparser from 'nodemailer/lib/addressparser';

import { SETTINGS } from '../infrastructure/dependencies';
import { Answers } from '../infrastructure/http/open-api';
import { Public } from '../infrastructure/http/public';
import type { Settings } from '../infrastructure/settings';
import { deleteAccountPage } from './delete-account-page';
import type { Operator } from './layout';
import { privacyPage } from './privacy-page';

/** The two web pages that the app stores ask for. */
@Controller()
export class PagesController {
  private readonly operator: Operator;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.operator = operatorOf(settings);
  }

  @Get(PAGE_PATHS.privacy)
  @Public()
  @Answers(HttpStatus.OK, 'What is kept and who sees it, as HTML.')
  privacy(): string {
    return privacyPage(this.operator);
  }

  @Get(PAGE_PATHS.deleteAccount)
  @Public()
  @Answers(HttpStatus.OK, 'How to delete an account, as HTML.')
  deleteAccount(): string {
    return deleteAccountPage(this.operator);
  }
}

/** Without a contact of its own, a server names the sender of its sign-in codes. */
function operatorOf({ OPERATOR_CONTACT, MAIL_FROM, PUBLIC_URL }: Settings): Operator {
  const [contact] = addressparser(OPERATOR_CONTACT ?? MAIL_FROM, { flatten: true });
  return { name: contact?.name || new URL(PUBLIC_URL).hostname, email: contact?.address ?? '' };
}
