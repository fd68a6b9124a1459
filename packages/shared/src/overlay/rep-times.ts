import type { RepFeedback } from '../report';

/** A rep is shown from its set-up, since hips can shoot up before the bar moves. */
const SET_UP_SECONDS = 0.4;

export function setUpSeconds(rep: RepFeedback): number {
  'worklet';
  return Math.max(rep.startSeconds - SET_UP_SECONDS, 0);
}

/** The rep under way at a moment. In a touch-and-go set, the next one's set-up wins the overlap. */
export function repAt(reps: RepFeedback[], seconds: number): RepFeedback | undefined {
  'worklet';
  return reps.filter((rep) => seconds >= setUpSeconds(rep) && seconds <= rep.endSeconds).pop();
}
