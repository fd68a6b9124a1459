import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useDevice } from '@/device/device';

/** Takes the place of the whole app when a screen throws. Retrying starts it afresh. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useDevice();
  useEffect(() => reportError(error), [reportError, error]);

  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        tone="danger"
        title="Something went wrong"
        detail="The fault is ours. Every set you have saved is safe."
      >
        <Button label="Reopen Chalkline" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
