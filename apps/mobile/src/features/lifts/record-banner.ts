import { formatEstimate, formatSet, type Unit } from '@chalkline/shared';
import { router } from 'expo-router';

import { showToast } from '@/components/ui';
import type { Log } from '@/data/log/logbook';

/**
 * Shows the banner where a set just saved is an all-time best, and says whether it did. A
 * back-dated set that has since been beaten keeps its flag but gets no banner.
 */
export function showRecordBanner({ records }: Log, liftId: string, unit: Unit): boolean {
  const isHeaviest = records.weight?.id === liftId;
  const lift = isHeaviest ? records.weight : records.estimate;
  if (lift?.id !== liftId) return false;

  showToast({
    icon: 'trophy',
    tone: 'record',
    title: 'New personal record',
    detail: isHeaviest
      ? `${formatSet(lift, unit)} is your heaviest lift yet.`
      : `${formatSet(lift, unit)} takes your estimated 1RM to ${formatEstimate(lift, unit)}.`,
    action: { label: 'Share', onPress: () => router.push(`/lifts/${liftId}/share`) },
  });
  return true;
}
