import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { createContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/device/device';
import { useProvided } from '@/lib/use-provided';

import type { Logbook } from './logbook';

/** So that the log follows the lifter's other phones. An unchanged log is an empty 304. */
export const LOG_POLL_MS = 15_000;

const LogbookContext = createContext<Logbook | null>(null);

export function useLogbook(): Logbook {
  return useProvided(LogbookContext, 'logbook');
}

/** Keeps an open logbook sending, and up to date, for as long as the lifter is signed in. */
export function LogbookProvider({
  logbook,
  children,
}: PropsWithChildren<{ logbook: Logbook }>): ReactNode {
  useEffect(() => reportConditions(logbook), [logbook]);
  useQuery({ ...logbook.copy.query, staleTime: 0, refetchInterval: LOG_POLL_MS });
  useAwakeWhileUploading(logbook);
  return <LogbookContext value={logbook}>{children}</LogbookContext>;
}

/** A phone that locks stops its upload, which then starts again from the first byte. */
function useAwakeWhileUploading({ log, uploader }: Logbook): void {
  const { keepAwake } = useDevice();
  const isUploading = useStore(log, () => uploader.uploading.length > 0);
  useEffect(() => (isUploading ? keepAwake() : undefined), [isUploading, keepAwake]);
}

/** Returns how to stop. */
function reportConditions(logbook: Logbook): () => void {
  const report = (): void =>
    logbook.setConditions({
      isOnline: onlineManager.isOnline(),
      isInFront: focusManager.isFocused(),
    });
  const stops = [onlineManager.subscribe(report), focusManager.subscribe(report)];
  report();
  return () => stops.forEach((stop) => stop());
}
