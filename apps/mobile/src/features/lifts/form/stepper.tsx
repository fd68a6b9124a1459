import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { FieldError, IconButton, Text } from '@/components/ui';
import { space, textStyles, usePalette } from '@/theme';

import type { SetValues } from './set-values';

interface StepperProps {
  name: 'weightKg' | 'reps';
  label: string;
  /** What one step is called, such as "2.5 kg". */
  step: string;
  inputMode: 'decimal' | 'numeric';
  stepped: (text: string, direction: 1 | -1) => string;
}

/** Such as "102.5". More would not fit between the buttons on a narrow phone. */
const LONGEST_LARGE_TEXT = 5;

/** A large number that can be typed, or stepped with a thumb. */
export function Stepper({ name, label, step, inputMode, stepped }: StepperProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<SetValues, typeof name>({ name });

  function stepBy(direction: 1 | -1): void {
    const next = stepped(value, direction);
    onChange(next);
    AccessibilityInfo.announceForAccessibility(next);
  }

  const edge = isFocused ? palette.accent : palette.divider;
  return (
    <View style={styles.stepper}>
      <View style={styles.line}>
        <IconButton
          label={`Take off ${step}`}
          icon="remove"
          kind="secondary"
          style={styles.step}
          onPress={() => stepBy(-1)}
        />
        <View style={styles.field}>
          <Text variant="label" ink="muted" centred>
            {label}
          </Text>
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={error?.message}
            value={value}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            inputMode={inputMode}
            selectTextOnFocus
            placeholder="0"
            placeholderTextColor={palette.outline}
            selectionColor={palette.accent}
            maxFontSizeMultiplier={1.2}
            style={[
              styles.input,
              value.length > LONGEST_LARGE_TEXT && styles.smaller,
              { color: palette.text, borderColor: error ? palette.danger : edge },
            ]}
          />
        </View>
        <IconButton
          label={`Add ${step}`}
          icon="add"
          kind="secondary"
          style={styles.step}
          onPress={() => stepBy(1)}
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', gap: space.sm },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  step: { width: 56, height: 56 },
  field: { flex: 1 },
  input: {
    width: '100%',
    minHeight: 60,
    padding: 0,
    borderBottomWidth: 1,
    textAlign: 'center',
    fontFamily: textStyles.hero.fontFamily,
    fontSize: textStyles.hero.fontSize,
    fontVariant: ['tabular-nums'],
  },
  smaller: { fontSize: textStyles.title.fontSize },
});
