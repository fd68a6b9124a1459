import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';

import { TextField } from '@/components/ui';

import type { SetValues } from './set-values';

/** The form's last field, so it scrolls to the end to stay clear of the keyboard and Save. */
export function NoteField({ scroll }: { scroll: RefObject<ScrollView | null> }): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<SetValues>({ name: 'note' });

  useEffect(() => {
    if (!isFocused) return;
    const reveal = (): void => scroll.current?.scrollToEnd();
    reveal();
    const onKeyboard = Keyboard.addListener('keyboardDidShow', reveal);
    return () => onKeyboard.remove();
  }, [isFocused, scroll]);

  return (
    <TextField
      ref={ref}
      label="Note"
      placeholder="Belt, straps, how it felt (optional)"
      multiline
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
});
