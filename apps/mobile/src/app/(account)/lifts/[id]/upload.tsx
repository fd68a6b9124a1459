import type { ReactNode } from 'react';

import { LiftRoute } from '@/features/lifts/lift-route';
import { UploadScreen } from '@/features/lifts/upload/upload-screen';

export default function UploadRoute(): ReactNode {
  return <LiftRoute>{(lift) => <UploadScreen lift={lift} />}</LiftRoute>;
}
