import { trackSchema, type Track } from '@chalkline/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/data/api/client';

/** An analysed lift keeps its video, so its track never changes. */
export function useTrack(liftId: string): UseQueryResult<Track> {
  const api = useApi();
  return useQuery({
    queryKey: ['track', liftId],
    queryFn: async () => trackSchema.parse((await api.get(`/lifts/${liftId}/track`)).data),
    staleTime: Infinity,
  });
}
