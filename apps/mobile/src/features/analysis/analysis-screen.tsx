import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { failureOf, isAwaitingResult, type LoggedLift } from '@/data/log/logged-lift';

import { AnalysisFailure } from './analysis-failure';
import { AnalysisReport } from './analysis-report';
import { WithReport } from './with-report';

export function AnalysisScreen({ lift }: { lift: LoggedLift }): ReactNode {
  const failure = failureOf(lift);
  if (failure) return <AnalysisFailure lift={lift} reason={failure} />;
  if (isAwaitingResult(lift)) return <Redirect href={`/lifts/${lift.id}/upload`} />;
  return (
    <WithReport lift={lift}>
      {(report) => <AnalysisReport lift={lift} report={report} />}
    </WithReport>
  );
}
