import { recordGroupOf, type Lift } from '@chalkline/shared';

import { useLog } from '@/data/log/use-log';
import { standingRecords } from '@/lib/records';

export interface HeldRecords {
  holdsWeight: boolean;
  holdsEstimate: boolean;
}

/** Which records a lift still holds today. */
export function useHeldRecords(lift: Lift): HeldRecords {
  const { weight, estimate } = standingRecords(useLog().lifts, recordGroupOf(lift.variant));
  return { holdsWeight: weight?.id === lift.id, holdsEstimate: estimate?.id === lift.id };
}
