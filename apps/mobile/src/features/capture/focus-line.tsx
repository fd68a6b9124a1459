import type { Variant } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useFocusCue } from '@/data/analyses/use-focus';
import { corner, space, usePalette } from '@/theme';

/** The one thing to think about on the next set, where the last analysis gave one. */
export function FocusLine({ variant }: { variant: Variant }): ReactNode {
  const palette = usePalette();
  const cue = useFocusCue(variant);
  if (cue === undefined) return null;

  return (
    <View accessible style={[styles.line, { backgroundColor: palette.tint.accent }]}>
      <Icon name="locate" ink="accent" />
      <Text variant="small">
        <Text variant="smallStrong" ink="accent">
          Focus:
        </Text>{' '}
        {cue}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.card,
  },
});
