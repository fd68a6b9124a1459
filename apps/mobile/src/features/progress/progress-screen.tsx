import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui';
import { useLog } from '@/data/log/use-log';
import { LogNotLoaded } from '@/features/lifts/log-not-loaded';
import { useHeldWhileHidden } from '@/hooks/use-held-while-hidden';

import { ProgressCharts } from './progress-charts';

export function ProgressScreen(): ReactNode {
  const log = useLog();
  const lifts = useHeldWhileHidden(log.lifts);
  return (
    <TabScreen title="Progress">
      {log.isComplete ? <ProgressCharts lifts={lifts} /> : <LogNotLoaded />}
    </TabScreen>
  );
}
