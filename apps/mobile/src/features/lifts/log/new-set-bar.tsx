import type { Lift } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, hideToast, Stat } from '@/components/ui';
import { corner, HAIRLINE, space, usePalette } from '@/theme';

import { useRestSeconds } from './use-rest-seconds';

/** Log's main action. It has a strip of its own under the list, so that it covers no figure. */
export function NewSetBar({ lastSet }: { lastSet: Lift | undefined }): ReactNode {
  const palette = usePalette();
  const restSeconds = useRestSeconds(lastSet);

  function openNewSet(): void {
    // The last set's toast would lie over the top of the form.
    hideToast();
    router.navigate('/new-set');
  }

  return (
    <View style={[styles.bar, { borderColor: palette.divider }]}>
      {restSeconds !== null && <Stat label="Rest" value={formatClock(restSeconds)} />}
      <Button
        label="New set"
        icon="add"
        // An empty log has Record as its main action.
        kind={lastSet ? 'main' : 'secondary'}
        style={styles.button}
        onPress={openNewSet}
      />
    </View>
  );
}

function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: HAIRLINE,
  },
  button: { flexGrow: 1, borderRadius: corner.pill },
});
