import { useApi } from '@/data/api/client';
import { useLogbook } from '@/data/log/logbook-provider';

/** Asks for a lift's kept video to be scored again. The lift's `rescoring` then says so. */
export function useRescore(liftId: string): () => Promise<void> {
  const api = useApi();
  const { copy } = useLogbook();
  return async () => {
    await api.post(`/lifts/${liftId}/analysis`);
    await copy.check(liftId);
  };
}
