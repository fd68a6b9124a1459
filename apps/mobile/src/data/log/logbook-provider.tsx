import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useProvided } from '@/lib/use-provided';

import type { Logbook } from './logbook';

const LogbookContext = createContext<Logbook | null>(null);

export function useLogbook(): Logbook {
  return useProvided(LogbookContext, 'logbook');
}

/** Keeps an open logbook sending for as long as the lifter is signed in. */
export function LogbookProvider({
  logbook,
  children,
}: PropsWithChildren<{ logbook: Logbook }>): ReactNode {
  useEffect(() => reportConditions(logbook), [logbook]);
  return <LogbookContext value={logbook}>{children}</LogbookContext>;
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
