import { analysisSchema, type Lift, type ScoredAnalysis } from '@chalkline/shared';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi, type Api } from '@/api/client';
import { KEPT_OFFLINE } from '@/api/query-cache';

/** The scores of an analysed lift. Any other lift, or none, has no data. */
export function useAnalysis(lift: Lift | undefined): UseQueryResult<ScoredAnalysis> {
  const api = useApi();
  return useQuery({
    queryKey: ['analysis', lift?.id, lift?.analysisId],
    queryFn: lift?.status === 'analysed' ? () => fetchAnalysis(api, lift.id) : skipToken,
    // A stored analysis never changes: a new one has a new id.
    staleTime: Infinity,
    ...KEPT_OFFLINE,
  });
}

async function fetchAnalysis(api: Api, liftId: string): Promise<ScoredAnalysis> {
  const analysis = analysisSchema.parse((await api.get(`/lifts/${liftId}/analysis`)).data);
  if (analysis.errorReason !== null) throw new Error('An analysed lift has no scores.');
  return analysis;
}
