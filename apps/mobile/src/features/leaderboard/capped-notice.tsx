import { formatSet } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { useProfile } from '@/data/profile/use-profile';
import { formatEstimate } from '@/lib/shown-totals';

import { describeCap } from './board-wording';
import type { CappedLift } from './use-unranked-advice';

export function CappedNotice({ lift, reason }: CappedLift): ReactNode {
  const { unit } = useProfile();
  return (
    <Notice
      icon="videocam-outline"
      title={`Film your ${formatSet(lift, unit)} to rank it`}
      detail={`Its estimated 1RM of ${formatEstimate(lift, unit)} is over ${describeCap(reason, unit)}, so it counts only once verified.`}
    >
      <Button label="Open the set" onPress={() => router.navigate(`/lifts/${lift.id}`)} />
    </Notice>
  );
}
