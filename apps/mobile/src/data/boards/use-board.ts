import { boardSchema, localDay, type Board, type BoardQuery } from '@chalkline/shared';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi, type Api } from '@/data/api/client';

export type BoardChoice = Pick<BoardQuery, 'category' | 'period'>;

/** A board with when it was fetched, and the day whose week or month it covers. */
export type DatedBoard = Board & { fetchedAt: string; day: string };

/** So that a board left open follows the sets that are still being logged. */
const POLL_MS = 30_000;

export interface BoardState {
  /** The latest answer, or until there is one, the last that this phone saw. */
  board: DatedBoard | null;
  /** Why the latest attempt failed, if it did. */
  error: Error | null;
  refresh: () => Promise<unknown>;
}

export function useBoard(choice: BoardChoice): BoardState {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['leaderboard', choice],
    queryFn: ({ signal }) => fetchBoard(api, choice, signal),
    // Together, these fetch afresh each time the tab is opened, and never while it is hidden.
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
  return { board: data ?? null, error, refresh: refetch };
}

async function fetchBoard(api: Api, choice: BoardChoice, signal: AbortSignal): Promise<DatedBoard> {
  const now = new Date();
  const today = localDay(now);
  const response = await api.get('/leaderboard', { params: { ...choice, today }, signal });
  return { ...boardSchema.parse(response.data), fetchedAt: now.toISOString(), day: today };
}
