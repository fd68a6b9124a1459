import { boardSchema, localDay } from '@chalkline/shared';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi, type Api } from '@/data/api/client';
import { useProfile } from '@/data/profile/use-profile';
import { useDevice } from '@/device/device';

import { cacheBoard, readCachedBoard, type BoardChoice, type DatedBoard } from './board-cache';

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
  const { storage } = useDevice();
  const { id: userId, leaderboardOptIn } = useProfile();

  // Joining or leaving changes the board, so it is fetched again.
  const queryKey = ['leaderboard', choice, { leaderboardOptIn }];

  const cached = useQuery({
    queryKey: [...queryKey, 'cached'],
    queryFn: () => readCachedBoard(storage, userId, choice),
  });
  const live = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const board = await fetchBoard(api, choice, signal);
      // A phone with no room for the copy can still show the board.
      await cacheBoard(storage, userId, choice, board).catch(() => undefined);
      return board;
    },
    // Together, these fetch afresh each time the tab is opened, and never while it is hidden.
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });

  return {
    board: live.data ?? cached.data ?? null,
    error: cached.isPending ? null : live.error,
    refresh: live.refetch,
  };
}

async function fetchBoard(api: Api, choice: BoardChoice, signal: AbortSignal): Promise<DatedBoard> {
  const now = new Date();
  const today = localDay(now);
  const response = await api.get('/leaderboard', { params: { ...choice, today }, signal });
  return { ...boardSchema.parse(response.data), fetchedAt: now.toISOString(), day: today };
}
