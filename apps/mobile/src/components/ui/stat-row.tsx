import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

/** Stats spread across a line, which wraps for large text. */
export function StatRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: space.xxl },
});
