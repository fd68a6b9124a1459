import type { ReactNode } from 'react';

import { explainError } from '@/api/errors';
import { ErrorState, LoadingState } from '@/components/ui';
import { useLog } from '@/features/queue/use-log';

/** Stands in for a screen until this phone has fetched the log once. */
export function LogNotLoaded(): ReactNode {
  const { error, refresh } = useLog();
  if (!error) return <LoadingState label="Loading your log" />;
  return (
    <ErrorState
      title="Your log did not load"
      detail={explainError(error)}
      onRetry={() => void Promise.allSettled([refresh()])}
    />
  );
}
