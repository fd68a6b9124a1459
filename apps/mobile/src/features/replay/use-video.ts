import { playbackUrlSchema, type PlaybackUrl } from '@chalkline/shared';
import { useQuery, useQueryClient, type QueryState } from '@tanstack/react-query';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useState } from 'react';

import { useApi } from '@/api/client';
import { statusOf } from '@/api/errors';

import { REPORT_EVERY_SECONDS } from './use-clock';

export interface Video {
  /** Each playback URL gets a new one. */
  player: VideoPlayer;
  /** `preparing` lasts while the server makes the copy that phones can play. */
  status: 'loading' | 'preparing' | 'ready' | 'failed';
  /** 0 until the video has first loaded. */
  durationSeconds: number;
  reload: () => void;
}

const ASK_AGAIN_MS = 1000;
const MINUTE_MS = 60_000;

/** A lift's video, kept playable. `onLoad` is called for each new player, once it can seek. */
export function useVideo(liftId: string, onLoad: (player: VideoPlayer) => void): Video {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['playback-url', liftId];
  const { data, isError, failureReason } = useQuery({
    queryKey,
    queryFn: async () =>
      playbackUrlSchema.parse((await api.get(`/lifts/${liftId}/video-url`)).data),
    retry: (_, error) => isBeingPrepared(error),
    retryDelay: ASK_AGAIN_MS,
    staleTime: ({ state }) => usableMs(state),
    refetchInterval: ({ state }) => usableMs(state),
    gcTime: 0,
  });
  const reload = (): void => void queryClient.resetQueries({ queryKey });

  const player = useVideoPlayer(data?.url ?? null, setUpPlayer);
  const [loaded, setLoaded] = useState<{ player: VideoPlayer; durationSeconds: number }>();
  const [failedPlayer, setFailedPlayer] = useState<VideoPlayer>();
  const isLoaded = loaded?.player === player;

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay' && !isLoaded) {
      setLoaded({ player, durationSeconds: player.duration });
      onLoad(player);
    }
    // A URL that worked and then stopped has most likely expired.
    if (status === 'error' && isLoaded) reload();
    if (status === 'error' && !isLoaded) setFailedPlayer(player);
  });

  function currentStatus(): Video['status'] {
    if (isLoaded) return 'ready';
    if (isError || failedPlayer === player) return 'failed';
    return isBeingPrepared(failureReason) ? 'preparing' : 'loading';
  }

  return { player, status: currentStatus(), durationSeconds: loaded?.durationSeconds ?? 0, reload };
}

function isBeingPrepared(error: unknown): boolean {
  return statusOf(error) === 409;
}

/** A URL is renewed a minute early. The floor stops a phone with a wrong clock asking without end. */
function usableMs({ data, dataUpdatedAt }: QueryState<PlaybackUrl>): number {
  const lifeMs = data ? Date.parse(data.expiresAt) - dataUpdatedAt : 0;
  return Math.max(lifeMs - MINUTE_MS, MINUTE_MS);
}

function setUpPlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = REPORT_EVERY_SECONDS;
  player.muted = true;
  // Even a silent video would otherwise stop the lifter's music on iOS.
  player.audioMixingMode = 'mixWithOthers';
}
