import type { ReactNode } from 'react';

import { EditSetScreen } from '@/features/lifts/form/edit-set-screen';
import { LiftRoute } from '@/features/lifts/lift-route';

export default function EditSetRoute(): ReactNode {
  return <LiftRoute>{(lift) => <EditSetScreen lift={lift} />}</LiftRoute>;
}
