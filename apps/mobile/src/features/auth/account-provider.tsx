import type { SignedIn } from '@chalkline/shared';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { ApiContext, createApi } from '@/api/client';
import { QueryCacheProvider } from '@/api/query-cache';
import { useDevice } from '@/device/device';
import { LogbookProvider } from '@/features/queue/logbook-provider';

import { useSignInState } from './sign-in-state';

/** The client and the cached data of one account. */
export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: SignedIn }>): ReactNode {
  const { apiUrl, reportError } = useDevice();
  const { accept, expire } = useSignInState();
  const { token } = account;
  const api = useMemo(
    () =>
      createApi({
        baseUrl: apiUrl,
        token,
        onAuthorised: () => void accept(token),
        onUnauthorised: () => void expire(token),
        onFault: reportError,
      }),
    [apiUrl, token, accept, expire, reportError],
  );

  return (
    <ApiContext value={api}>
      <QueryCacheProvider userId={account.userId}>
        <LogbookProvider userId={account.userId}>{children}</LogbookProvider>
      </QueryCacheProvider>
    </ApiContext>
  );
}
