import type { ProfileFields } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Button, Intro, RowGroup, Screen, showToast } from '@/components/ui';
import { useSignOut } from '@/data/account/use-sign-out';
import { useFinishSetup } from '@/data/profile/use-profile';
import { useSignInState } from '@/data/sign-in/sign-in-state';

import { BodyweightField, LeaderboardRow, NameField, UnitRow } from './profile-fields';
import { useProfileForm } from './use-profile-form';

const DEFAULTS: Omit<ProfileFields, 'displayName'> = {
  unit: 'kg',
  bodyweightKg: null,
  leaderboardOptIn: true,
};

export function SetupScreen(): ReactNode {
  const signOut = useSignOut();
  const finishSetup = useFinishSetup();
  const displayName = useSignInState().account?.suggestedName ?? '';
  const { control, saving, save } = useProfileForm({ ...DEFAULTS, displayName }, async (fields) => {
    if ((await finishSetup(fields)) === 'saved') return;
    showToast({
      icon: 'person-outline',
      title: 'This account was already set up',
      detail: 'We kept that profile. You can change it in Profile.',
    });
  });

  return (
    <Screen footer={<Button label="Save" busy={saving} onPress={save} />}>
      <Intro title="Set up your log">You can change any of this later, in Profile.</Intro>
      <NameField control={control} />
      <RowGroup>
        <Controller
          control={control}
          name="leaderboardOptIn"
          render={({ field }) => <LeaderboardRow value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="unit"
          render={({ field }) => <UnitRow value={field.value} onChange={field.onChange} />}
        />
      </RowGroup>
      <BodyweightField control={control} />
      <Button kind="quiet" label="Sign out" onPress={() => void signOut()} />
    </Screen>
  );
}
