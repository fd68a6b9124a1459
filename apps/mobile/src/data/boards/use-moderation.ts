import { sanctionSchema, type RowReport, type Sanction } from '@chalkline/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/data/api/client';
import { refetchAfterChange } from '@/data/api/refetch-after-change';
import { PROFILE_KEY } from '@/data/profile/use-profile';

const SANCTIONS_KEY = ['sanctions'];

export function useSendReport(): (report: RowReport) => Promise<unknown> {
  const api = useApi();
  return (report) => api.post('/leaderboard/reports', report);
}

/** What the operator has done to this lifter's rows. Empty until the server has answered. */
export function useSanctions(): Sanction[] {
  const api = useApi();
  const queries = useQueryClient();

  async function fetchSanctions(): Promise<Sanction[]> {
    const sanctions = sanctionSchema.array().parse((await api.get('/leaderboard/sanctions')).data);
    const hasNewName = sanctions.some(({ kind, seen }) => kind === 'name-reset' && !seen);
    if (hasNewName) await refetchAfterChange(queries, PROFILE_KEY);
    return sanctions;
  }

  const query = { queryKey: SANCTIONS_KEY, queryFn: fetchSanctions, enabled: useIsFocused() };
  return useQuery(query).data ?? [];
}

export function useMarkSanctionSeen(): (id: string) => Promise<void> {
  const api = useApi();
  const queries = useQueryClient();
  return async (id) => {
    await api.post(`/leaderboard/sanctions/${id}/seen`);
    await refetchAfterChange(queries, SANCTIONS_KEY);
  };
}
