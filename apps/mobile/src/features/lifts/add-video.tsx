import type { ReactNode } from 'react';

import { useLogbook } from '@/data/log/logbook-provider';
import type { LoggedLift } from '@/data/log/logged-lift';
import { VideoSources } from '@/features/capture/video-sources';

import { useSendVideo } from './use-send-video';

interface AddVideoProps {
  lift: LoggedLift;
  isMain?: boolean;
  onQueued?: () => void;
}

/** Record and Upload for a saved set. A recording is kept from the moment that it is made. */
export function AddVideo({ lift, isMain, onQueued }: AddVideoProps): ReactNode {
  const logbook = useLogbook();
  const send = useSendVideo(lift, onQueued);

  // Preview still has the take if a write fails, and using it reports a full disk.
  return (
    <VideoSources
      variant={lift.variant}
      isMain={isMain}
      onTake={(fileName) =>
        void Promise.allSettled([logbook.keepTake({ liftId: lift.id, fileName })])
      }
      onRetake={(fileName) => void Promise.allSettled([logbook.discardTake(fileName)])}
      onChosen={send}
    />
  );
}
