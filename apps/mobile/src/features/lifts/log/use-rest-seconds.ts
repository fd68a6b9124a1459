import { localDay, type Lift } from '@chalkline/shared';
import { differenceInSeconds, minutesToSeconds } from 'date-fns';
import { useSyncExternalStore } from 'react';

/** After this long, the session is over. */
const LONGEST_REST_SECONDS = minutesToSeconds(30);

type TimedSet = Pick<Lift, 'performedAt' | 'createdAt'>;

/** The time since the latest set, or null where the lifter is not training. */
export function useRestSeconds(lastSet: TimedSet | undefined): number | null {
  return useSyncExternalStore(everySecond, () => (lastSet ? restSeconds(lastSet) : null));
}

function restSeconds({ performedAt, createdAt }: TimedSet): number | null {
  // A set that was written down on a later day says nothing of when it was lifted.
  if (performedAt !== localDay(new Date(createdAt))) return null;
  const seconds = differenceInSeconds(Date.now(), createdAt);
  return seconds >= 0 && seconds < LONGEST_REST_SECONDS ? seconds : null;
}

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}
