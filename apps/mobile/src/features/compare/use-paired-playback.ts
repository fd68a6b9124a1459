import type { Lift, RepFeedback } from '@chalkline/shared';
import { clamp } from 'es-toolkit';
import { useEventListener } from 'expo';
import { useEffect, useEffectEvent } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Transport } from '@/features/replay/transport';
import { usePlayback, type Playback } from '@/features/replay/use-playback';
import { catchUpFactor, sharedSpan } from '@/lib/compare/alignment';

interface Side {
  lift: Lift;
  rep: RepFeedback;
}

interface PairedPlayback extends Transport {
  left: Playback;
  right: Playback;
}

/** Two reps on a loop, in step. Its time is in seconds from lift-off. */
export function usePairedPlayback(leftSide: Side, rightSide: Side): PairedPlayback {
  const left = useRepPlayback(leftSide);
  const right = useRepPlayback(rightSide);
  const both = [left, right];
  const span = sharedSpan(left.rep, right.rep);
  // The longer pull keeps the time, since the other's video may end first.
  const [leader, follower] =
    left.rep.pullSeconds >= right.rep.pullSeconds ? [left, right] : [right, left];
  const {
    seconds: leaderSeconds,
    rep: { startSeconds: liftOff },
  } = leader;
  const seconds = useDerivedValue(() => leaderSeconds.get() - liftOff);

  function seek(sinceLiftOff: number): void {
    for (const side of both) side.seek(side.rep.startSeconds + sinceLiftOff);
  }

  function restart(): void {
    seek(span.fromSeconds);
    for (const side of both) side.playOn();
  }

  const onOtherReps = useEffectEvent(() => seek(0));
  useEffect(() => onOtherReps(), [left.rep, right.rep]);

  useEventListener(leader.video.player, 'playToEnd', () => leader.playing && restart());
  useEventListener(leader.video.player, 'timeUpdate', () => {
    if (!leader.playing) return;
    const now = leader.video.player.currentTime - liftOff;
    const { currentTime, playing } = follower.video.player;
    if (now >= span.toSeconds) restart();
    else if (playing) follower.playOn(catchUpFactor(follower.rep.startSeconds + now - currentTime));
  });

  return {
    left,
    right,
    span,
    seconds,
    playing: leader.playing,
    rate: leader.rate,
    frameSeconds: leader.frameSeconds,
    setRate: (rate) => both.forEach((side) => side.setRate(rate)),
    setScrubbing: (scrubbing) => both.forEach((side) => side.setScrubbing(scrubbing)),
    togglePlaying: () => {
      const canPlay = !leader.playing && both.every(({ video }) => video.status === 'ready');
      both.forEach((side) => (canPlay ? side.play() : side.pause()));
      // Two players never stop on quite the same moment.
      seek(seconds.get());
    },
    pauseAt: (sinceLiftOff) => {
      both.forEach((side) => side.pause());
      seek(clamp(sinceLiftOff, span.fromSeconds, span.toSeconds));
    },
  };
}

function useRepPlayback({ lift, rep }: Side): Playback & { rep: RepFeedback } {
  return { ...usePlayback(lift, rep.startSeconds), rep };
}
