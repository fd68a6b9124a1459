import type { Lift } from '@chalkline/shared';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useRef, useState } from 'react';

import { usePlaybackUrl } from '@/data/analyses/use-playback-url';

import { REPORT_EVERY_SECONDS } from './use-clock';

export interface Video {
  /** Each playback URL gets a new one. */
  player: VideoPlayer;
  status: 'loading' | 'preparing' | 'ready' | 'failed';
  reload: () => void;
}

/** A lift's video, kept playable. `onLoad` is called for each new player, once it can seek. */
export function useVideo(lift: Lift, onLoad: (player: VideoPlayer) => void): Video {
  const { url, isPreparing, isError, renew } = usePlaybackUrl(lift);
  const player = useVideoPlayer(url, setUpPlayer);
  const [loadedPlayer, setLoadedPlayer] = useState<VideoPlayer>();
  const [failedPlayer, setFailedPlayer] = useState<VideoPlayer>();
  const hasFailedBefore = useRef(false);
  const isLoaded = loadedPlayer === player;

  // iOS can call a player ready before it knows the video's length, and not say so again.
  function noteIfLoaded(status: VideoPlayerStatus): void {
    if (isLoaded || status !== 'readyToPlay' || player.duration <= 0) return;
    setLoadedPlayer(player);
    onLoad(player);
  }

  useEventListener(player, 'sourceLoad', () => noteIfLoaded(player.status));
  useEventListener(player, 'statusChange', ({ status }) => {
    noteIfLoaded(status);
    if (status === 'error') {
      // A URL that worked and then stopped has most likely expired. Twice, it is something else.
      if (isLoaded && !hasFailedBefore.current) renew();
      else setFailedPlayer(player);
      hasFailedBefore.current = true;
    }
  });

  function currentStatus(): Video['status'] {
    if (failedPlayer === player) return 'failed';
    if (isLoaded) return 'ready';
    if (isError) return 'failed';
    return isPreparing ? 'preparing' : 'loading';
  }

  return { player, status: currentStatus(), reload: renew };
}

function setUpPlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = REPORT_EVERY_SECONDS;
  player.muted = true;
  // Even a silent video would otherwise stop the lifter's music on iOS.
  player.audioMixingMode = 'mixWithOthers';
}
