import { setUpSeconds, spanOf, type Finding, type Lift, type RepFeedback } from '@chalkline/shared';
import { clamp } from 'es-toolkit';
import { useEventListener } from 'expo';
import { useState } from 'react';

import type { Transport } from './transport';
import { usePlayback } from './use-playback';
import type { Video } from './use-video';

/** A rep that loops and, while the video is paused on it, one of its findings. */
interface Selection {
  rep: RepFeedback;
  finding?: Finding;
}

export interface Replay extends Transport {
  lift: Lift;
  reps: RepFeedback[];
  video: Video;
  selection: Selection | null;
  playSet: () => void;
  loopRep: (rep: RepFeedback) => void;
  showFinding: (finding: Finding, rep: RepFeedback) => void;
}

/** Playback in a lifter's terms: the whole set, one rep on a loop, or the moment of a finding. */
export function useReplay(lift: Lift, reps: RepFeedback[], startSeconds = 0): Replay {
  const span = spanOf(reps);
  const withinSet = (seconds: number): number => clamp(seconds, span.fromSeconds, span.toSeconds);
  const { play, playOn, pause, seek, ...playback } = usePlayback(lift, withinSet(startSeconds));
  const [selection, select] = useState<Selection | null>(null);
  const { playing, video } = playback;

  function playFrom(seconds: number, selected: Selection | null): void {
    select(selected);
    seek(seconds);
    play();
  }

  function pauseOn(seconds: number, selected: Selection | null): void {
    select(selected);
    pause();
    seek(seconds);
  }

  function onEnd(): void {
    if (!playing) return;
    if (selection) {
      seek(setUpSeconds(selection.rep));
      playOn();
    } else {
      pauseOn(span.fromSeconds, null);
    }
  }

  useEventListener(video.player, 'playToEnd', onEnd);
  useEventListener(video.player, 'timeUpdate', ({ currentTime }) => {
    if (currentTime >= (selection?.rep.endSeconds ?? span.toSeconds)) onEnd();
  });

  return {
    ...playback,
    lift,
    reps,
    span,
    selection,
    togglePlaying: () => {
      // Playing on from a finding keeps its rep looping.
      select(selection && { rep: selection.rep });
      if (playing) pause();
      else play();
    },
    playSet: () => playFrom(span.fromSeconds, null),
    loopRep: (rep) => playFrom(setUpSeconds(rep), { rep }),
    showFinding: (finding, rep) => pauseOn(finding.atSeconds, { rep, finding }),
    pauseAt: (seconds) => pauseOn(withinSet(seconds), null),
  };
}
