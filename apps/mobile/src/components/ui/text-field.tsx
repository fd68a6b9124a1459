import { useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { corner, space, textStyles, usePalette } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const edge = focused ? palette.accent : palette.divider;

  return (
    <View style={styles.field}>
      <Text variant="label" ink="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: error ? palette.danger : edge,
          },
          style,
        ]}
        {...props}
      />
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="small" ink="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" ink="danger" size={18} />
      <Text variant="small" ink="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: corner.card,
    // No line height: iOS would push typed text off the field's centre.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  error: { flexDirection: 'row', gap: space.xs },
});
