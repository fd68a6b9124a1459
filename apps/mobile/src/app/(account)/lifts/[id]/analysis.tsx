import type { ReactNode } from 'react';

import { AnalysisScreen } from '@/features/analysis/analysis-screen';
import { LiftRoute } from '@/features/lifts/lift-route';

export default function AnalysisRoute(): ReactNode {
  return <LiftRoute>{(lift) => <AnalysisScreen lift={lift} />}</LiftRoute>;
}
