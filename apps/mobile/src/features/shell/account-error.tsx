import type { ReactNode } from 'react';

import { Button, ErrorState, Screen } from '@/components/ui';
import { useSignOut } from '@/data/account/use-sign-out';
import { explainError } from '@/lib/api-errors';

/** For a lifter whose profile is neither on this phone nor to be had from the server. */
export function AccountError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const signOut = useSignOut();
  return (
    <Screen>
      <ErrorState
        title="Your account did not load"
        detail={explainError(error)}
        onRetry={onRetry}
      />
      <Button kind="quiet" label="Sign out" onPress={() => void signOut()} />
    </Screen>
  );
}
