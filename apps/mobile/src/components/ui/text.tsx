import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textStyles, usePalette, type Ink, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
  centred?: boolean;
}

/** Text that starts large grows less, or one figure would fill a narrow screen. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = { hero: 1.3, title: 1.4, heading: 1.6 };

export function Text({
  variant = 'body',
  ink = 'text',
  centred = false,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      style={[
        styles.text,
        textStyles[variant],
        { color: palette[ink] },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
