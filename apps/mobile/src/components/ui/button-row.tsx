import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

/** Two buttons side by side, or one above the other when large text needs the room. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '48%' },
});
