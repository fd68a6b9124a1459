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

/** Text inside a drawing. Its size is fixed, so whatever it says is also said outside. */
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
  return (
    <SvgText
      x={x}
      y={y + fontSize * HALF_CAP_HEIGHT}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={palette[ink]}
    >
      {children}
    </SvgText>
  );
}
