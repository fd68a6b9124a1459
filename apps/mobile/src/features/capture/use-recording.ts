import { MAX_VIDEO_SECONDS } from '@chalkline/shared';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { AppState } from 'react-native';

import type { Recorder } from '@/device/camera';

export type RecordingPhase = 'ready' | 'counting-down' | 'recording' | 'interrupted';

export interface Recording {
  phase: RecordingPhase;
  isIdle: boolean;
  /** Of the start delay while counting down, and of the video's limit while recording. */
  secondsLeft: number;
  start: (delaySeconds: number) => void;
  stop: () => void;
}

export function useRecording(
  recorder: RefObject<Recorder | null>,
  onRecorded: (uri: string) => Promise<void>,
): Recording {
  const [phase, setPhase] = useState<RecordingPhase>('ready');
  const [secondsLeft, setSecondsLeft] = useState(0);
  const isIdle = phase === 'ready' || phase === 'interrupted';

  async function record(): Promise<void> {
    setPhase('recording');
    setSecondsLeft(MAX_VIDEO_SECONDS);
    try {
      if (recorder.current) await onRecorded(await recorder.current.record());
      setPhase('ready');
    } catch {
      setPhase('interrupted');
    }
  }

  const tick = useEffectEvent(() => {
    if (phase === 'counting-down' && secondsLeft <= 1) void record();
    else setSecondsLeft(Math.max(0, secondsLeft - 1));
  });

  useEffect(() => {
    if (isIdle) return;
    const ticks = setInterval(tick, 1000);
    // Back from a phone call, the lifter is no longer at the bar.
    const onLeaving = AppState.addEventListener('change', () => {
      if (phase === 'counting-down') setPhase('ready');
    });
    return () => {
      clearInterval(ticks);
      onLeaving.remove();
    };
  }, [phase, isIdle]);

  return {
    phase,
    isIdle,
    secondsLeft,
    start: (delaySeconds) => {
      if (delaySeconds === 0) {
        void record();
      } else {
        setPhase('counting-down');
        setSecondsLeft(delaySeconds);
      }
    },
    stop: () => (phase === 'recording' ? recorder.current?.stop() : setPhase('ready')),
  };
}
