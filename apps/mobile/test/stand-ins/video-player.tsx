import { EventEmitter } from 'node:events';

import { useEffect, useEffectEvent, useMemo } from 'react';

/** The player of the latest screen to show a video. */
export const nowShowing: { player?: TestPlayer } = {};

/** Every player that a screen holds, the oldest first. */
export const players = new Set<TestPlayer>();

/** Stands in for expo-video's player. It really fetches its URL, but time passes only when told. */
export class TestPlayer {
  private events = new EventEmitter();
  status = 'idle';
  playing = false;
  playbackRate = 1;
  currentTime = 0;
  duration = 10;

  constructor(public uri: string | null) {}

  addListener(event: string, listener) {
    this.events.on(event, listener);
    return { remove: () => this.events.off(event, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async load() {
    if (this.uri === null) return;
    const isThere = !this.uri.startsWith('http') || (await canFetch(this.uri));
    this.setStatus(isThere ? 'readyToPlay' : 'error');
  }

  learnLength(duration: number) {
    this.duration = duration;
    this.events.emit('sourceLoad', { duration });
  }

  reach(seconds: number) {
    this.currentTime = seconds;
    this.events.emit('timeUpdate', { currentTime: seconds });
  }

  reachEnd() {
    this.currentTime = this.duration;
    this.setPlaying(false);
    this.events.emit('playToEnd');
  }

  setStatus(status: string) {
    this.status = status;
    this.events.emit('statusChange', { status });
  }

  private setPlaying(isPlaying: boolean) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.events.emit('playingChange', { isPlaying });
  }
}

function canFetch(uri: string): Promise<boolean> {
  return fetch(uri, { method: 'HEAD' }).then(
    (reply) => reply.ok,
    () => false,
  );
}

export function useVideoPlayer(uri: string | null, setUp?: (player: TestPlayer) => void) {
  const player = useMemo(() => new TestPlayer(uri), [uri]);
  const start = useEffectEvent(() => setUp?.(player));
  useEffect(() => {
    nowShowing.player = player;
    players.add(player);
    start();
    void player.load();
    return () => {
      players.delete(player);
      if (nowShowing.player === player) nowShowing.player = undefined;
    };
  }, [player]);
  return player;
}

export const VideoView = jest.fn(() => null);
