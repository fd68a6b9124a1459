import type { ReactNode } from 'react';

import { LiftDetailScreen } from '@/features/lift-detail/lift-detail-screen';
import { LiftRoute } from '@/features/lifts/lift-route';

export default function LiftDetailRoute(): ReactNode {
  return <LiftRoute>{(lift) => <LiftDetailScreen lift={lift} />}</LiftRoute>;
}
