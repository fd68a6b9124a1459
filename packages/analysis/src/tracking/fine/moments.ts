import { clamp, range } from 'es-toolkit';
import { lerp } from '../../geometry';
import type { Phase } from '../../observation';
import { secondsAt, type Rise } from '../../reps/rises';
import { evenlySpaced } from '../../series';

export interface Moment {
  phase: Phase;
  seconds: number;
}

/** The hips can shoot up before the shoulders or the bar have moved. */
const BEFORE_LIFT_OFF_SECONDS = [0.6, 0.3];

/** Shares of the way up. They go by height, so that a slow start costs no more. */
const LIFT_OFF = { from: 0, to: 0.15 };
const MID_PULL = { from: 0.28, to: 0.52 };
const FINISH_FROM = 0.6;

/** A hitch takes time, so a slow finish gets more frames. */
const FINISH = { secondsApart: 0.4, maxFrames: 6 };

/** A clip may end as the bar arrives. Late in a long hold there is nothing new to see. */
const HOLD_SECONDS = { least: 0.2, most: 1.4 };

/** In a longer set the reps bear one another out. A short one needs more frames to be as sure. */
const SHORT_SET = { maxPulls: 2, framesAPhase: 4 };
const FRAMES_A_PHASE = 2;

/** The moments of one pull that the checks need. */
export function momentsOf(rise: Rise, set: Rise[]): Moment[] {
  const { startSeconds, topSeconds, leaveSeconds } = rise;
  const count = set.length <= SHORT_SET.maxPulls ? SHORT_SET.framesAPhase : FRAMES_A_PHASE;
  const atShare = (share: number): number => secondsAt(rise, share);

  // In a touch-and-go set the rep before is still on its way down.
  const setUp = BEFORE_LIFT_OFF_SECONDS.map((seconds) => startSeconds - seconds).filter(
    (seconds) => !set.some((other) => seconds > other.topSeconds && seconds < other.endSeconds),
  );
  const holdEnd = Math.min(leaveSeconds, topSeconds + HOLD_SECONDS.most);
  const holdStart = Math.min(topSeconds, holdEnd - HOLD_SECONDS.least);
  const finishStart = atShare(FINISH_FROM);
  const finishCount = Math.floor((holdStart - finishStart) / FINISH.secondsApart);

  return [
    ...inPhase('set-up', setUp),
    ...inPhase('lift-off', evenlySpaced(LIFT_OFF.from, LIFT_OFF.to, count).map(atShare)),
    ...inPhase('mid-pull', evenlySpaced(MID_PULL.from, MID_PULL.to, count).map(atShare)),
    ...inPhase('finish', within(finishStart, holdStart, clamp(finishCount, 1, FINISH.maxFrames))),
    // A lean back can be brief, and the last of these may be on the way down already.
    ...inPhase('top', within(holdStart, holdEnd, count + 2)),
  ];
}

function inPhase(phase: Phase, times: number[]): Moment[] {
  return times.map((seconds) => ({ phase, seconds }));
}

/** The middles of `count` equal parts of a span. */
function within(from: number, to: number, count: number): number[] {
  return range(count).map((index) => lerp(from, to, (index + 0.5) / count));
}
