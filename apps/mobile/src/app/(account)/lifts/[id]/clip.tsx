import type { ReactNode } from 'react';

import { LiftRoute } from '@/features/lifts/lift-route';
import { ClipScreen } from '@/features/share/clip-screen';

export default function ClipRoute(): ReactNode {
  return <LiftRoute>{(lift) => <ClipScreen lift={lift} />}</LiftRoute>;
}
