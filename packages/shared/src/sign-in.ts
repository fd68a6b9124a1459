import { z } from 'zod';

import { toAsciiDigits } from './text';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter an e-mail address, such as sam@example.com.';

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const emailStartSchema = z.object({ email: emailSchema });
export type EmailStart = z.infer<typeof emailStartSchema>;

export const emailVerifySchema = emailStartSchema.extend({
  code: z
    .string('Enter the code.')
    .trim()
    .overwrite(toAsciiDigits)
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `The code has ${CODE_DIGITS} digits.`),
});
export type EmailVerify = z.infer<typeof emailVerifySchema>;

/** Apple is given the SHA-256 of `nonce` in hex, and puts that in the token. */
export const appleSignInSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  nonce: z.string().min(1).max(256),
  authorizationCode: z
    .string()
    .min(1)
    .max(1024)
    .optional()
    .describe('Lets the server revoke the sign-in when the account is deleted.'),
});
export type AppleSignIn = z.infer<typeof appleSignInSchema>;

/** The phone files its queue and cache under `userId`, which it needs before Setup. */
export const signedInSchema = z.object({ token: z.string(), userId: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;
