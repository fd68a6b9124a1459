import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Ink } from '@/theme';

import { Text } from './text';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
  ink?: Ink;
  /** The one big figure that a screen opens with. */
  hero?: boolean;
  centred?: boolean;
}

/** A small capital label over a figure with a quiet unit. */
export function Stat({
  label,
  value,
  unit,
  detail,
  ink,
  hero = false,
  centred = false,
}: StatProps): ReactNode {
  return (
    <View accessible style={centred ? styles.centred : styles.column}>
      <Text variant="label" ink={hero ? 'accent' : 'muted'}>
        {label}
      </Text>
      <Text variant={hero ? 'hero' : 'heading'} ink={ink}>
        {value}
        {unit !== undefined && (
          <Text variant={hero ? 'heading' : 'small'} ink="muted">{` ${unit}`}</Text>
        )}
      </Text>
      {detail !== undefined && (
        <Text variant="small" ink="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A third of the line, so that the stats of a row stand in even columns.
  column: { minWidth: '33.3%', paddingRight: space.md },
  centred: { alignItems: 'center' },
});
