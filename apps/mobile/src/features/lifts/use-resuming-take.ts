import { router } from 'expo-router';
import { useEffect } from 'react';

import { useLogbook } from '@/data/log/logbook-provider';

/** Opens the set whose recording was still in Preview when the app was closed. */
export function useResumingTake(): void {
  const logbook = useLogbook();
  useEffect(() => {
    if (logbook.take) router.navigate(`/lifts/${logbook.take.liftId}`);
  }, [logbook]);
}
