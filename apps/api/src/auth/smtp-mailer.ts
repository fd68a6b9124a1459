import { CODE_MINUTES } from '@chalkline/shared';
import { createTransport } from 'nodemailer';

import type { Mailer } from '../infrastructure/dependencies';
import type { Settings } from '../infrastructure/settings';

/** A lifter is watching a spinner. Nodemailer would wait for minutes. */
const TIMEOUT_MS = 8000;

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: email,
        subject: `${code} is your Chalkline code`,
        text: [
          `Your Chalkline sign-in code is ${code}.`,
          `It works once, within ${CODE_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this e-mail.',
        ].join('\n\n'),
      });
    },
  };
}
