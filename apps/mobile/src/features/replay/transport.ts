import type { Span } from '@chalkline/shared';
import type { DerivedValue } from 'react-native-reanimated';

import type { Playback } from './use-playback';

/** What the scrubber and the play buttons drive: one video, or two in step. */
export interface Transport extends Pick<
  Playback,
  'playing' | 'rate' | 'setRate' | 'setScrubbing' | 'frameSeconds'
> {
  span: Span;
  seconds: DerivedValue<number>;
  togglePlaying: () => void;
  /** A moment outside the span is taken as its nearer end. */
  pauseAt: (seconds: number) => void;
}
