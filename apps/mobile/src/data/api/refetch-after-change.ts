import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidating alone keeps a first fetch that is under way, though it began before the change. */
export async function refetchAfterChange(queries: QueryClient, queryKey: QueryKey): Promise<void> {
  await queries.cancelQueries({ queryKey });
  await queries.invalidateQueries({ queryKey });
}
