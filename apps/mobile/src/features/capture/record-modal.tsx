import type { Variant } from '@chalkline/shared';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadingState } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import type { Recorder } from '@/device/camera';
import { useDevice } from '@/device/device';
import { dark, FixedPalette } from '@/theme';

import { CameraScreen } from './camera-screen';
import { NoCamera } from './no-camera';
import { PreviewScreen } from './preview-screen';
import { useCameraAccess } from './use-camera-access';
import { useRecording } from './use-recording';

interface RecordModalProps {
  variant: Variant;
  onChosen: (fileName: string) => void;
  onTake: (fileName: string) => void;
  onRetake: (fileName: string) => void;
  onClose: () => void;
}

interface Take {
  fileName: string;
  uri: string;
}

/** Record, then Preview. */
export function RecordModal(props: RecordModalProps): ReactNode {
  const { variant, onChosen, onTake, onRetake, onClose } = props;
  const { beep, confirm } = useDevice();
  const { videos } = useLogbook();
  const insets = useSafeAreaInsets();
  const access = useCameraAccess();
  const [isBroken, setBroken] = useState(false);
  const [take, setTake] = useState<Take | null>(null);
  const recorder = useRef<Recorder>(null);
  const recording = useRecording(recorder, keep, beep);

  async function keep(recordedUri: string): Promise<void> {
    const fileName = await videos.keep(recordedUri);
    onTake(fileName);
    setTake({ fileName, uri: await videos.uriOf(fileName) });
  }

  /** A set cannot be lifted again for the camera, so a take never goes without a question. */
  async function retake({ fileName }: Take): Promise<void> {
    const question = { title: 'Discard this video?', message: 'You can then record another.' };
    if (!(await confirm({ ...question, confirmLabel: 'Discard' }))) return;
    setTake(null);
    onRetake(fileName);
    await videos.remove(fileName);
  }

  /** Android's back button undoes one step, so that a slip loses no video. */
  function goBack(): void {
    if (take) void retake(take);
    else if (recording.isIdle) onClose();
    else recording.stop();
  }

  function step(): ReactNode {
    if (take) {
      return (
        <PreviewScreen
          uri={take.uri}
          onRetake={() => void retake(take)}
          onUse={() => onChosen(take.fileName)}
        />
      );
    }
    if (access === 'asking') return <LoadingState label="Opening the camera" />;
    if (access === 'denied' || isBroken) {
      return <NoCamera isDenied={access === 'denied'} onChosen={onChosen} onClose={onClose} />;
    }
    return (
      <CameraScreen
        variant={variant}
        recorder={recorder}
        recording={recording}
        onFail={() => setBroken(true)}
        onClose={onClose}
      />
    );
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={goBack}
    >
      <StatusBar style="light" />
      <FixedPalette value={dark}>
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          {step()}
        </View>
      </FixedPalette>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: dark.canvas },
});
