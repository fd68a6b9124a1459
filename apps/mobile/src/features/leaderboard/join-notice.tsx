import type { ReactNode } from 'react';

import { Button, FieldError, Notice } from '@/components/ui';
import { useProfile, useSaveProfile } from '@/data/profile/use-profile';
import { explainError } from '@/lib/api-errors';

/** For a lifter who has opted out. */
export function JoinNotice(): ReactNode {
  const { displayName } = useProfile();
  const save = useSaveProfile();
  return (
    <Notice
      icon="eye-off-outline"
      title="You are not on the leaderboard"
      detail={`If you join, other lifters will see your results under the name ${displayName}. You can leave again in Profile.`}
    >
      <Button
        label="Join the leaderboard"
        busy={save.isPending}
        onPress={() => save.mutate({ leaderboardOptIn: true })}
      />
      {save.error && <FieldError message={explainError(save.error)} />}
    </Notice>
  );
}
