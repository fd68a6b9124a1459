import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './text';

interface SectionProps {
  title: string;
  /** A quiet summary at the heading's other end. */
  aside?: string;
}

export function Section({ title, aside, children }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="label" ink="neutral" role="heading">
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="small" ink="muted">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
