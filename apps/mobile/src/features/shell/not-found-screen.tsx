import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useSignInState } from '@/data/sign-in/sign-in-state';

export function NotFoundScreen(): ReactNode {
  const { account } = useSignInState();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        tone="neutral"
        title="Nothing here"
        detail="That link does not lead anywhere in Chalkline."
      >
        <Button
          label="Open Chalkline"
          onPress={() => router.dismissTo(account ? '/' : '/sign-in')}
        />
      </EmptyState>
    </Screen>
  );
}
