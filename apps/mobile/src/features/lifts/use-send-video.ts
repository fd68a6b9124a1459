import { useLogbook } from '@/data/log/logbook-provider';
import { hasVideoOnServer, type LoggedLift } from '@/data/log/logged-lift';
import { useDevice } from '@/device/device';

import { writeToQueue } from './write-to-queue';

/** Queues a kept video for a lift that is already in the log, in place of any that it has. */
export function useSendVideo(lift: LoggedLift, onQueued?: () => void): (fileName: string) => void {
  const logbook = useLogbook();
  const { confirm } = useDevice();

  async function queue(fileName: string): Promise<void> {
    if (hasVideoOnServer(lift)) await logbook.removeVideo(lift.id);
    await logbook.sendVideo(lift.id, fileName);
  }

  async function send(fileName: string): Promise<void> {
    const question = {
      title: 'Replace the video?',
      message: 'The old video and its score are deleted. This cannot be undone.',
      confirmLabel: 'Replace',
    };
    if (hasVideoOnServer(lift) && !(await confirm(question))) return;
    if (await writeToQueue(queue(fileName), 'The video was not added')) onQueued?.();
  }

  return (fileName) => void send(fileName);
}
