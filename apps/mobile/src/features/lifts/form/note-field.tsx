import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';

import { FormField } from '@/components/ui';

import type { SetValues } from './set-values';

/** The form's last field, so it scrolls to the end to stay clear of the keyboard and Save. */
export function NoteField({ scroll }: { scroll: RefObject<ScrollView | null> }): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const { control } = useFormContext<SetValues>();

  useEffect(() => {
    if (!isFocused) return;
    const reveal = (): void => scroll.current?.scrollToEnd();
    reveal();
    const onKeyboard = Keyboard.addListener('keyboardDidShow', reveal);
    return () => onKeyboard.remove();
  }, [isFocused, scroll]);

  return (
    <FormField
      control={control}
      name="note"
      label="Note"
      placeholder="Belt, straps, how it felt (optional)"
      multiline
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
});
