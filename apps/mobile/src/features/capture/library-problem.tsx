import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { useDevice } from '@/device/device';

import type { LibraryState } from './use-library';

/** Why the last pick gave no video. */
export function LibraryProblem({ state }: { state: LibraryState }): ReactNode {
  const { openSettings } = useDevice();

  if (state.name === 'refused') {
    return (
      <Notice
        icon="alert-circle"
        tone="danger"
        title="That video cannot be used"
        detail={state.reason}
      />
    );
  }
  if (state.name !== 'denied') return null;
  return (
    <Notice
      icon="images-outline"
      title="Library access is off"
      detail="Let Chalkline see your videos in Settings, then tap Upload again."
    >
      <Button label="Open Settings" onPress={() => void openSettings()} />
    </Notice>
  );
}
