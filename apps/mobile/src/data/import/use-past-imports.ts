import { pastImportSchema, type PastImport } from '@chalkline/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/data/api/client';
import { useLogbook } from '@/data/log/logbook-provider';
import { NotSentError } from '@/lib/api-errors';

const IMPORTS_KEY = ['imports'];

/** The imports that can be undone, newest first. Empty until the server has answered. */
export function usePastImports(): PastImport[] {
  const api = useApi();
  const { data = [] } = useQuery({
    queryKey: IMPORTS_KEY,
    queryFn: async () => pastImportSchema.array().parse((await api.get('/imports')).data),
    staleTime: 0,
  });
  return data;
}

export function useUndoImport(): (importId: string) => Promise<void> {
  const api = useApi();
  const queries = useQueryClient();
  const { copy, log } = useLogbook();
  return async (importId) => {
    // The server spares a filmed set only if it has the video.
    const hasUnsentVideo = log.getState().lifts.some(({ video, videoKey }) => video && !videoKey);
    if (hasUnsentVideo) throw new NotSentError('A video is not sent yet. Send or remove it first.');
    await api.delete(`/imports/${importId}`);
    queries.setQueryData<PastImport[]>(IMPORTS_KEY, (imports) =>
      imports?.filter(({ id }) => id !== importId),
    );
    // If this fails, the log's next poll catches up.
    await Promise.allSettled([copy.refresh()]);
  };
}
