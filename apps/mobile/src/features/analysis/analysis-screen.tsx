import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, NotLoaded, Screen } from '@/components/ui';
import { useAnalysis } from '@/data/analyses/use-analysis';
import { failureOf, isAwaitingResult, type LoggedLift } from '@/data/log/logged-lift';

import { AnalysisFailure } from './analysis-failure';
import { AnalysisReport } from './analysis-report';

export function AnalysisScreen({ lift }: { lift: LoggedLift }): ReactNode {
  const { data: analysis, error, refetch } = useAnalysis(lift);
  const failure = failureOf(lift);

  if (analysis) return <AnalysisReport lift={lift} analysis={analysis} />;
  if (failure) return <AnalysisFailure lift={lift} reason={failure} />;
  if (lift.status === 'logged') return <NoVideo liftId={lift.id} />;
  if (isAwaitingResult(lift)) return <Redirect href={`/lifts/${lift.id}/upload`} />;
  return <NotLoaded what="the analysis" error={error} retry={refetch} />;
}

function NoVideo({ liftId }: { liftId: string }): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="videocam-outline"
        title="This set has no video"
        detail="Add one to get a form score and rep-by-rep coaching."
      >
        <Button label="Open the set" onPress={() => router.dismissTo(`/lifts/${liftId}`)} />
      </EmptyState>
    </Screen>
  );
}
