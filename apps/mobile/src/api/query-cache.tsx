import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { useDevice } from '@/device/device';

/** Spread into a query whose last answer must be there when the app opens offline. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity } as const;

/** One account's server data. Each account has its own, in memory and on disk. */
export function QueryCacheProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>): ReactNode {
  const { cache } = useDevice();
  const [client] = useState(createQueryClient);
  const [persister] = useState(() =>
    createAsyncStoragePersister({ storage: cache, key: `queries:${userId}` }),
  );

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery: isKept },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once and its screen says so, where a paused one would only spin.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** A failed refresh leaves the last answer in place, and that is still worth keeping. */
function isKept(query: Query): boolean {
  return query.meta?.keptOffline === true && query.state.data !== undefined;
}
