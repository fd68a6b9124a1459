import type { ReactNode } from 'react';

import { explainError } from '@/lib/api-errors';

import { ErrorState, LoadingState } from './states';

interface NotLoadedProps {
  /** As it stands inside a sentence, such as "your log". */
  what: string;
  error: Error | null;
  retry: () => Promise<unknown>;
}

/** Stands in for data that is on its way, or says why it did not come. */
export function NotLoaded({ what, error, retry }: NotLoadedProps): ReactNode {
  if (!error) return <LoadingState label={`Loading ${what}`} />;
  return (
    <ErrorState
      title={`${what.charAt(0).toUpperCase()}${what.slice(1)} did not load`}
      detail={explainError(error)}
      // A retry that fails comes back as `error`.
      onRetry={() => void Promise.allSettled([retry()])}
    />
  );
}
