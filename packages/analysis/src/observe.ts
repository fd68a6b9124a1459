import type { FailureReason } from '@chalkline/shared';
import { lerp } from './geometry';
import type { Figure } from './lifter/figure';
import { followLifter } from './lifter/follow';
import { findPlatform } from './lifter/platform';
import { surveyClip } from './lifter/survey';
import type { ObservedSet } from './observation';
import type { Models } from './pose/models';
import { observePulls } from './pulls/observe-pulls';
import { measureCameraDrift } from './video/camera';
import type { FrameStore } from './video/frame-store';

/** Roughly the share of the work that is done once each stage ends. */
const PROGRESS = { surveyed: 0.35, followed: 0.6 };

/** A few sightings this clear are a person, where furniture or a passing hand gives none. */
const PERSON = { confidence: 0.3, sightings: 3 };

/** Everything between the frames and the judging. Gives the reason where there is no set to judge. */
export async function observeSet(
  frames: FrameStore,
  models: Models,
  onProgress?: (share: number) => void,
): Promise<ObservedSet | FailureReason> {
  const survey = await surveyClip(frames, models);
  if (survey.isDark) return 'video too dark';
  const firstGuess = findPlatform(survey.figures);
  if (!firstGuess) return 'no lifter detected';
  onProgress?.(PROGRESS.surveyed);

  const lifter = await followLifter(frames, models, firstGuess);
  const footage = { frames, drift: await measureCameraDrift(frames) };
  const { facing, pulls } = await observePulls(footage, models, lifter, (share) =>
    onProgress?.(lerp(PROGRESS.followed, 1, share)),
  );

  if (pulls.length === 0) return whyNoPulls([...survey.figures, ...lifter.figures]);
  return { picture: frames.size, facing, frames: lifter.figures, pulls };
}

function whyNoPulls(figures: Figure[]): FailureReason {
  const sightings = figures.filter(({ confidence }) => confidence >= PERSON.confidence);
  return sightings.length >= PERSON.sightings ? 'not a deadlift' : 'no lifter detected';
}
