import type { SignedIn } from '@chalkline/shared';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { ApiContext, createApi } from '@/data/api/client';
import { QueryCacheProvider } from '@/data/cache/query-cache';
import { LogbookProvider } from '@/data/log/logbook-provider';
import { useSignInState } from '@/data/sign-in/sign-in-state';
import { useDevice } from '@/device/device';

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
