import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** How often the player is asked to say where it is. */
export const REPORT_EVERY_SECONDS = 0.1;

/** Enough to ride out a late report, and little enough that a stalled video is not outrun. */
const RUN_ON_SECONDS = 3 * REPORT_EVERY_SECONDS;

export interface Clock {
  /** The moment on screen, for the UI thread. */
  seconds: SharedValue<number>;
  /** Sets the time, from which the clock runs on at `rate`. At 0 it stands still. */
  set: (seconds: number, rate: number) => void;
}

/** The video's time on every frame of the screen, between the player's occasional reports. */
export function useClock(startSeconds: number): Clock {
  const seconds = useSharedValue(startSeconds);

  function set(now: number, rate: number): void {
    seconds.set(now);
    if (rate === 0) return;
    seconds.set(
      withTiming(now + RUN_ON_SECONDS, {
        duration: (RUN_ON_SECONDS / rate) * 1000,
        easing: Easing.linear,
        // This is the video's own time, not decoration.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }

  return { seconds, set };
}
