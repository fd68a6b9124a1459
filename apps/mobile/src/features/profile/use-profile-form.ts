import {
  BODYWEIGHT_RANGE,
  profileFieldsSchema,
  shownWeight,
  type ProfileFields,
  type Unit,
} from '@chalkline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type Resolver } from 'react-hook-form';
import { z } from 'zod';

import { useAttempt } from '@/components/ui';
import { showFieldErrors } from '@/lib/field-errors';
import { typedWeightSchema } from '@/lib/typed-weight';

/** The profile as it is typed: bodyweight is text, in the lifter's unit. */
interface TypedProfile extends Omit<ProfileFields, 'bodyweightKg'> {
  bodyweight: string;
}

export type ProfileControl = Control<TypedProfile, unknown, ProfileFields>;

interface ProfileForm {
  control: ProfileControl;
  isChanged: boolean;
  saving: boolean;
  save: () => void;
}

const TEXT_FIELDS = { displayName: 'displayName', bodyweightKg: 'bodyweight' } as const;

export function useProfileForm(
  initial: ProfileFields,
  submit: (fields: ProfileFields) => Promise<unknown>,
): ProfileForm {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: asTyped(initial),
    resolver,
  });

  async function send(fields: ProfileFields): Promise<void> {
    try {
      await submit(fields);
    } catch (error) {
      if (!showFieldErrors(error, setError, TEXT_FIELDS)) throw error;
    }
  }

  const { busy, attempt } = useAttempt('Not saved', () => handleSubmit(send)());
  return { control, isChanged: formState.isDirty, saving: busy, save: attempt };
}

function asTyped({
  displayName,
  unit,
  bodyweightKg,
  leaderboardOptIn,
}: ProfileFields): TypedProfile {
  const bodyweight = bodyweightKg === null ? '' : String(shownWeight(bodyweightKg, unit));
  return { displayName, unit, bodyweight, leaderboardOptIn };
}

/** Bodyweight is read in whichever unit the form holds at that moment. */
const resolver: Resolver<TypedProfile, unknown, ProfileFields> = (typed, ...rest) =>
  zodResolver(typedProfileSchema(typed.unit))(typed, ...rest);

function typedProfileSchema(unit: Unit): z.ZodType<ProfileFields, TypedProfile> {
  const optionalWeight = z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(typedWeightSchema(BODYWEIGHT_RANGE, unit).nullable());
  return profileFieldsSchema
    .omit({ bodyweightKg: true })
    .extend({ bodyweight: optionalWeight })
    .transform(({ bodyweight, ...fields }) => ({ ...fields, bodyweightKg: bodyweight }));
}
