import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { light, usePalette } from '@/theme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch, in the app's colours. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <Switch
      // The native switch drops an `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: palette.outline, true: palette.accent }}
      thumbColor={light.card}
      ios_backgroundColor={palette.outline}
    />
  );
}
