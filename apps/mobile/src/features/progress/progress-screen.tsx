import { trainingHistory } from '@chalkline/shared';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { explainError } from '@/api/errors';
import { Button, EmptyState, ErrorState, LoadingState, TabScreen } from '@/components/ui';
import { useLog } from '@/features/queue/use-log';

import { ProgressCharts } from './progress-charts';

export function ProgressScreen(): ReactNode {
  return (
    <TabScreen title="Progress">
      <ProgressOfLog />
    </TabScreen>
  );
}

function ProgressOfLog(): ReactNode {
  const { lifts, status, error, refresh } = useLog();
  const history = useMemo(() => trainingHistory(lifts), [lifts]);

  if (status === 'loading') return <LoadingState label="Loading your progress" />;
  if (status === 'error') {
    // A second failure comes back as `error`.
    const retry = (): void => void refresh().catch(() => undefined);
    return (
      <ErrorState title="Your progress did not load" detail={explainError(error)} onRetry={retry} />
    );
  }
  if (history) return <ProgressCharts history={history} />;
  return (
    <EmptyState
      icon="stats-chart"
      title="Log a lift to see progress"
      detail="Your strength, form and volume are charted here from the first set."
    >
      <Button label="Log a lift" icon="add" onPress={() => router.navigate('/new-set')} />
    </EmptyState>
  );
}
