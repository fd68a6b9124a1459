import type { ReactNode } from 'react';

import { WithReport } from '@/features/analysis/with-report';
import { ChooseSetScreen } from '@/features/compare/choose-set-screen';
import { LiftRoute } from '@/features/lifts/lift-route';

export default function ChooseSetRoute(): ReactNode {
  return (
    <LiftRoute>
      {(lift) => (
        <WithReport lift={lift}>
          {(report) => <ChooseSetScreen lift={lift} report={report} />}
        </WithReport>
      )}
    </LiftRoute>
  );
}
