import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';
import type { LoggedLift } from '@/data/log/logged-lift';
import { useLift, useLog } from '@/data/log/use-log';

import { LogNotLoaded } from './log-not-loaded';

/** Finds the lift that a route under /lifts/[id] names, and says so where there is none. */
export function LiftRoute({ children }: { children: (lift: LoggedLift) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lift = useLift(id);
  const { isComplete } = useLog();

  if (lift) return children(lift);
  if (!isComplete) return <LogNotLoaded />;
  return (
    <EmptyState
      icon="barbell-outline"
      tone="neutral"
      title="This set is not in your log"
      detail="It may have been deleted, here or on another phone."
    >
      <Button label="Go to Log" kind="secondary" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
