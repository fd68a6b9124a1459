import type { Lift } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { useTrack } from '@/data/analyses/use-track';
import { useOnline } from '@/data/api/connectivity';

export function VideoUnavailable({ onRetry }: { onRetry: () => void }): ReactNode {
  const title = useOnline() ? 'The video did not load' : 'The video needs a connection';
  return (
    <Notice
      icon="videocam-off-outline"
      title={title}
      detail="Your scores and coaching do not need it."
    >
      <Button label="Load the video" kind="quiet" onPress={onRetry} />
    </Notice>
  );
}

/** Says why a video plays bare. */
export function DrawingUnavailable({ lift }: { lift: Lift }): ReactNode {
  const { isError, refetch } = useTrack(lift);
  if (!isError) return null;
  return (
    <Notice
      icon="body-outline"
      title="The drawing did not load"
      detail="The video plays without it."
    >
      <Button label="Load the drawing" kind="quiet" onPress={() => void refetch()} />
    </Notice>
  );
}
