import type { ReactNode } from 'react';

import type { DayPickerProps } from '@/device/day-picker';
import { space, textStyles } from '@/theme';

export function DayPicker({ day, latestDay, onChange }: DayPickerProps): ReactNode {
  const { fontFamily, fontSize } = textStyles.body;
  return (
    <input
      type="date"
      aria-label="Day"
      defaultValue={day}
      max={latestDay}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        margin: space.lg,
        padding: space.md,
        fontFamily,
        fontSize,
        colorScheme: 'light dark',
      }}
    />
  );
}
