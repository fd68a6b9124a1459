import {
  analysisSchema,
  upgradeReport,
  type Lift,
  type ScoredAnalysis,
  type StoredReport,
} from '@chalkline/shared';
import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi, type Api } from '@/data/api/client';

/** The report of an analysed lift. Any other lift, or none, has no data. */
export function useAnalysis(lift: Lift | undefined): UseQueryResult<ScoredAnalysis> {
  return useQuery(analysisQuery(useApi(), lift));
}

export function analysisQuery(api: Api, lift: Lift | undefined): UseQueryOptions<ScoredAnalysis> {
  return {
    queryKey: ['analysis', lift?.id, lift?.analysisId],
    queryFn: lift?.status === 'analysed' ? () => fetchAnalysis(api, lift.id) : skipToken,
    // The copy on the phone's disk may be from an earlier release.
    select: readAnalysis,
    // A stored analysis never changes: a new one has a new id.
    staleTime: Infinity,
  };
}

async function fetchAnalysis(api: Api, liftId: string): Promise<ScoredAnalysis> {
  return readAnalysis((await api.get<StoredReport>(`/lifts/${liftId}/analysis`)).data);
}

function readAnalysis(stored: StoredReport): ScoredAnalysis {
  const analysis = analysisSchema.parse(upgradeReport(stored));
  if (analysis.errorReason !== null) throw new Error('An analysed lift has a failed report.');
  return analysis;
}
