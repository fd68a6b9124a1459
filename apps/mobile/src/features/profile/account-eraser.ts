import { useEffect, useEffectEvent } from 'react';

import { useEraseQueryCache } from '@/api/query-cache';
import { useDevice } from '@/device/device';
import { useSignInState } from '@/features/auth/sign-in-state';
import { eraseCachedBoards } from '@/features/leaderboard/board-cache';
import { useLogbook } from '@/features/queue/logbook-provider';

/** Once the server has deleted the account, removes all that this phone holds of it. */
export function AccountEraser({ userId }: { userId: string }): null {
  const { storage, csvFiles, reportError } = useDevice();
  const { deletion, forget } = useSignInState();
  const logbook = useLogbook();
  const eraseQueryCache = useEraseQueryCache();

  const erase = useEffectEvent(async () => {
    // The account is gone either way, so a failure here must not keep its lifter signed in.
    await Promise.all([
      logbook.erase(),
      eraseQueryCache(),
      eraseCachedBoards(storage, userId),
      csvFiles.erase(),
    ]).catch(reportError);
    await forget('deleted');
  });

  useEffect(() => {
    if (deletion === 'done') void erase();
  }, [deletion]);

  return null;
}
