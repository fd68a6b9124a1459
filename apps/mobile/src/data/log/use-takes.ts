import { useSyncExternalStore } from 'react';

import { useLogbook } from './logbook-provider';
import type { Take } from './stored-queue';

export function useTakes(liftId: string): Take[] {
  const logbook = useLogbook();
  const takes = useSyncExternalStore(logbook.watchQueue, () => logbook.takes);
  return takes.filter((take) => take.liftId === liftId);
}
