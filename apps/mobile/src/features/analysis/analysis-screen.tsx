import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { NotLoaded } from '@/api/not-loaded';
import { Button, EmptyState, Screen } from '@/components/ui';
import { failureOf, isAwaitingResult, type LoggedLift } from '@/features/queue/logged-lift';

import { AnalysisFailure } from './analysis-failure';
import { AnalysisReport } from './analysis-report';
import { useAnalysis } from './use-analysis';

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
