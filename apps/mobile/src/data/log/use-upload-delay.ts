import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useLogbook } from './logbook-provider';
import type { LoggedLift } from './logged-lift';

/** Sooner than any call times out, so that a connection which hangs is never met with silence. */
const NO_ANSWER_MS = 8000;

/** `at` is when the next try starts by itself, in milliseconds since 1970. */
export type UploadDelayReason =
  | { kind: 'no-answer' }
  | { kind: 'retrying'; attempt: number; at: number }
  | { kind: 'postponed'; message: string; at: number };

/** Why a filmed set is not moving towards its score, or null while it is. */
export function useUploadDelay({
  id,
  status,
  unsent,
  video,
}: LoggedLift): UploadDelayReason | null {
  const { copy, sender, uploader } = useLogbook();
  const { postponed } = useStore(sender.status);
  const sentShare = useStore(uploader.progress, (shares) => shares[id] ?? 0);
  const { dataUpdatedAt: checkedAt } = useQuery({ ...copy.checkQuery(id), enabled: false });
  const isStalled = useIsUnchangedFor(NO_ANSWER_MS, `${status} ${sentShare} ${checkedAt}`);

  if (unsent && postponed) return { kind: 'postponed', ...postponed };
  const awaitsServer = status !== 'pending_upload' || unsent !== undefined;
  if (awaitsServer) return isStalled ? { kind: 'no-answer' } : null;
  if (!video || video.nextTryAt === 0) return null;
  return video.refusal
    ? { kind: 'postponed', message: video.refusal.message, at: video.nextTryAt }
    : { kind: 'retrying', attempt: video.attempts + 1, at: video.nextTryAt };
}

function useIsUnchangedFor(ms: number, value: string): boolean {
  const [oldValue, setOldValue] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setOldValue(value), ms);
    return () => clearTimeout(timer);
  }, [ms, value]);
  return value === oldValue;
}
