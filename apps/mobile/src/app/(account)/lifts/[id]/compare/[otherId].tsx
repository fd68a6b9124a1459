import type { ReactNode } from 'react';

import { CompareScreen } from '@/features/compare/compare-screen';
import { LiftRoute } from '@/features/lifts/lift-route';

export default function CompareRoute(): ReactNode {
  return (
    <LiftRoute>
      {(lift) => (
        <LiftRoute param="otherId">
          {(other) => <CompareScreen lift={lift} other={other} />}
        </LiftRoute>
      )}
    </LiftRoute>
  );
}
