import type { ReactNode } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { textStyles, usePalette, type Ink, type TextVariant } from '@/theme';

/** Half the height of a figure, as a share of the font's size. */
const HALF_CAP_HEIGHT = 0.35;

interface ChartLabelProps {
  x: number;
  /** The middle of the text. */
  y: number;
  anchor?: TextAnchor;
  variant?: TextVariant;
  ink?: Ink;
  children: string;
}

/** Text inside a drawing. It ignores the text size setting, so it never holds the main figure. */
export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  variant = 'caption',
  ink = 'muted',
  children,
}: ChartLabelProps): ReactNode {
  const palette = usePalette();
  const { fontFamily, fontSize } = textStyles[variant];
  const baseline = { x, y: y + fontSize * HALF_CAP_HEIGHT };
  return (
    <SvgText
      {...baseline}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={palette[ink]}
    >
      {children}
    </SvgText>
  );
}
