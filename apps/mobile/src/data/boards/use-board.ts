import { boardSchema, localDay, type Board, type BoardQuery } from '@chalkline/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useApi, type Api } from '@/data/api/client';
import { refetchAfterChange } from '@/data/api/refetch-after-change';
import { useLogbook } from '@/data/log/logbook-provider';

export const BOARDS_KEY = ['leaderboard'];

export type BoardChoice = Pick<BoardQuery, 'category' | 'period' | 'verifiedOnly'>;

/** A board with when it was fetched, and the day whose week or month it covers. */
export type DatedBoard = Board & { fetchedAt: string; day: string };

/** So that a board left open follows the sets that others are still logging. */
const POLL_MS = 30_000;

export interface BoardState {
  /** The latest answer, or until there is one, the last that this phone saw. */
  board: DatedBoard | null;
  /** Why the latest attempt failed, if it did. */
  error: Error | null;
  isFetching: boolean;
  /** Asks again, in place of any request that is still unanswered. */
  refresh: () => Promise<unknown>;
}

export function useBoard(choice: BoardChoice): BoardState {
  const api = useApi();
  const queries = useQueryClient();
  const queryKey = [...BOARDS_KEY, choice];
  const { data, error, isFetching } = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchBoard(api, choice, signal),
    // Together, these fetch afresh each time the tab is opened, and never while it is hidden.
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
  useRefreshWhenLogChanges();

  const refresh = (): Promise<unknown> => refetchAfterChange(queries, queryKey);
  return { board: data ?? null, error, isFetching, refresh };
}

/** A set reaches the server some time after it is saved, often with the board already open. */
function useRefreshWhenLogChanges(): void {
  const queries = useQueryClient();
  const { log } = useLogbook();
  useEffect(
    () =>
      log.subscribe((now, before) => {
        if (!before.isComplete || now.lifts === before.lifts) return;
        void refetchAfterChange(queries, BOARDS_KEY);
      }),
    [log, queries],
  );
}

async function fetchBoard(api: Api, choice: BoardChoice, signal: AbortSignal): Promise<DatedBoard> {
  const now = new Date();
  const today = localDay(now);
  const response = await api.get('/leaderboard', { params: { ...choice, today }, signal });
  return { ...boardSchema.parse(response.data), fetchedAt: now.toISOString(), day: today };
}
