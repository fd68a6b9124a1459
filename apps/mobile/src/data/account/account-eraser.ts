import { useEffect, useEffectEvent } from 'react';

import { eraseCachedBoards } from '@/data/boards/board-cache';
import { useEraseQueryCache } from '@/data/cache/query-cache';
import { useLogbook } from '@/data/log/logbook-provider';
import { useSignInState } from '@/data/sign-in/sign-in-state';
import { useDevice } from '@/device/device';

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
