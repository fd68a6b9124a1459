import type { ReactNode } from 'react';

import { LiftRoute } from '@/features/lifts/lift-route';
import { StudyScreen } from '@/features/study/study-screen';

export default function StudyRoute(): ReactNode {
  return <LiftRoute>{(lift) => <StudyScreen lift={lift} />}</LiftRoute>;
}
