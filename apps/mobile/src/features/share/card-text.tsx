import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { TextProps } from '@/components/ui';
import { dark, textStyles } from '@/theme';

import { px } from './card-size';

interface CardTextProps extends Pick<TextProps, 'variant' | 'ink' | 'children'> {
  /** In the picture's pixels. */
  size: number;
}

/** Text in a variant's typeface, of a fixed size whatever text size the phone is set to. */
export function CardText({
  variant = 'body',
  ink = 'text',
  size,
  children,
}: CardTextProps): ReactNode {
  const isLabel = variant === 'label';
  return (
    <Text
      allowFontScaling={false}
      style={{
        flexShrink: 1,
        color: dark[ink],
        fontFamily: textStyles[variant].fontFamily,
        fontSize: px(size),
        letterSpacing: isLabel ? px(size / 10) : 0,
        textTransform: isLabel ? 'uppercase' : 'none',
        includeFontPadding: false,
      }}
    >
      {children}
    </Text>
  );
}
