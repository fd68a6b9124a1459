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

  function keepTake(fileName: string | null): void {
    // Preview still has the take if this fails, and using it reports a full disk.
    void Promise.allSettled([
      logbook.setTake(fileName === null ? undefined : { liftId: lift.id, fileName }),
    ]);
  }

  return <VideoSources onChosen={send} onTake={keepTake} isMain={isMain} />;
}
