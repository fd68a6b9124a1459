import { playbackUrlSchema, type Lift, type PlaybackUrl } from '@chalkline/shared';
import { useQuery, useQueryClient, type QueryState } from '@tanstack/react-query';

import { useApi } from '@/data/api/client';
import { statusOf } from '@/lib/api-errors';

interface PlaybackUrlResult {
  url: string | null;
  isPreparing: boolean;
  isError: boolean;
  /** Drops the URL and asks for another. */
  renew: () => void;
}

const ASK_AGAIN_MS = 1000;
const MINUTE_MS = 60_000;

/** Where a lift's video can be played. It waits for the video, and is renewed before it expires. */
export function usePlaybackUrl({ id, videoKey }: Lift): PlaybackUrlResult {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['playback-url', id, videoKey];
  const { data, isError, failureReason } = useQuery({
    queryKey,
    queryFn: async () => playbackUrlSchema.parse((await api.get(`/lifts/${id}/video-url`)).data),
    retry: (_, error) => isBeingPrepared(error),
    retryDelay: ASK_AGAIN_MS,
    staleTime: ({ state }) => usableMs(state),
    refetchInterval: ({ state }) => usableMs(state),
    gcTime: 0,
  });

  return {
    url: data?.url ?? null,
    isPreparing: isBeingPrepared(failureReason),
    isError,
    renew: () => void queryClient.resetQueries({ queryKey }),
  };
}

/** The server is still making the copy that phones can play. */
export function isBeingPrepared(error: unknown): boolean {
  return statusOf(error) === 409;
}

/** A minute short of its life. The floor stops a phone with a wrong clock asking without end. */
function usableMs({ data, dataUpdatedAt }: QueryState<PlaybackUrl>): number {
  const lifeMs = data ? Date.parse(data.expiresAt) - dataUpdatedAt : 0;
  return Math.max(lifeMs - MINUTE_MS, MINUTE_MS);
}
