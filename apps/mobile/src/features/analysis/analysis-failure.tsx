import { formatSet } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { EmptyState, Screen, Text, type IconName } from '@/components/ui';
import type { Failure, LoggedLift } from '@/data/log/logged-lift';
import { useProfile } from '@/data/profile/use-profile';
import { RetryVideo } from '@/features/lifts/retry-video';

const WHAT_TO_CHANGE: Record<Failure, { icon: IconName; advice: string }> = {
  'no lifter detected': {
    icon: 'body-outline',
    advice: 'Stand the phone at hip height, about 3 m away, with all of you in the picture.',
  },
  'not a deadlift': {
    icon: 'barbell-outline',
    advice:
      'We saw no pull from the floor to standing. Check that this is the right video, and film the whole set from the side.',
  },
  'video too dark': {
    icon: 'moon-outline',
    advice: 'Film where the light falls on you, with no window or lamp behind you.',
  },
  'video damaged': {
    icon: 'videocam-off-outline',
    advice: 'The file could not be played to its end. Save it again, or choose another video.',
  },
  'service busy': {
    icon: 'hourglass-outline',
    advice: 'We could not get to your video just now. Try again in a minute.',
  },
  'upload failed': {
    icon: 'cloud-offline-outline',
    advice: 'The video did not reach us. Try again on Wi-Fi, or where the signal is stronger.',
  },
  'storage full': { icon: 'albums-outline', advice: 'Remove some older videos to make room.' },
  'video refused': { icon: 'videocam-off-outline', advice: 'We cannot use this file.' },
};

export function AnalysisFailure({
  lift,
  reason,
}: {
  lift: LoggedLift;
  reason: Failure;
}): ReactNode {
  const { unit } = useProfile();
  const { icon, advice } = WHAT_TO_CHANGE[reason];
  // A refusal brings the server's own cause, which `RetryVideo` shows.
  const detail = lift.video?.refusal ? undefined : advice;
  return (
    <Screen footer={<RetryVideo lift={lift} />}>
      <EmptyState icon={icon} tone="danger" title={`No score: ${reason}`} detail={detail}>
        <Text variant="small" ink="neutral" centred>
          Your {formatSet(lift, unit)} is still in your log.
        </Text>
      </EmptyState>
    </Screen>
  );
}
