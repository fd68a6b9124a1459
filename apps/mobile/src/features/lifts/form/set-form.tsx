import { liftFieldsSchema, type LiftFields, type Refusal, type Unit } from '@chalkline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, FormField, Screen } from '@/components/ui';
import { useDevice } from '@/device/device';
import { DISCARD, useLeaveGuard } from '@/hooks/use-leave-guard';
import { space } from '@/theme';

import { writeToQueue } from '../write-to-queue';
import { DayField } from './day-field';
import { DetailsRow } from './details-row';
import { LoadCard } from './load-card';
import { setValuesSchema, type SetValues } from './set-values';

interface SetFormProps {
  /** Stands above the weight and reps. */
  header?: ReactNode;
  /** What the form opens with. */
  values: SetValues;
  /** The unit that the weight is written in. The profile's can change under an open form. */
  unit: Unit;
  /** What the server said against these values. */
  refusal?: Refusal | null;
  filmedKg?: number;
  /** Whether leaving would lose something, even with no field changed. */
  hasUnsavedWork?: boolean;
  saveLabel: string;
  /** Writes the set to the queue. */
  save: (fields: LiftFields) => Promise<void>;
  onChange?: (values: SetValues) => void;
  onSaved: () => void;
  onDiscard?: () => void;
}

/** The form of New Set and of Edit. Its children stand under the weight and reps. */
export function SetForm({ unit, children, ...props }: PropsWithChildren<SetFormProps>): ReactNode {
  const { confirm } = useDevice();
  // A ref, since a second tap can come before the next render.
  const stage = useRef<'editing' | 'saving' | 'finished'>('editing');

  const [asOpened] = useState(props.values);
  const [errors] = useState(() => errorsOf(props.refusal));
  const form = useForm({
    defaultValues: asOpened,
    errors,
    resolver: zodResolver(setValuesSchema(unit, asOpened.performedAt)),
  });

  const report = useEffectEvent((values: SetValues) => {
    // A closing keyboard can still correct a word after Save.
    if (stage.current === 'editing') props.onChange?.({ ...values });
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => report(values) }),
    [form],
  );

  async function submit(fields: LiftFields): Promise<void> {
    if (stage.current !== 'editing') return;
    stage.current = 'saving';
    const isSaved = await writeToQueue(props.save(fields), 'The set was not saved');
    stage.current = isSaved ? 'finished' : 'editing';
    if (isSaved) props.onSaved();
  }

  async function mayLeave(): Promise<boolean> {
    if (stage.current !== 'editing') return stage.current === 'finished';
    if (!(await confirm(DISCARD))) return false;
    stage.current = 'finished';
    props.onDiscard?.();
    return true;
  }

  useLeaveGuard(form.formState.isDirty || props.hasUnsavedWork === true, mayLeave);

  return (
    <FormProvider {...form}>
      <Screen
        footer={<Button label={props.saveLabel} onPress={() => void form.handleSubmit(submit)()} />}
      >
        <View style={styles.set}>
          {props.header}
          <LoadCard unit={unit} filmedKg={props.filmedKg} />
          <DetailsRow />
        </View>
        {children}
        <DayField />
        <FormField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Belt, straps, how it felt (optional)"
          multiline
          style={styles.note}
        />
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

const styles = StyleSheet.create({
  set: { gap: space.sm },
  note: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
});
