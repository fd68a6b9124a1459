import type { FailureReason } from '@chalkline/shared';
import { lerp } from './geometry';
import { followLifter } from './lifter/follow';
import { findPlatform } from './lifter/platform';
import { isAnyoneThere } from './lifter/presence';
import { surveyClip, type Survey } from './lifter/survey';
import type { ObservedSet } from './observation';
import type { Models } from './pose/models';
import { observePulls } from './pulls/observe-pulls';
import { measureCameraDrift } from './video/camera';
import type { FrameStore } from './video/frame-store';

/** Roughly the share of the work that is done once each stage ends. */
const PROGRESS = { surveyed: 0.35, followed: 0.6 };

/** A tenth and a quarter of the way from black to white. A dark gym's lamps are well over both. */
const HIGHLIGHTS = { hopeless: 39, poor: 70 };

/** Everything between the frames and the judging. Gives the reason where there is no set to judge. */
export async function observeSet(
  frames: FrameStore,
  models: Models,
  onProgress?: (share: number) => void,
): Promise<ObservedSet | FailureReason> {
  const survey = await surveyClip(frames, models);
  if (survey.highlights < HIGHLIGHTS.hopeless) return 'video too dark';
  const firstGuess = findPlatform(survey.figures);
  if (!firstGuess) return whyNoOneWasSeen(survey);
  onProgress?.(PROGRESS.surveyed);

  const lifter = await followLifter(frames, models, firstGuess);
  const footage = { frames, drift: await measureCameraDrift(frames) };
  const { facing, pulls } = await observePulls(footage, models, lifter, (share) =>
    onProgress?.(lerp(PROGRESS.followed, 1, share)),
  );

  if (pulls.length > 0) return { picture: frames.size, facing, frames: lifter.figures, pulls };
  return (await isAnyoneThere(frames, models, survey.figures))
    ? 'not a deadlift'
    : whyNoOneWasSeen(survey);
}

function whyNoOneWasSeen({ highlights }: Survey): FailureReason {
  return highlights < HIGHLIGHTS.poor ? 'video too dark' : 'no lifter detected';
}
