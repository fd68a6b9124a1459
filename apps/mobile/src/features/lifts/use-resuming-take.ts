import { router } from 'expo-router';
import { useEffect } from 'react';

import { useLogbook } from '@/data/log/logbook-provider';

/** Opens the set whose recording was still in Preview when the app was closed. */
export function useResumingTake(): void {
  const logbook = useLogbook();
  useEffect(() => {
    const latest = logbook.takes.at(-1);
    if (latest) router.navigate(`/lifts/${latest.liftId}`);
  }, [logbook]);
}
