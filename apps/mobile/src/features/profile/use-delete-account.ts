import { useApi, type Api } from '@/api/client';
import { statusOf } from '@/api/errors';
import { useDevice } from '@/device/device';
import { useSignInState } from '@/features/auth/sign-in-state';
import { wipeCachedBoards } from '@/features/leaderboard/board-cache';
import { useWipe } from '@/features/queue/use-wipe';

import { useProfile } from './use-profile';

/** Deletes the account on the server, and only then what this phone holds of it. */
export function useDeleteAccount(): () => Promise<void> {
  const api = useApi();
  const { storage, reportError } = useDevice();
  const { id: userId } = useProfile();
  const { forget } = useSignInState();
  const wipeLog = useWipe();

  return async () => {
    await deleteOnServer(api);
    // The account is gone either way, so a failed wipe must not keep its lifter signed in.
    await Promise.all([wipeLog(), wipeCachedBoards(storage, userId)]).catch(reportError);
    await forget('deleted');
  };
}

async function deleteOnServer(api: Api): Promise<void> {
  try {
    await api.delete('/me');
  } catch (error) {
    if (statusOf(error) !== null) throw error;
    // If only the reply was lost, the token went with the account, and a repeat is a 401.
    await api.delete('/me', { validateStatus: (status) => status === 204 || status === 401 });
  }
}
