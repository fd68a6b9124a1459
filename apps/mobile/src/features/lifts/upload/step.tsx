import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { space, usePalette } from '@/theme';

interface StepProps {
  state: 'done' | 'under-way' | 'to-come';
  title: string;
  value?: string;
}

const SIGN_SIZE = 24;

/** One step on the way from a saved set to its score. */
export function Step({ state, title, value, children }: PropsWithChildren<StepProps>): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.step}>
      <View accessible aria-busy={state === 'under-way'} style={styles.line}>
        {state === 'done' && <Icon name="checkmark-circle" ink="accent" size={SIGN_SIZE} />}
        {state === 'under-way' && <ActivityIndicator color={palette.accent} style={styles.sign} />}
        {state === 'to-come' && <Icon name="ellipse-outline" ink="muted" size={SIGN_SIZE} />}
        <Text variant="strong" ink={state === 'to-come' ? 'muted' : 'text'} style={styles.title}>
          {title}
        </Text>
        {value !== undefined && <Text ink="muted">{value}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.md, padding: space.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  sign: { width: SIGN_SIZE, height: SIGN_SIZE },
  title: { flexGrow: 1 },
});
