import { markSvg } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { usePalette } from '@/theme';

export function Mark({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <SvgXml aria-hidden xml={markSvg(palette.accent, palette.text)} width={size} height={size} />
  );
}
