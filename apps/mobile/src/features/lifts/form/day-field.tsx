import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldError, Row, RowGroup } from '@/components/ui';
import { useDevice } from '@/device/device';
import { useToday } from '@/hooks/use-today';
import { formatRecentDay } from '@/lib/wording';
import { space } from '@/theme';

import { dayOf, type SetValues } from './set-values';

export function DayField(): ReactNode {
  const { DayPicker } = useDevice();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<SetValues, 'performedAt'>({ name: 'performedAt' });

  return (
    <View style={styles.field}>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title="Date"
          value={formatRecentDay(dayOf(value), today, 'EEE d MMM yyyy')}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(!isOpen);
          }}
        />
        {isOpen && (
          <DayPicker
            day={dayOf(value)}
            latestDay={today}
            onChange={onChange}
            onClose={() => setOpen(false)}
          />
        )}
      </RowGroup>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});
