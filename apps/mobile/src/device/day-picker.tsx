import { dayToDate, EARLIEST_DAY, localDay, type Day } from '@chalkline/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '@/theme';

export interface DayPickerProps {
  day: Day;
  latestDay: Day;
  onChange: (day: Day) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export const DayPicker = Platform.OS === 'android' ? DayDialog : InlineCalendar;

function InlineCalendar({ day, latestDay, onChange }: DayPickerProps): ReactNode {
  return (
    <DateTimePicker
      {...datesOf(day, latestDay)}
      display="inline"
      accentColor={usePalette().accent}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(localDay(date))}
    />
  );
}

/** Opened once: the library's own component reopens on each render, which undoes a tapped day. */
function DayDialog({ day, latestDay, onChange, onClose }: DayPickerProps): ReactNode {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...datesOf(day, latestDay),
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onClose();
        onChange(localDay(date));
      },
    });
  });

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function datesOf(day: Day, latestDay: Day): Record<'value' | 'minimumDate' | 'maximumDate', Date> {
  return {
    value: dayToDate(day),
    minimumDate: dayToDate(EARLIEST_DAY),
    maximumDate: dayToDate(latestDay),
  };
}
