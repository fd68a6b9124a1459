import type { Lift } from '@chalkline/shared';

import type { HeldRecords } from '@/features/lifts/use-held-records';

import type { CardPillProps } from './card-pill';

/** What a card says that its set was: a record that stands, one since beaten, or neither. */
export function claimOf(
  lift: Lift,
  { holdsWeight, holdsEstimate }: HeldRecords,
): CardPillProps | null {
  if (lift.missed) return { label: 'Missed attempt', icon: 'close-circle', tone: 'neutral' };
  if (lift.warmUp) return { label: 'Warm-up', icon: 'flame', tone: 'neutral' };
  if (holdsWeight || holdsEstimate) {
    return { label: `PR · ${recordName(holdsWeight)}`, icon: 'trophy', tone: 'record' };
  }
  if (lift.isPrWeight || lift.isPrE1rm) {
    return {
      label: `Past PR · ${recordName(lift.isPrWeight)}`,
      icon: 'trophy-outline',
      tone: 'neutral',
    };
  }
  return null;
}

function recordName(isForWeight: boolean): string {
  return isForWeight ? 'Heaviest lift' : 'Estimated 1RM';
}
