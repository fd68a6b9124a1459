import { useLogbook } from '@/data/log/logbook-provider';

import { writeToQueue } from './write-to-queue';

/** Queues a kept video for a lift that is already in the log. */
export function useSendVideo(liftId: string, onQueued?: () => void): (fileName: string) => void {
  const logbook = useLogbook();
  return (fileName) => {
    const write = logbook.sendVideo(liftId, fileName);
    void writeToQueue(write, 'The video was not added').then((isQueued) => {
      if (isQueued) onQueued?.();
    });
  };
}
