import { trainingHistory } from '@chalkline/shared';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Button, EmptyState, TabScreen } from '@/components/ui';
import { LogNotLoaded } from '@/features/lifts/log-not-loaded';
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
  const { lifts, status } = useLog();
  const history = useMemo(() => trainingHistory(lifts), [lifts]);

  if (status !== 'ready') return <LogNotLoaded />;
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
