import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices, IconButton, type Choice } from '@/components/ui';
import { space } from '@/theme';

import { Timeline, type TimelineMark } from './timeline';
import type { Transport } from './transport';

const RATES: Choice<number>[] = [
  { value: 0.25, label: '¼×', spoken: 'Quarter speed' },
  { value: 0.5, label: '½×', spoken: 'Half speed' },
  { value: 1, label: '1×', spoken: 'Full speed' },
];

/** Players round a moment to the millisecond, and could land on the frame before its own. */
const INTO_FRAME_SECONDS = 0.002;

/** The scrubber, the frame steps and the speeds. */
export function PlayerControls({
  transport,
  marks,
}: {
  transport: Transport;
  marks: TimelineMark[];
}): ReactNode {
  function step(frames: number): void {
    const frameSeconds = transport.frameSeconds();
    const frame = Math.floor(transport.seconds.get() / frameSeconds) + frames;
    transport.pauseAt(frame * frameSeconds + INTO_FRAME_SECONDS);
  }

  return (
    <View>
      <View style={styles.row}>
        <Timeline transport={transport} marks={marks} />
      </View>
      <View style={styles.row}>
        <View style={styles.rates}>
          <Choices
            label="Speed"
            choices={RATES}
            value={transport.rate}
            onChange={transport.setRate}
          />
        </View>
        <View style={styles.steps}>
          <IconButton
            label="Back one frame"
            icon="play-skip-back"
            kind="secondary"
            onPress={() => step(-1)}
          />
          <PlayButton transport={transport} />
          <IconButton
            label="Forward one frame"
            icon="play-skip-forward"
            kind="secondary"
            onPress={() => step(1)}
          />
        </View>
      </View>
    </View>
  );
}

export function PlayButton({
  transport: { playing, togglePlaying },
}: {
  transport: Transport;
}): ReactNode {
  return (
    <IconButton
      kind="main"
      label={playing ? 'Pause' : 'Play'}
      icon={playing ? 'pause' : 'play'}
      onPress={togglePlaying}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  rates: { flexGrow: 1 },
  steps: { flexDirection: 'row', gap: space.sm },
});
