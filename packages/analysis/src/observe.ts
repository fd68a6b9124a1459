import { median, type FailureReason } from '@chalkline/shared';
import { lerp } from './geometry';
import { findLifter } from './lifter/find-lifter';
import { isAnyoneThere } from './lifter/presence';
import type { ObservedSet } from './observation';
import type { Models } from './pose/models';
import { observePulls } from './pulls/observe-pulls';
import { measureCameraDrift } from './video/camera';
import type { FrameStore } from './video/frame-store';

/** Roughly the share of the work that is done before the close look begins. */
const SHARE_BEFORE_CLOSE_LOOK = 0.6;

/** A tenth and a quarter of the way from black to white. A dark gym's lamps are well over both. */
const HIGHLIGHTS = { hopeless: 39, poor: 70 };

/** Everything between the frames and the judging. Gives the reason where there is no set to judge. */
export async function observeSet(
  frames: FrameStore,
  models: Models,
  onProgress?: (share: number) => void,
): Promise<ObservedSet | FailureReason> {
  frames.onAdvance = (share) => onProgress?.(SHARE_BEFORE_CLOSE_LOOK * share);
  const { glances, lifter } = await findLifter(frames, models);
  const highlights = median(glances.map((glance) => glance.highlights));
  const whyUnseen = highlights < HIGHLIGHTS.poor ? 'video too dark' : 'no lifter detected';
  if (!lifter || highlights < HIGHLIGHTS.hopeless) return whyUnseen;

  const footage = { frames, drift: await measureCameraDrift(frames) };
  const { facing, pulls } = await observePulls(footage, models, lifter, (share) =>
    onProgress?.(lerp(SHARE_BEFORE_CLOSE_LOOK, 1, share)),
  );

  if (pulls.length > 0) return { picture: frames.size, facing, frames: lifter.figures, pulls };
  return (await isAnyoneThere(frames, models, glances)) ? 'not a deadlift' : whyUnseen;
}
