import { showFailure } from '@/components/ui';

/** Waits for a write to the queue. Where it fails, tells the lifter and resolves to false. */
export async function writeToQueue(write: Promise<void>, failureTitle: string): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showFailure({
      title: failureTitle,
      detail: "This phone's storage may be full. Make some room, then try again.",
    });
    return false;
  }
}
