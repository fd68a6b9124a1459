import { useSyncExternalStore } from 'react';

import { useLogbook } from './logbook-provider';
import type { Take } from './stored-queue';

export function useTake(): Take | undefined {
  const logbook = useLogbook();
  return useSyncExternalStore(logbook.watchQueue, () => logbook.take);
}
