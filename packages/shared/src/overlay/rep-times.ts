import type { RepFeedback } from '../report';

/** A rep is shown from its set-up, since hips can shoot up before the bar moves. */
const SET_UP_SECONDS = 0.4;

/** A player that is sent to a moment reports it rounded down to the millisecond. */
const ROUNDING_SECONDS = 0.001;

export function setUpSeconds(rep: RepFeedback): number {
  'worklet';
  return Math.max(rep.startSeconds - SET_UP_SECONDS, 0);
}

/** The rep under way at a moment. In a touch-and-go set, the next one's set-up wins the overlap. */
export function repAt(reps: RepFeedback[], seconds: number): RepFeedback | undefined {
  'worklet';
  return reps
    .filter((rep) => seconds + ROUNDING_SECONDS >= setUpSeconds(rep) && seconds <= rep.endSeconds)
    .pop();
}

export interface Span {
  fromSeconds: number;
  toSeconds: number;
}

/** From the first rep's set-up to the end of the last, without the walk to the bar and back. */
export function spanOf(reps: RepFeedback[]): Span {
  const [first, last] = [reps[0], reps.at(-1)];
  return { fromSeconds: first ? setUpSeconds(first) : 0, toSeconds: last?.endSeconds ?? 0 };
}
