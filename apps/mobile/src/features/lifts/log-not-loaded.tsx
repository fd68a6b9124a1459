import type { ReactNode } from 'react';

import { NotLoaded } from '@/components/ui';
import { useLog } from '@/data/log/use-log';

/** Stands in for a screen until this phone has fetched the log once. */
export function LogNotLoaded(): ReactNode {
  const { error, refresh } = useLog();
  return <NotLoaded what="your log" error={error} retry={refresh} />;
}
