import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui';
import { space } from '@/theme';

/** Rows that run to a sheet's edges, so that their icons line up with its title. */
export function SheetRows({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.edgeToEdge}>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.lg },
});
