import { trackSchema, type Lift, type Track } from '@chalkline/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/data/api/client';

export function useTrack({ id, analysisId }: Lift): UseQueryResult<Track> {
  const api = useApi();
  return useQuery({
    queryKey: ['track', id, analysisId],
    queryFn: async () => trackSchema.parse((await api.get(`/lifts/${id}/track`)).data),
    // A track changes only with its analysis.
    staleTime: Infinity,
  });
}
