import { signedInSchema, type EmailVerify } from '@chalkline/shared';

import { createApi } from '@/data/api/client';
import type { AppleCredential } from '@/device/apple-sign-in';
import { useDevice } from '@/device/device';

import { forgetPendingCode, rememberPendingCode } from './pending-code';
import { useSignInState } from './sign-in-state';

interface SignIn {
  sendCode: (email: string) => Promise<void>;
  withCode: (attempt: EmailVerify) => Promise<void>;
  withApple: (credential: AppleCredential) => Promise<void>;
}

/** The calls that need no token. One that earns a token opens the account. */
export function useSignIn(): SignIn {
  const { apiUrl, reportError, storage } = useDevice();
  const { remember } = useSignInState();

  async function post(path: string, body: object): Promise<unknown> {
    const api = createApi({ baseUrl: apiUrl, onFault: reportError });
    return (await api.post(path, body)).data;
  }

  async function signIn(path: string, attempt: object, suggestedName?: string): Promise<void> {
    const account = signedInSchema.parse(await post(path, attempt));
    await forgetPendingCode(storage).catch(reportError);
    await remember({ ...account, suggestedName });
  }

  return {
    sendCode: async (email) => {
      await post('/auth/email/start', { email });
      await rememberPendingCode(storage, email).catch(reportError);
    },
    withCode: (attempt) => signIn('/auth/email/verify', attempt),
    withApple: ({ name, ...attempt }) => signIn('/auth/apple', attempt, name),
  };
}
