import { MAX_VIDEO_SECONDS } from '@chalkline/shared';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { AppState } from 'react-native';

import type { Beep } from '@/device/beeps';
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

/** Each of the last seconds is beeped, both before the start and before the limit. */
const BEEPED_SECONDS = 5;

/** A long countdown also beeps this often, so that the lifter knows that it is running. */
const COUNTDOWN_BEEP_EVERY_SECONDS = 5;

function isBeeped(phase: RecordingPhase, secondsLeft: number): boolean {
  if (secondsLeft <= BEEPED_SECONDS) return secondsLeft > 0;
  return phase === 'counting-down' && secondsLeft % COUNTDOWN_BEEP_EVERY_SECONDS === 0;
}

/** The countdown and the recording. They are beeped, since the lifter cannot see the screen. */
export function useRecording(
  recorder: RefObject<Recorder | null>,
  onRecorded: (uri: string) => Promise<void>,
  beep: Beep,
): Recording {
  const [phase, setPhase] = useState<RecordingPhase>('ready');
  const [secondsLeft, setSecondsLeft] = useState(0);
  const isIdle = phase === 'ready' || phase === 'interrupted';

  async function record(): Promise<void> {
    setPhase('recording');
    setSecondsLeft(MAX_VIDEO_SECONDS);
    beep('start');
    try {
      if (recorder.current) await onRecorded(await recorder.current.record());
      setPhase('ready');
    } catch {
      setPhase('interrupted');
    }
    beep('end');
  }

  const tick = useEffectEvent(() => {
    const left = Math.max(0, secondsLeft - 1);
    setSecondsLeft(left);
    if (isBeeped(phase, left)) beep('tick');
    if (phase === 'counting-down' && left === 0) void record();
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
        beep('tick');
      }
    },
    stop: () => (phase === 'recording' ? recorder.current?.stop() : setPhase('ready')),
  };
}
