import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import { corner, dark } from '@/theme';

import type { RecordingPhase } from './use-recording';

interface ShutterProps {
  phase: RecordingPhase;
  disabled: boolean;
  onPress: () => void;
}

const STOP_LABELS: Partial<Record<RecordingPhase, string>> = {
  'counting-down': 'Cancel the countdown',
  recording: 'Stop recording',
};

export function Shutter({ phase, ...props }: ShutterProps): ReactNode {
  const stopLabel = STOP_LABELS[phase];
  return (
    <Touchable aria-label={stopLabel ?? 'Start recording'} style={styles.ring} {...props}>
      <View style={stopLabel ? styles.square : styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: dark.text,
    borderRadius: corner.pill,
    backgroundColor: dark.scrim,
  },
  disc: { width: 62, height: 62, borderRadius: corner.pill, backgroundColor: dark.action },
  square: { width: 30, height: 30, borderRadius: 6, backgroundColor: dark.danger },
});
