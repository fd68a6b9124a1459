import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState, IconButton } from '@/components/ui';
import { useDevice } from '@/device/device';
import { space } from '@/theme';

import { LibraryProblem } from './library-problem';
import { useLibrary } from './use-library';

interface NoCameraProps {
  /** Otherwise the camera was allowed, and would not start. */
  isDenied: boolean;
  onChosen: (fileName: string) => void;
  onClose: () => void;
}

const DENIED = {
  title: 'Camera access is off',
  detail:
    'Chalkline films your set to score your form, and records no sound. Allow the camera in Settings, or upload a video instead.',
};

const BROKEN = {
  title: 'The camera did not start',
  detail: 'Another app may be using it. Close this and try again, or upload a video.',
};

export function NoCamera({ isDenied, onChosen, onClose }: NoCameraProps): ReactNode {
  const { openSettings } = useDevice();
  const library = useLibrary(onChosen);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconButton
        label="Close"
        icon="close"
        kind="secondary"
        style={styles.close}
        onPress={onClose}
      />
      <EmptyState icon="videocam-off-outline" tone="neutral" {...(isDenied ? DENIED : BROKEN)}>
        {isDenied && <Button label="Open Settings" onPress={() => void openSettings()} />}
        <Button
          label="Upload a video"
          icon="images"
          kind="secondary"
          busy={library.state.name === 'picking'}
          onPress={library.pick}
        />
        <LibraryProblem state={library.state} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  close: { alignSelf: 'flex-start', margin: space.lg },
});
