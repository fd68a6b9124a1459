import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useDevice } from '@/device/device';
import { useProvided } from '@/lib/use-provided';

import { KeptQueries } from './kept-queries';

/** Spread into a query whose last answer must be there when the app opens offline. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity } as const;

const KeptQueriesContext = createContext<KeptQueries | null>(null);

/** One account's server data. Each account has its own, in memory and on disk. */
export function QueryCacheProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>): ReactNode {
  const { cache } = useDevice();
  const [client] = useState(createQueryClient);
  const [kept] = useState(() => new KeptQueries(client, cache, `queries:${userId}`));
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    void kept.restore().then(() => setRestored(true));
    return kept.watch();
  }, [kept]);

  return (
    <QueryClientProvider client={client}>
      <KeptQueriesContext value={kept}>{isRestored && children}</KeptQueriesContext>
    </QueryClientProvider>
  );
}

/** Removes the account's kept answers from the disk, and keeps no more. */
export function useEraseQueryCache(): () => Promise<void> {
  const kept = useProvided(KeptQueriesContext, 'query cache');
  return () => kept.erase();
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once and its screen says so, where a paused one would only spin.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always' },
      // A restored analysis that is not opened again must still be there at the next launch.
      hydrate: { queries: KEPT_OFFLINE },
    },
  });
}
