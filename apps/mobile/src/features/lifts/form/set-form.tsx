import { liftFieldsSchema, type LiftFields, type Refusal } from '@chalkline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { Button, Screen } from '@/components/ui';
import { useDevice } from '@/device/device';
import { useProfile } from '@/features/profile/use-profile';
import { DISCARD, useLeaveGuard } from '@/use-leave-guard';
import { useToday } from '@/use-today';

import { writeToQueue } from '../write-to-queue';
import { DayField } from './day-field';
import { LoadCard } from './load-card';
import { NoteField } from './note-field';
import { setValuesSchema, type SetValues } from './set-values';

interface SetFormProps {
  values: SetValues;
  /** What the server said against these values. */
  refusal?: Refusal | null;
  filmedKg?: number;
  hasUnsavedVideo?: boolean;
  saveLabel: string;
  /** Writes the set to the queue. */
  save: (fields: LiftFields) => Promise<void>;
  onSaved: () => void;
  onDiscard?: () => void;
}

/** The form of New Set and of Edit. Its children stand under the weight and reps. */
export function SetForm({ children, ...props }: PropsWithChildren<SetFormProps>): ReactNode {
  const { confirm } = useDevice();
  const { unit } = useProfile();
  const today = useToday();
  const scroll = useRef<ScrollView>(null);
  // A ref, since a second tap can come before the next render.
  const stage = useRef<'editing' | 'saving' | 'saved'>('editing');

  // A set logged further east may be dated tomorrow, and can still be edited.
  const latestDay = props.values.performedAt > today ? props.values.performedAt : today;
  const [errors] = useState(() => errorsOf(props.refusal));
  const form = useForm({
    defaultValues: props.values,
    errors,
    resolver: zodResolver(setValuesSchema(unit, latestDay)),
  });

  async function submit(fields: LiftFields): Promise<void> {
    if (stage.current !== 'editing') return;
    stage.current = 'saving';
    const isSaved = await writeToQueue(props.save(fields), 'The set was not saved');
    stage.current = isSaved ? 'saved' : 'editing';
    if (isSaved) props.onSaved();
  }

  async function mayLeave(): Promise<boolean> {
    if (stage.current !== 'editing') return stage.current === 'saved';
    const isDiscarded = await confirm(DISCARD);
    if (isDiscarded) props.onDiscard?.();
    return isDiscarded;
  }

  useLeaveGuard(form.formState.isDirty || props.hasUnsavedVideo === true, mayLeave);

  return (
    <FormProvider {...form}>
      <Screen
        scrollRef={scroll}
        footer={<Button label={props.saveLabel} onPress={() => void form.handleSubmit(submit)()} />}
      >
        <LoadCard unit={unit} filmedKg={props.filmedKg} />
        {children}
        <DayField today={today} />
        <NoteField scroll={scroll} />
      </Screen>
    </FormProvider>
  );
}

function errorsOf(refusal: Refusal | null | undefined): FieldErrors<SetValues> {
  const errors: FieldErrors<SetValues> = {};
  for (const name of liftFieldsSchema.keyof().options) {
    const message = refusal?.fields?.[name];
    if (message !== undefined) errors[name] = { type: 'server', message };
  }
  return errors;
}
