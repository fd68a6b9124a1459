import type { Variant } from '@chalkline/shared';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices, IconButton, LoadingState, Notice, Text, type Choice } from '@/components/ui';
import type { Recorder } from '@/device/camera';
import { useDevice } from '@/device/device';
import { corner, dark, space, TOUCH_TARGET } from '@/theme';

import { FocusLine } from './focus-line';
import { FramingGuide } from './framing-guide';
import { Countdown, TimeLeft } from './recording-clocks';
import { Shutter } from './shutter';
import { useCameraChoices } from './use-camera-choices';
import type { Recording } from './use-recording';

const START_DELAYS: Choice<number>[] = [
  { value: 0, label: 'No delay' },
  { value: 10, label: '10 s', spoken: '10 seconds' },
  { value: 30, label: '30 s', spoken: '30 seconds' },
];

interface CameraScreenProps {
  variant: Variant;
  recorder: Ref<Recorder>;
  recording: Recording;
  onFail: () => void;
  onClose: () => void;
}

export function CameraScreen({
  variant,
  recorder,
  recording,
  onFail,
  onClose,
}: CameraScreenProps): ReactNode {
  const { Viewfinder } = useDevice().camera;
  const { facing, delaySeconds, isLoading, choose } = useCameraChoices();
  const [isReady, setReady] = useState(false);
  const { phase, isIdle, secondsLeft, start, stop } = recording;
  const otherFacing = facing === 'back' ? 'front' : 'back';

  if (isLoading) return <LoadingState label="Opening the camera" />;
  return (
    <View style={styles.screen}>
      <Viewfinder ref={recorder} facing={facing} onReady={() => setReady(true)} onFail={onFail} />

      <View style={styles.top}>
        <View style={styles.topLine}>
          {isIdle && <IconButton label="Close" icon="close" kind="secondary" onPress={onClose} />}
          {phase === 'recording' ? (
            <TimeLeft seconds={secondsLeft} />
          ) : (
            <Text variant="small" centred style={styles.hint}>
              Hip height, about 3&nbsp;m away, side-on or a little in front.
            </Text>
          )}
          {isIdle && (
            <IconButton
              label={`Use the ${otherFacing} camera`}
              icon="camera-reverse-outline"
              kind="secondary"
              onPress={() => choose({ facing: otherFacing })}
            />
          )}
        </View>
        <FocusLine variant={variant} />
      </View>

      <View style={styles.middle}>
        {isIdle && <FramingGuide />}
        {phase === 'counting-down' && <Countdown seconds={secondsLeft} />}
      </View>

      <View style={styles.controls}>
        {phase === 'interrupted' && (
          <Notice
            icon="alert-circle"
            tone="danger"
            title="The recording was interrupted"
            detail="What you typed is still there. Record again when you are ready."
          />
        )}
        {isIdle && (
          <View style={styles.delays}>
            <Choices
              label="Start delay"
              shape="chips"
              choices={START_DELAYS}
              value={delaySeconds}
              onChange={(seconds) => choose({ delaySeconds: seconds })}
            />
          </View>
        )}
        <Shutter
          phase={phase}
          disabled={!isReady}
          onPress={isIdle ? () => start(delaySeconds) : stop}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { gap: space.sm, padding: space.lg },
  topLine: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  hint: { flex: 1, padding: space.sm, borderRadius: corner.card, backgroundColor: dark.scrim },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  controls: { gap: space.md, padding: space.lg },
  delays: { alignItems: 'center' },
});
