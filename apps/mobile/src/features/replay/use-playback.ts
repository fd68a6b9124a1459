import type { Lift } from '@chalkline/shared';
import { useEventListener } from 'expo';
import { useFocusEffect } from 'expo-router';
import type { VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useClock } from './use-clock';
import { useVideo, type Video } from './use-video';

export interface Playback {
  video: Video;
  /** The moment on screen, for the UI thread. */
  seconds: SharedValue<number>;
  /** What the lifter asked for. The player itself also stops to seek and to buffer. */
  playing: boolean;
  /** 1 is the speed that it was filmed at. */
  rate: number;
  play: () => void;
  pause: () => void;
  seek: (seconds: number) => void;
  setRate: (rate: number) => void;
  /** Plays on at a multiple of `rate`, which keeps a video in step with another. */
  playOn: (factor?: number) => void;
  /** How long one frame lasts. */
  frameSeconds: () => number;
  /** Tells the player that many seeks are coming, or that they have ended. */
  setScrubbing: (scrubbing: boolean) => void;
}

/** For a video that does not state its own. */
const USUAL_FRAMES_PER_SECOND = 30;

/** A video and a clock in step with it. What is asked before it loads is done once it has. */
export function usePlayback(lift: Lift, startSeconds: number): Playback {
  const [playing, setPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  const scrubbing = useRef(false);
  const clock = useClock(startSeconds);
  const video = useVideo(lift, (loaded) => seekPlayer(loaded, clock.seconds.get()));
  const { player } = video;
  const ready = video.status === 'ready';

  useEffect(() => {
    if (!ready) return;
    if (playing) playAtRate(player, rate);
    else player.pause();
  }, [player, ready, playing, rate]);

  function followPlayer(seconds: number, moving: boolean): void {
    if (ready && !scrubbing.current) clock.set(seconds, moving ? rate : 0);
  }
  useEventListener(player, 'timeUpdate', (now) => followPlayer(now.currentTime, player.playing));
  useEventListener(player, 'playingChange', (now) =>
    followPlayer(player.currentTime, now.isPlaying),
  );

  // Playing ends when the screen is covered or the app is left.
  useFocusEffect(
    useCallback(() => {
      const appState = AppState.addEventListener('change', () => setPlaying(false));
      return () => {
        appState.remove();
        setPlaying(false);
      };
    }, []),
  );

  return {
    video,
    seconds: clock.seconds,
    playing,
    rate,
    setRate,
    playOn: (factor = 1) => {
      if (ready && playing) playAtRate(player, rate * factor);
    },
    frameSeconds: () => 1 / (player.videoTrack?.frameRate ?? USUAL_FRAMES_PER_SECOND),
    play: () => setPlaying(true),
    pause: () => {
      // At once, or the video would run on past a seek that follows.
      if (ready) player.pause();
      setPlaying(false);
    },
    seek: (seconds) => {
      clock.set(seconds, 0);
      if (ready) seekPlayer(player, seconds);
    },
    setScrubbing: (enabled) => {
      scrubbing.current = enabled;
      setScrubbingMode(player, enabled);
    },
  };
}

function seekPlayer(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

/** On iOS, setting the rate starts a paused video, so it is only ever set together with playing. */
function playAtRate(player: VideoPlayer, rate: number): void {
  player.playbackRate = rate;
  player.play();
}

function setScrubbingMode(player: VideoPlayer, scrubbingModeEnabled: boolean): void {
  player.scrubbingModeOptions = { scrubbingModeEnabled };
}
