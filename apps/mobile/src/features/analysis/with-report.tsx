import type { Lift, ScoredReport } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, NotLoaded } from '@/components/ui';
import { useAnalysis } from '@/data/analyses/use-analysis';

interface WithReportProps {
  lift: Lift;
  children: (report: ScoredReport) => ReactNode;
}

/** Loads a lift's report, and says so where there is none. */
export function WithReport({ lift, children }: WithReportProps): ReactNode {
  const { data: report, error, refetch } = useAnalysis(lift);
  if (report) return children(report);
  if (lift.status === 'analysed')
    return <NotLoaded what="the analysis" error={error} retry={refetch} />;
  return (
    <EmptyState
      icon="videocam-outline"
      title={lift.status === 'logged' ? 'This set has no video' : 'This set has no analysis'}
      detail="A filmed set gets a form score and rep-by-rep coaching."
    >
      <Button label="Open the set" onPress={() => router.dismissTo(`/lifts/${lift.id}`)} />
    </EmptyState>
  );
}
