import { useApi, type Api } from '@/data/api/client';
import { useSignInState } from '@/data/sign-in/sign-in-state';
import { statusOf } from '@/lib/api-errors';

/** Deletes the account on the server. `AccountEraser` then takes it off the phone. */
export function useDeleteAccount(): () => Promise<void> {
  const api = useApi();
  const { setDeletion } = useSignInState();

  return async () => {
    // This shows that the token is good, so a 401 from here on means that the account has gone.
    await api.get('/me');
    try {
      await setDeletion('asking');
      await deleteOnServer(api);
    } catch (error) {
      await setDeletion('unanswered');
      throw error;
    }
    await setDeletion('done');
  };
}

async function deleteOnServer(api: Api): Promise<void> {
  const ask = (): Promise<unknown> =>
    api.delete('/me', { validateStatus: (status) => status === 204 || status === 401 });
  try {
    await ask();
  } catch (error) {
    if (statusOf(error) !== null) throw error;
    // It may be only the reply that was lost.
    await ask();
  }
}
