import type { ProfileEdit, ProfileFields } from '@chalkline/shared';
import { router } from 'expo-router';
import { useRef, type ComponentType, type ReactNode } from 'react';

import { Button, Screen } from '@/components/ui';
import { useProfile, useSaveProfile } from '@/data/profile/use-profile';
import { useDevice } from '@/device/device';
import { DISCARD, useLeaveGuard } from '@/hooks/use-leave-guard';

import { BodyweightField, NameField, type ProfileFieldProps } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function NameScreen(): ReactNode {
  return <EditScreen Field={NameField} toEdit={({ displayName }) => ({ displayName })} />;
}

export function BodyweightScreen(): ReactNode {
  return <EditScreen Field={BodyweightField} toEdit={({ bodyweightKg }) => ({ bodyweightKg })} />;
}

interface EditScreenProps {
  Field: ComponentType<ProfileFieldProps>;
  /** Picks what this screen saves, so that a field it does not show is never written back. */
  toEdit: (fields: ProfileFields) => ProfileEdit;
}

function EditScreen({ Field, toEdit }: EditScreenProps): ReactNode {
  const { confirm } = useDevice();
  const isDone = useRef(false);
  const { mutateAsync } = useSaveProfile();
  // As a callback, `close` is skipped if the lifter has already left the form.
  const form = useProfileForm(useProfile(), (fields) =>
    mutateAsync(toEdit(fields), { onSuccess: close }),
  );
  useLeaveGuard(form.isChanged, async () => isDone.current || confirm(DISCARD));

  function close(): void {
    isDone.current = true;
    router.back();
  }

  // Saving untouched text would replace a stored weight with its rounded reading.
  const finish = form.isChanged ? form.save : close;

  return (
    <Screen footer={<Button label="Save" busy={form.saving} onPress={finish} />}>
      <Field control={form.control} autoFocus onSubmitEditing={finish} />
    </Screen>
  );
}
