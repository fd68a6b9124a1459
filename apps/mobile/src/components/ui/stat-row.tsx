import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

/** Up to three stats in even columns, which wrap for large text. */
export function StatRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
});
