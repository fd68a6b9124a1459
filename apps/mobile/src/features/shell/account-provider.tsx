import type { SignedIn } from '@chalkline/shared';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState, showFailure } from '@/components/ui';
import { Account } from '@/data/account/account';
import { ApiContext, createApi } from '@/data/api/client';
import { systemClock } from '@/data/log/clock';
import { LogbookProvider } from '@/data/log/logbook-provider';
import { useSignInState } from '@/data/sign-in/sign-in-state';
import { useDevice } from '@/device/device';

const UNREADABLE_QUEUE = {
  title: 'Unsent sets could not be read',
  detail: 'Check that your latest sets are in the log.',
};

/** Opens an account's data for the screens inside, and erases it once the account is deleted. */
export function AccountProvider({
  userId,
  token,
  children,
}: PropsWithChildren<SignedIn>): ReactNode {
  const { apiUrl, storage, cache, videoFolder, csvFiles, clipFiles, reportError } = useDevice();
  const { isDeleted, refuse, forget } = useSignInState();
  const [account, setAccount] = useState<Account | 'failed'>();
  const [attempt, setAttempt] = useState(1);

  const http = useMemo(
    () =>
      createApi({
        baseUrl: apiUrl,
        token,
        onUnauthorised: (reason) => void refuse(token, reason),
        onFault: reportError,
      }),
    [apiUrl, token, refuse, reportError],
  );

  useEffect(() => {
    const videos = videoFolder(userId);
    const opening = new Account({ userId, http, storage, cache, videos, clock: systemClock });
    const opened = opening.open().then(
      (queue) => {
        if (queue === 'set-aside') showFailure(UNREADABLE_QUEUE);
        setAccount(opening);
      },
      () => setAccount('failed'),
    );
    return () => void opened.then(() => opening.close());
  }, [userId, http, storage, cache, videoFolder, attempt]);

  useEffect(() => {
    if (!isDeleted || !(account instanceof Account)) return;
    // The account is gone either way, so a failure here must not keep its lifter signed in.
    void Promise.all([account.erase(), csvFiles.erase(), clipFiles.erase()])
      .catch(reportError)
      .then(() => forget('deleted'));
  }, [isDeleted, account, csvFiles, clipFiles, reportError, forget]);

  if (account === undefined) return null;
  if (account === 'failed') {
    return (
      <ErrorState
        title="Your log did not open"
        detail="This phone's storage could not be read. Nothing has been changed."
        onRetry={() => setAttempt(attempt + 1)}
      />
    );
  }
  return (
    <ApiContext value={http}>
      <QueryClientProvider client={account.queries}>
        <LogbookProvider logbook={account.logbook}>{children}</LogbookProvider>
      </QueryClientProvider>
    </ApiContext>
  );
}
