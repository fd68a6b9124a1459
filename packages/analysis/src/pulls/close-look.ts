import { traceBack } from '../back/trace-back';
import { cropAround, type Platform } from '../lifter/platform';
import type { CloseFrame, Facing } from '../observation';
import type { Models } from '../pose/models';
import { evenlySpaced } from '../series';
import type { FrameStore } from '../video/frame-store';
import type { Rise } from './rises';

const INPUT = { width: 192, height: 256 };

/** The hips can shoot up before the shoulders or the bar have moved. */
const BEFORE_LIFT_OFF_SECONDS = 0.6;

/** Shares of the way up. They are by height, so a grinder costs no more than a fast pull. */
const LOADED_BACK_SHARES = [0, 0.15, 0.3, 0.5];
const FINISHING_SHARES = [0.7, 0.85];

/** Leaning back comes just after arriving. Later in a long hold there is nothing new to see. */
const HOLD_SECONDS = 1.2;

export async function lookClosely(
  frames: FrameStore,
  models: Models,
  rise: Rise,
  lifter: { platform: Platform; facing: Facing },
): Promise<CloseFrame[]> {
  const crop = cropAround(lifter.platform, INPUT);
  const looks: CloseFrame[] = [];
  for (const { seconds, tracesBack } of momentsOf(rise)) {
    const frame = await frames.frameAt(seconds);
    if (frame.seconds === looks.at(-1)?.seconds) continue;
    const pose = await models.closePose(frame, crop);
    const mask = tracesBack ? await models.bodyMask(frame, pose) : null;
    looks.push({
      seconds: frame.seconds,
      pose,
      back: mask && traceBack(mask, pose, lifter.facing),
    });
  }
  return looks;
}

function momentsOf(rise: Rise): { seconds: number; tracesBack: boolean }[] {
  const setUp = Math.max(0, rise.startSeconds - BEFORE_LIFT_OFF_SECONDS);
  const loadedBack = LOADED_BACK_SHARES.map((share) => rise.secondsAt(share));
  const finishing = FINISHING_SHARES.map((share) => rise.secondsAt(share));
  const holdEnd = Math.min(rise.leaveSeconds, rise.topSeconds + HOLD_SECONDS);
  const hold = evenlySpaced(rise.topSeconds, holdEnd, 5).slice(1, -1);
  return [setUp, ...loadedBack, ...finishing, ...hold].map((seconds) => ({
    seconds,
    tracesBack: loadedBack.includes(seconds),
  }));
}
