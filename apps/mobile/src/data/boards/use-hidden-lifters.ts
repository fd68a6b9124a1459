import { hiddenLifterSchema, type HiddenLifter } from '@chalkline/shared';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/data/api/client';
import { refetchAfterChange } from '@/data/api/refetch-after-change';

import { BOARDS_KEY, type DatedBoard } from './use-board';

const HIDDEN_KEY = ['hidden-lifters'];
const PATH = '/leaderboard/hidden';

export function useHiddenLifters(): UseQueryResult<HiddenLifter[]> {
  const api = useApi();
  return useQuery({
    queryKey: HIDDEN_KEY,
    queryFn: async () => hiddenLifterSchema.array().parse((await api.get(PATH)).data),
  });
}

export function useHiding(): Record<'hide' | 'show', (lifterId: string) => Promise<void>> {
  const api = useApi();
  const queries = useQueryClient();

  async function refresh(): Promise<void> {
    void refetchAfterChange(queries, BOARDS_KEY);
    await refetchAfterChange(queries, HIDDEN_KEY);
  }

  return {
    async hide(lifterId) {
      await api.put(`${PATH}/${lifterId}`);
      // The boards that are kept on the phone would otherwise show the lifter until refetched.
      queries.setQueriesData<DatedBoard>(
        { queryKey: BOARDS_KEY },
        (board) =>
          board && { ...board, rows: board.rows.filter((row) => row.lifterId !== lifterId) },
      );
      await refresh();
    },

    async show(lifterId) {
      await api.delete(`${PATH}/${lifterId}`);
      await refresh();
    },
  };
}
