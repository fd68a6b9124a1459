import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';
import type { LoggedLift } from '@/data/log/logged-lift';
import { useLift, useLog } from '@/data/log/use-log';

import { LogNotLoaded } from './log-not-loaded';

interface LiftRouteProps {
  /** The part of the route that holds the lift's id. */
  param?: 'id' | 'otherId';
  children: (lift: LoggedLift) => ReactNode;
}

/** Finds the lift that a route under /lifts/[id] names, and says so where there is none. */
export function LiftRoute({ param = 'id', children }: LiftRouteProps): ReactNode {
  const params = useLocalSearchParams<{ id: string; otherId: string }>();
  const lift = useLift(params[param]);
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
