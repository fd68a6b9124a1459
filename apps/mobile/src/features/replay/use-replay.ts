import {
  setUpSeconds,
  type Finding,
  type RepFeedback,
  type ScoredAnalysis,
} from '@chalkline/shared';
import { useEventListener } from 'expo';
import { useState } from 'react';

import { usePlayback, type Playback } from './use-playback';

/** A rep that loops and, while the video is paused on it, one of its findings. */
interface Selection {
  rep: RepFeedback;
  finding?: Finding;
}

export interface Replay extends Omit<Playback, 'play' | 'pause' | 'seek'> {
  selection: Selection | null;
  togglePlaying: () => void;
  playSet: () => void;
  loopRep: (rep: RepFeedback) => void;
  showFinding: (finding: Finding, rep: RepFeedback) => void;
  pauseAt: (seconds: number) => void;
}

/** Playback in a lifter's terms: the whole set, one rep on a loop, or the moment of a finding. */
export function useReplay({ liftId, reps: [firstRep] }: ScoredAnalysis): Replay {
  // A video opens with the walk to the bar, which nobody wants to watch.
  const setStart = firstRep ? setUpSeconds(firstRep) : 0;
  const { play, pause, seek, ...playback } = usePlayback(liftId, setStart);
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

  useEventListener(video.player, 'timeUpdate', ({ currentTime }) => {
    if (!playing || !selection) return;
    if (currentTime >= selection.rep.endSeconds) seek(setUpSeconds(selection.rep));
  });

  useEventListener(video.player, 'playToEnd', () => {
    if (!playing) return;
    if (selection) {
      seek(setUpSeconds(selection.rep));
      video.player.play();
    } else {
      pauseOn(setStart, null);
    }
  });

  return {
    ...playback,
    selection,
    togglePlaying: () => {
      // Playing on from a finding keeps its rep looping.
      select(selection && { rep: selection.rep });
      if (playing) pause();
      else play();
    },
    playSet: () => playFrom(setStart, null),
    loopRep: (rep) => playFrom(setUpSeconds(rep), { rep }),
    showFinding: (finding, rep) => pauseOn(finding.atSeconds, { rep, finding }),
    pauseAt: (seconds) => pauseOn(seconds, null),
  };
}
