import { useApi, type Api } from '@/data/api/client';
import { useSignInState } from '@/data/sign-in/sign-in-state';
import { refusalOf, statusOf } from '@/lib/api-errors';

/** Deletes the account on the server. `AccountProvider` then takes it off the phone. */
export function useDeleteAccount(): () => Promise<void> {
  const api = useApi();
  const { account, refuse } = useSignInState();

  return async () => {
    try {
      await deleteOnServer(api);
    } catch (error) {
      if (statusOf(error) !== null) throw error;
      // It may be only the reply that was lost.
      await deleteOnServer(api);
    }
    if (account) await refuse(account.token, 'deleted');
  };
}

async function deleteOnServer(api: Api): Promise<void> {
  try {
    await api.delete('/me');
  } catch (error) {
    if (!refusalOf(error)?.accountDeleted) throw error;
  }
}
