import { localDay, type Day } from '@chalkline/shared';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

/** The lifter's own today. A tab stays mounted for days, so this follows midnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => localDay(new Date()));
}

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}
