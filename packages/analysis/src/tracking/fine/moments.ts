import { lerp } from '../../geometry';
import type { Phase } from '../../observation';
import { secondsAt, type Rise } from '../../reps/rises';

export interface Moment {
  phase: Phase;
  seconds: number;
}

/** The hips can shoot up before the shoulders or the bar have moved. */
const BEFORE_LIFT_OFF_SECONDS = [0.6, 0.3];

/** Leaning back comes just after arriving. Later in a long hold there is nothing new to see. */
const HOLD_SECONDS = 1.4;

/** The moments that the checks need. The way up goes by height, so a grinder costs no more. */
export function momentsOf(rise: Rise): Moment[] {
  const holdEnd = Math.min(rise.leaveSeconds, rise.topSeconds + HOLD_SECONDS);
  const before = (seconds: number): number => rise.startSeconds - seconds;
  const wayUp = (share: number): number => secondsAt(rise, share);
  const hold = (share: number): number => lerp(rise.topSeconds, holdEnd, share);
  const inPhase = (phase: Phase, times: number[]): Moment[] =>
    times.map((seconds) => ({ phase, seconds }));

  return [
    ...inPhase('set-up', BEFORE_LIFT_OFF_SECONDS.map(before)),
    ...inPhase('lift-off', [0, 0.12].map(wayUp)),
    ...inPhase('mid-pull', [0.3, 0.5].map(wayUp)),
    ...inPhase('finish', [0.7, 0.85].map(wayUp)),
    ...inPhase('top', [0.2, 0.45, 0.7].map(hold)),
  ];
}
