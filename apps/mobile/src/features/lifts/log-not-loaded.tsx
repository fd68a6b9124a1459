import type { ReactNode } from 'react';

import { NotLoaded } from '@/api/not-loaded';
import { useLog } from '@/features/queue/use-log';

/** Stands in for a screen until this phone has fetched the log once. */
export function LogNotLoaded(): ReactNode {
  const { error, refresh } = useLog();
  return <NotLoaded what="your log" error={error} retry={refresh} />;
}
