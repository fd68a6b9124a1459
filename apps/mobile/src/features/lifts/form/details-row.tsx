import { RPE_STEPS, VARIANT_NAMES, variantSchema } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip, Choices, Sheet, Text, type Choice } from '@/components/ui';
import { space } from '@/theme';

import type { SetValues } from './set-values';

const VARIANTS = variantSchema.options.map((value) => ({ value, label: VARIANT_NAMES[value] }));

const EFFORTS: Choice<number | null>[] = [
  ...RPE_STEPS.map((value) => ({ value, label: String(value), spoken: `RPE ${value}` })),
  { value: null, label: 'None' },
];

/** Variant, RPE and warm-up. A chip takes the accent once it says more than the default. */
export function DetailsRow(): ReactNode {
  const { field: variant } = useController<SetValues, 'variant'>({ name: 'variant' });
  const { field: rpe } = useController<SetValues, 'rpe'>({ name: 'rpe' });
  const { field: warmUp } = useController<SetValues, 'warmUp'>({ name: 'warmUp' });

  function toggleWarmUp(): void {
    warmUp.onChange(!warmUp.value);
    // Marks the flag as touched, which tells it from a suggested one.
    warmUp.onBlur();
  }

  return (
    <View style={styles.row}>
      <PickerChip
        title="Variant"
        label={VARIANT_NAMES[variant.value]}
        hint="Conventional and sumo share your deadlift records. Each of the others has its own."
        highlighted={variant.value !== 'conventional'}
        choices={VARIANTS}
        value={variant.value}
        onChange={variant.onChange}
      />
      <PickerChip
        title="Effort"
        label={rpe.value === null ? 'RPE' : `RPE ${rpe.value}`}
        hint="At RPE 10 you had no rep left in you. At 9 you had one, at 8 two, and so on."
        highlighted={rpe.value !== null}
        choices={EFFORTS}
        value={rpe.value}
        onChange={rpe.onChange}
      />
      <Chip
        role="checkbox"
        aria-checked={warmUp.value}
        label="Warm-up"
        highlighted={warmUp.value}
        onPress={toggleWarmUp}
      />
    </View>
  );
}

interface PickerChipProps<T> {
  title: string;
  label: string;
  hint: string;
  highlighted: boolean;
  choices: Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Opens its choices in a sheet, which closes on the first tap. */
function PickerChip<T extends string | number | null>(props: PickerChipProps<T>): ReactNode {
  const { title, label, hint, highlighted, choices, value, onChange } = props;
  const [isOpen, setOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function choose(chosen: T): void {
    onChange(chosen);
    setOpen(false);
  }

  return (
    <>
      <Chip
        aria-label={`${title}, ${label}`}
        label={label}
        icon="chevron-down"
        highlighted={highlighted}
        onPress={open}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text ink="muted">{hint}</Text>
          <Choices shape="chips" label={title} choices={choices} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
