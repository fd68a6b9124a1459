import { signedInSchema, type AppleSignIn, type EmailVerify } from '@chalkline/shared';

import { createApi } from '@/data/api/client';
import { useDevice } from '@/device/device';

import { useSignInState } from './sign-in-state';

interface SignIn {
  sendCode: (email: string) => Promise<void>;
  withCode: (attempt: EmailVerify) => Promise<void>;
  withApple: (attempt: AppleSignIn) => Promise<void>;
}

/** The calls that need no token. One that earns a token opens the account. */
export function useSignIn(): SignIn {
  const { apiUrl, reportError } = useDevice();
  const { remember } = useSignInState();

  async function post(path: string, body: object): Promise<unknown> {
    const api = createApi({ baseUrl: apiUrl, onFault: reportError });
    return (await api.post(path, body)).data;
  }

  async function signIn(path: string, attempt: object): Promise<void> {
    await remember(signedInSchema.parse(await post(path, attempt)));
  }

  return {
    sendCode: async (email) => {
      await post('/auth/email/start', { email });
    },
    withCode: (attempt) => signIn('/auth/email/verify', attempt),
    withApple: (attempt) => signIn('/auth/apple', attempt),
  };
}
