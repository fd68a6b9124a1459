import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState, showFailure } from '@/components/ui';
import { useApi } from '@/data/api/client';
import { useDevice } from '@/device/device';
import { useProvided } from '@/lib/use-provided';

import { systemClock } from './clock';
import { Logbook } from './logbook';

const LogbookContext = createContext<Logbook | null>(null);

export function useLogbook(): Logbook {
  return useProvided(LogbookContext, 'logbook');
}

/** Opens an account's logbook, and keeps it sending for as long as the lifter is signed in. */
export function LogbookProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>): ReactNode {
  const http = useApi();
  const queries = useQueryClient();
  const { storage, cache, videoFolder } = useDevice();
  const [opened, setOpened] = useState<Logbook | 'failed'>();
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    const videos = videoFolder(userId);
    const dependencies = { userId, http, queries, storage, cache, videos, clock: systemClock };
    const logbook = new Logbook(dependencies);
    const opening = logbook.open().then(
      (queue) => {
        if (queue === 'set-aside') tellOfUnreadableQueue();
        setOpened(logbook);
      },
      () => setOpened('failed'),
    );
    return () => void opening.then(() => logbook.close());
  }, [userId, http, queries, storage, cache, videoFolder, attempt]);

  useEffect(() => (opened instanceof Logbook ? reportConditions(opened) : undefined), [opened]);

  if (opened === undefined) return null;
  if (opened === 'failed') {
    return (
      <ErrorState
        title="Your log did not open"
        detail="This phone's storage could not be read. Nothing has been changed."
        onRetry={() => setAttempt(attempt + 1)}
      />
    );
  }
  return <LogbookContext value={opened}>{children}</LogbookContext>;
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

function tellOfUnreadableQueue(): void {
  showFailure({
    title: 'Unsent sets could not be read',
    detail: 'Check that your latest sets are in the log.',
  });
}
