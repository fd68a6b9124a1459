import {
  formatSet,
  isDeadlift,
  VARIANT_NAMES,
  type Day,
  type Lift,
  type Unit,
} from '@chalkline/shared';
import { router } from 'expo-router';

import { showToast } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import { useProfile } from '@/data/profile/use-profile';
import { useDevice } from '@/device/device';
import { useToday } from '@/hooks/use-today';
import { recordHolderIds, recordToCelebrate } from '@/lib/records';
import { formatEstimate } from '@/lib/shown-totals';
import { formatWeekday } from '@/lib/wording';

/** Confirms a save, since its row may be out of sight: with the record banner, if it earned one. */
export function useAnnounceSavedSet(): (liftId: string) => void {
  const { log } = useLogbook();
  const { celebrate } = useDevice();
  const { unit } = useProfile();
  const today = useToday();

  return (liftId) => {
    const { lifts } = log.getState();
    const lift = lifts.find(({ id }) => id === liftId);
    if (!lift) return;

    const record = recordToCelebrate(lifts, lift);
    if (record) {
      celebrate();
      showToast({
        icon: 'trophy',
        tone: 'record',
        title: isDeadlift(lift.variant)
          ? 'New personal record'
          : `${VARIANT_NAMES[lift.variant]} record`,
        detail: describeRecords(lift, unit)[record],
        action: { label: 'Share', onPress: () => router.push(`/lifts/${liftId}/share`) },
        hideWhen: (hide) =>
          log.subscribe((now) => {
            if (!recordHolderIds(now.lifts).has(liftId)) hide();
          }),
      });
    } else if (lift.status === 'logged') {
      // A filmed set is confirmed by Upload Progress.
      showToast({
        icon: 'checkmark-circle',
        tone: 'accent',
        title: describeSave(lift, unit, today),
      });
    }
  };
}

function describeRecords(lift: Lift, unit: Unit): Record<'first' | 'weight' | 'estimate', string> {
  const set = formatSet(lift, unit);
  return {
    first: `${set} is your first mark to beat.`,
    weight: `${set} is your heaviest yet.`,
    estimate: `${set} takes your estimated 1RM to ${formatEstimate(lift, unit)}.`,
  };
}

function describeSave(lift: Lift, unit: Unit, today: Day): string {
  const saved = `Saved ${lift.warmUp ? 'warm-up ' : ''}${formatSet(lift, unit)}`;
  return lift.performedAt === today ? saved : `${saved} to ${formatWeekday(lift.performedAt)}`;
}
