import { useEraseQueryCache } from '@/api/query-cache';

import { useLogbook } from './logbook-provider';

/** Stops the queue, and removes the account's sets, videos and cached data from this phone. */
export function useWipe(): () => Promise<void> {
  const logbook = useLogbook();
  const eraseQueryCache = useEraseQueryCache();
  return async () => {
    await Promise.all([logbook.erase(), eraseQueryCache()]);
  };
}
