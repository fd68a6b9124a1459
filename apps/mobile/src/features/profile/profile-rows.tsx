import { formatWeight, type ProfileEdit } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, RowGroup, useAttempt } from '@/components/ui';
import { useProfile, useSaveProfile } from '@/data/profile/use-profile';

import { LeaderboardRow, UnitRow } from './profile-fields';

export function ProfileRows(): ReactNode {
  const profile = useProfile();
  const unitChange = useInstantChange();
  const optInChange = useInstantChange();
  const { displayName, bodyweightKg, unit, leaderboardOptIn } = {
    ...profile,
    ...unitChange.pending,
    ...optInChange.pending,
  };

  return (
    <RowGroup>
      <Row
        icon="person-outline"
        title="Name"
        value={displayName}
        onPress={() => router.navigate('/profile/name')}
      />
      <Row
        icon="scale-outline"
        title="Bodyweight"
        value={bodyweightKg === null ? 'Not set' : formatWeight(bodyweightKg, unit)}
        onPress={() => router.navigate('/profile/bodyweight')}
      />
      <UnitRow value={unit} onChange={(chosen) => unitChange.save({ unit: chosen })} />
      <LeaderboardRow
        value={leaderboardOptIn}
        onChange={(optIn) => optInChange.save({ leaderboardOptIn: optIn })}
      />
    </RowGroup>
  );
}

interface InstantChange {
  /** Shown while it is on its way, and dropped if it fails. */
  pending: ProfileEdit;
  save: (edit: ProfileEdit) => void;
}

function useInstantChange(): InstantChange {
  const { mutateAsync, isPending, variables } = useSaveProfile();
  const { attempt } = useAttempt<ProfileEdit>('Not saved', mutateAsync);
  return { pending: isPending ? variables : {}, save: attempt };
}
