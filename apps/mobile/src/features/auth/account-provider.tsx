import type { SignedIn } from '@chalkline/shared';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { ApiContext, createApi } from '@/api/client';
import { QueryCacheProvider } from '@/api/query-cache';
import { useDevice } from '@/device/device';

import { useSignInState } from './sign-in-state';

/** The client and the cached data of one account. */
export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: SignedIn }>): ReactNode {
  const { apiUrl } = useDevice();
  const { forget } = useSignInState();
  const api = useMemo(
    () => createApi({ baseUrl: apiUrl, token: account.token, onUnauthorised: () => void forget() }),
    [apiUrl, account.token, forget],
  );

  return (
    <ApiContext value={api}>
      <QueryCacheProvider userId={account.userId}>{children}</QueryCacheProvider>
    </ApiContext>
  );
}
