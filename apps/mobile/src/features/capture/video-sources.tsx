import type { Variant } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, ButtonRow } from '@/components/ui';

import { LibraryProblem } from './library-problem';
import { RecordModal } from './record-modal';
import { useLibrary } from './use-library';

interface VideoSourcesProps {
  /** Of the set to be filmed, whose cue the camera shows. */
  variant: Variant;
  /** Given a video that is now kept on this phone. */
  onChosen: (fileName: string) => void;
  /** Given a recording as soon as it is made, before the lifter chooses it. */
  onTake: (fileName: string) => void;
  /** Given a recording that the lifter has discarded. */
  onRetake: (fileName: string) => void;
  /** Whether Record is the screen's main action. */
  isMain?: boolean;
}

/** Record and Upload. The camera opens over the screen, so whatever was typed there stays. */
export function VideoSources({
  onChosen,
  isMain = false,
  ...recording
}: VideoSourcesProps): ReactNode {
  const [isCameraOpen, setCameraOpen] = useState(false);
  const library = useLibrary(onChosen);

  return (
    <>
      <ButtonRow>
        <Button
          label="Record"
          icon="videocam"
          kind={isMain ? 'main' : 'secondary'}
          onPress={() => {
            Keyboard.dismiss();
            setCameraOpen(true);
          }}
        />
        <Button
          label="Upload"
          icon="images"
          kind="secondary"
          busy={library.state.name === 'picking'}
          onPress={library.pick}
        />
      </ButtonRow>
      <LibraryProblem state={library.state} />
      {isCameraOpen && (
        <RecordModal
          {...recording}
          onClose={() => setCameraOpen(false)}
          onChosen={(fileName) => {
            setCameraOpen(false);
            onChosen(fileName);
          }}
        />
      )}
    </>
  );
}
