import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Log } from './logbook';
import { useLogbook } from './logbook-provider';
import type { LoggedLift } from './logged-lift';

export interface LogResult extends Log {
  /** A failed refresh is no error while there is a copy to show. */
  status: 'loading' | 'error' | 'ready';
  error: Error | null;
  refresh: () => Promise<void>;
}

/** The lifter's log with unsent changes applied. It is worked out once, for every screen. */
export function useLog(): LogResult {
  const { log, copy } = useLogbook();
  const current = useStore(log);
  const { error } = useQuery(copy.query);
  const withoutCopy = error ? 'error' : 'loading';
  return {
    ...current,
    status: current.isComplete ? 'ready' : withoutCopy,
    error,
    refresh: () => copy.refresh(),
  };
}

export function useLift(id: string): LoggedLift | undefined {
  return useLog().lifts.find((lift) => lift.id === id);
}

export function useUnsentCount(): number {
  return useStore(useLogbook().log, ({ unsentCount }) => unsentCount);
}

export function useUploadPercent(liftId: string): number {
  return useStore(useLogbook().uploader.progress, (sent) => Math.floor((sent[liftId] ?? 0) * 100));
}
