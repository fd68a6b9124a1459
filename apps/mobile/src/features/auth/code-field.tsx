import { CODE_DIGITS, toAsciiDigits } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError, Text } from '@/components/ui';
import { corner, space, usePalette } from '@/theme';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** A box for each digit, under one unseen input, so that paste and autofill work as usual. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const palette = usePalette();

  function edgeOf(index: number): string {
    if (error !== undefined) return palette.danger;
    return index === code.length ? palette.accent : palette.divider;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_DIGITS }, (_, index) => (
            <View
              key={index}
              style={[styles.box, { backgroundColor: palette.card, borderColor: edgeOf(index) }]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          accessibilityHint={error}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          value={code}
          // No maxLength: it would cut a pasted "123 456" short before the space was dropped.
          onChangeText={(text) =>
            onChange(toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_DIGITS))
          }
          style={[StyleSheet.absoluteFill, styles.input, { color: palette.card }]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: corner.card,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
