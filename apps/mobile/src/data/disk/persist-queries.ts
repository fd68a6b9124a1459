import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { Query, QueryClient } from '@tanstack/react-query';

import type { AccountStore } from './account-store';

/**
 * Restores the queries whose key starts with one of `names`, and writes each of them whenever its
 * data changes. The persister is not handed to the queries themselves, since it would then miss
 * `setQueryData`, and nothing could wait for its writes.
 */
export async function persistQueries(
  queries: QueryClient,
  store: AccountStore,
  names: string[],
): Promise<void> {
  const { items, userId } = store;
  const prefix = `query:${userId}`;
  const persister = experimental_createQueryPersister({
    prefix,
    maxAge: Infinity,
    storage: {
      getItem: (key) => items.getItem(key),
      setItem: (key, value) => items.setItem(key, value),
      removeItem: (key) => items.removeItem(key),
      entries: () => store.entries(prefix),
    },
    // The rest of the state can hold a failed request, and so the token.
    serialize: ({ state: { data, dataUpdatedAt }, ...query }) =>
      JSON.stringify({ ...query, state: { data, dataUpdatedAt } }),
  });

  for (const name of names) queries.setQueryDefaults([name], { gcTime: Infinity });
  // The server has all of this, so a failed read or write costs only a fetch.
  await Promise.allSettled([persister.restoreQueries(queries)]);

  const cache = queries.getQueryCache();
  const written = new WeakMap(cache.getAll().map((query) => [query, query.state.data]));
  cache.subscribe(({ type, query }: { type: string; query: Query }) => {
    const { queryKey, state } = query;
    if (!names.some((name) => name === queryKey[0])) return;
    if (type === 'removed') {
      void Promise.allSettled([store.inTurn(() => persister.removeQueries({ queryKey }))]);
    } else if (state.data !== written.get(query)) {
      written.set(query, state.data);
      void Promise.allSettled([store.inTurn(() => persister.persistQuery(query))]);
    }
  });
}
