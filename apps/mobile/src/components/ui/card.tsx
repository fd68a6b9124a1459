import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, HAIRLINE, space, usePalette } from '@/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.card }, style]} {...props} />;
}

export function Divider({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const palette = usePalette();
  return <View style={[styles.divider, { backgroundColor: palette.divider }, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: corner.card },
  divider: { height: HAIRLINE },
});
