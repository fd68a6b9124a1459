import { useMemo, type ReactNode } from 'react';

import { TabScreen } from '@/components/ui';
import { withoutRefused } from '@/data/log/logged-lift';
import { useLog } from '@/data/log/use-log';
import { LogNotLoaded } from '@/features/lifts/log-not-loaded';
import { useHeldWhileHidden } from '@/hooks/use-held-while-hidden';

import { ProgressCharts } from './progress-charts';

export function ProgressScreen(): ReactNode {
  const log = useLog();
  const logged = useHeldWhileHidden(log.lifts);
  const lifts = useMemo(() => withoutRefused(logged), [logged]);

  if (log.isComplete) return <ProgressCharts lifts={lifts} />;
  return (
    <TabScreen title="Progress">
      <LogNotLoaded />
    </TabScreen>
  );
}
