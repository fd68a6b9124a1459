import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState, TabScreen } from '@/components/ui';
import { useLog } from '@/data/log/use-log';
import { LogNotLoaded } from '@/features/lifts/log-not-loaded';
import { useHeldWhileHidden } from '@/hooks/use-held-while-hidden';
import { trainingHistory } from '@/lib/progress';

import { ProgressCharts } from './progress-charts';

export function ProgressScreen(): ReactNode {
  return (
    <TabScreen title="Progress">
      <ProgressOfLog />
    </TabScreen>
  );
}

function ProgressOfLog(): ReactNode {
  const log = useLog();
  const lifts = useHeldWhileHidden(log.lifts);
  const history = useMemo(() => trainingHistory(lifts), [lifts]);

  if (!log.isComplete) return <LogNotLoaded />;
  if (history) return <ProgressCharts history={history} />;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="stats-chart"
        title="Log a lift to see progress"
        detail="Your strength, form and volume are charted here from the first set."
      >
        <Button label="Log a lift" icon="add" onPress={() => router.navigate('/new-set')} />
      </EmptyState>
    </ScrollView>
  );
}
