import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Mark } from './mark';
import { Text } from './text';

/** Opens a screen that has no header: the mark, a large title and a sentence. */
export function Intro({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.intro}>
      <Mark size={44} />
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text ink="neutral">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs, paddingTop: space.sm },
  title: { marginTop: space.sm },
});
