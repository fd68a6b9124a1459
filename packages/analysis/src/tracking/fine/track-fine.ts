import { traceBack } from '../../back/trace-back';
import { viewOf } from '../../measure/view';
import type { FineFrame, Facing } from '../../observation';
import type { Models } from '../../pose/models';
import { evenlySpaced, nearest } from '../../series';
import type { FrameStore } from '../../video/frame-store';
import { secondsAt, type Rise } from '../../reps/rises';
import type { Candidate } from '../candidate';
import { cropAround } from '../platform-crop';

const INPUT = { width: 192, height: 256 };

/** The hips can shoot up before the shoulders or the bar have moved. */
const BEFORE_LIFT_OFF_SECONDS = 0.6;

/** Shares of the way up. They are by height, so a grinder costs no more than a fast pull. */
const LOADED_BACK_SHARES = [0, 0.15, 0.3, 0.5];
const FINISHING_SHARES = [0.7, 0.85];

/** Leaning back comes just after arriving. Later in a long hold there is nothing new to see. */
const HOLD_SECONDS = 1.2;

/** Exact poses, and the back's outline, at the moments of a pull that the checks need. */
export async function trackFine(
  frames: FrameStore,
  models: Models,
  candidate: Candidate,
  facing: Facing,
): Promise<FineFrame[]> {
  const looks = await lookClosely(frames, models, candidate, facing);
  // From any other angle, the body's outline is not the spine's.
  const isSideOn = viewOf(looks.map(({ pose }) => pose)) === 'side';
  return isSideOn ? withBacks(frames, models, { rise: candidate.rise, looks }, facing) : looks;
}

async function lookClosely(
  frames: FrameStore,
  models: Models,
  { rise, platform }: Candidate,
  facing: Facing,
): Promise<FineFrame[]> {
  const crop = { ...cropAround(platform, INPUT), mirrored: needsMirror(facing) };
  const looks: FineFrame[] = [];
  for (const moment of momentsOf(rise)) {
    const frame = await frames.frameAt(moment);
    if (frame.seconds === looks.at(-1)?.seconds) continue;
    looks.push({ seconds: frame.seconds, pose: await models.closePose(frame, crop), back: null });
  }
  return looks;
}

/** Adds the back's outline to the looks in which the back is most loaded. */
async function withBacks(
  frames: FrameStore,
  models: Models,
  { rise, looks }: { rise: Rise; looks: FineFrame[] },
  facing: Facing,
): Promise<FineFrame[]> {
  const loaded = new Set(LOADED_BACK_SHARES.map((share) => nearest(looks, secondsAt(rise, share))));
  const backs = new Map<FineFrame, FineFrame['back']>();
  for (const look of loaded) {
    const frame = await frames.frameAt(look.seconds);
    const mask = await models.bodyMask(frame, look.pose, needsMirror(facing));
    backs.set(look, traceBack(mask, look.pose, facing));
  }
  return looks.map((look) => ({ ...look, back: backs.get(look) ?? null }));
}

/** The models are not symmetric. Always shown a lifter who faces right, they judge both sides alike. */
function needsMirror(facing: Facing): boolean {
  return facing === -1;
}

function momentsOf(rise: Rise): number[] {
  const setUp = Math.max(0, rise.startSeconds - BEFORE_LIFT_OFF_SECONDS);
  const wayUp = [...LOADED_BACK_SHARES, ...FINISHING_SHARES].map((share) => secondsAt(rise, share));
  const holdEnd = Math.min(rise.leaveSeconds, rise.topSeconds + HOLD_SECONDS);
  const hold = evenlySpaced(rise.topSeconds, holdEnd, 5).slice(1, -1);
  return [setUp, ...wayUp, ...hold];
}
