import { signedInSchema, type SignedIn } from '@chalkline/shared';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useDevice } from '@/device/device';
import { useProvided } from '@/use-provided';

export const KEYCHAIN_KEY = 'sign-in';

interface SignInState {
  account: SignedIn | null;
  remember: (account: SignedIn) => Promise<void>;
  forget: () => Promise<void>;
}

const SignInContext = createContext<SignInState | null>(null);

export function useSignInState(): SignInState {
  return useProvided(SignInContext, 'sign-in state');
}

/** Who is signed in on this phone. Shows nothing until the keychain has been read. */
export function SignInProvider({ children }: PropsWithChildren): ReactNode {
  const { keychain } = useDevice();
  const [account, setAccount] = useState<SignedIn | null>();

  useEffect(() => {
    keychain
      .getItem(KEYCHAIN_KEY)
      .then((saved) => setAccount(saved === null ? null : signedInSchema.parse(JSON.parse(saved))))
      .catch(() => setAccount(null));
  }, [keychain]);

  const actions = useMemo(
    () => ({
      remember: async (signedIn: SignedIn) => {
        await keychain.setItem(KEYCHAIN_KEY, JSON.stringify(signedIn));
        setAccount(signedIn);
      },
      forget: async () => {
        setAccount(null);
        await keychain.removeItem(KEYCHAIN_KEY);
      },
    }),
    [keychain],
  );

  if (account === undefined) return null;
  return <SignInContext value={{ account, ...actions }}>{children}</SignInContext>;
}
