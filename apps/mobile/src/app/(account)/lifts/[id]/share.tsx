import type { ReactNode } from 'react';

import { LiftRoute } from '@/features/lifts/lift-route';
import { ShareScreen } from '@/features/share/share-screen';

export default function ShareRoute(): ReactNode {
  return <LiftRoute>{(lift) => <ShareScreen lift={lift} />}</LiftRoute>;
}
