import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme';

/** The label is on a view, since the system's own spinner drops an `aria-label`. */
export function Spinner({ label, size }: { label: string; size?: 'large' }): ReactNode {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ActivityIndicator size={size} color={palette.accent} />
    </View>
  );
}
