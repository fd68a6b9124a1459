import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useDevice } from '@/device/device';
import { useProvided } from '@/lib/use-provided';

import { createSignInStore, type SignInState } from './sign-in-store';

const SignInContext = createContext<StoreApi<SignInState> | null>(null);

export function useSignInState(): SignInState {
  return useStore(useProvided(SignInContext, 'sign-in state'));
}

/** Who is signed in on this phone. Shows nothing until the keychain has been read. */
export function SignInProvider({ children }: PropsWithChildren): ReactNode {
  const { keychain } = useDevice();
  const [store] = useState(() => createSignInStore(keychain));
  const { restored, restore } = useStore(store);

  useEffect(() => void restore(), [restore]);

  return restored && <SignInContext value={store}>{children}</SignInContext>;
}
