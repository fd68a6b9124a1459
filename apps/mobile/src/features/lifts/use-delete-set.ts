import { formatSet, type Lift } from '@chalkline/shared';

import { useLogbook } from '@/data/log/logbook-provider';
import { useProfile } from '@/data/profile/use-profile';
import { useDevice } from '@/device/device';

import { writeToQueue } from './write-to-queue';

/** Asks, then deletes. `leave` closes the screens that show the set. */
export function useDeleteSet(lift: Lift, leave: () => void): () => void {
  const logbook = useLogbook();
  const { confirm } = useDevice();
  const { unit } = useProfile();

  async function askToDelete(): Promise<void> {
    const withIt = lift.status === 'logged' ? '' : ', with its video and analysis';
    const isSure = await confirm({
      title: `Delete ${formatSet(lift, unit)}?`,
      message: `It goes from your log, your records and the leaderboard${withIt}. This cannot be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isSure) return;
    // Leaving comes first, or the screen would say for a moment that the set is missing.
    leave();
    await writeToQueue(logbook.delete(lift.id), 'The set was not deleted');
  }

  return () => void askToDelete();
}
