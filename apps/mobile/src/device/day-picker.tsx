import { dayToDate, EARLIEST_DAY, localDay, type Day } from '@chalkline/shared';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '@/theme';

export interface DayPickerProps {
  day: Day;
  latestDay: Day;
  onChange: (day: Day) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted: a calendar in place on iOS, and a dialog on Android. */
export function DayPicker({ day, latestDay, onChange, onClose }: DayPickerProps): ReactNode {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      value={dayToDate(day)}
      minimumDate={dayToDate(EARLIEST_DAY)}
      maximumDate={dayToDate(latestDay)}
      accentColor={usePalette().accent}
      style={{ alignSelf: 'center' }}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(localDay(date));
      }}
    />
  );
}
