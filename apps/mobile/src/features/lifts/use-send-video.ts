import { useLogbook } from '@/data/log/logbook-provider';
import { isAwaitingResult, type LoggedLift } from '@/data/log/logged-lift';
import type { Question } from '@/device/confirm';
import { useDevice } from '@/device/device';

import { writeToQueue } from './write-to-queue';

const REPLACE: Question = {
  title: 'Replace the video?',
  message: 'The old video and any score are deleted. This cannot be undone.',
  confirmLabel: 'Replace',
};

/** Queues a kept video for a lift that is already in the log, in place of any that it has. */
export function useSendVideo(lift: LoggedLift, onQueued?: () => void): (fileName: string) => void {
  const logbook = useLogbook();
  const { confirm } = useDevice();
  // A video that is on its way counts, since the server may have it already.
  const isReplacing = lift.status === 'analysed' || isAwaitingResult(lift);

  async function send(fileName: string): Promise<void> {
    if (isReplacing && !(await confirm(REPLACE))) return;
    const write = isReplacing
      ? logbook.replaceVideo(lift.id, fileName)
      : logbook.sendVideo(lift.id, fileName);
    if (await writeToQueue(write, 'The video was not added')) onQueued?.();
  }

  return (fileName) => void send(fileName);
}
