import type { Models } from '../pose/models';
import type { FrameStore } from '../video/frame-store';
import type { Skeleton } from '../skeleton';
import { followLifter, type Lifter } from './follow';
import { findPlatform, isSamePlatform } from '../reps/platform';
import { survey, surveyMoments, type Glance } from './survey';

/** Most lifters are at the bar by now, so following can begin while the rest is being decoded. */
const OPENING_SECONDS = 9;

/** Surveys the clip, and follows whoever lifts in it. The lifter is null where no one is seen. */
export async function findLifter(
  frames: FrameStore,
  models: Models,
): Promise<{ glances: Glance[]; lifter: Lifter | null }> {
  /** Follows afresh only where these sightings show that the wrong spot was watched. */
  async function corrected(lifter: Lifter | null, sightings: Skeleton[]): Promise<Lifter | null> {
    const platform = findPlatform(sightings);
    if (!platform || (lifter && isSamePlatform(lifter.platform, platform))) return lifter;
    return followLifter(frames, models, platform);
  }

  const moments = surveyMoments(frames.durationSeconds);
  const opening = await survey(
    frames,
    models,
    moments.filter((seconds) => seconds <= OPENING_SECONDS),
  );
  const byOpening = await corrected(null, opening);

  const glances = [...opening, ...(await survey(frames, models, moments.slice(opening.length)))];
  const bySurvey = await corrected(byOpening, glances);

  // A distant lifter is only a few pixels tall in the survey, and is measured better in the crop.
  return { glances, lifter: await corrected(bySurvey, bySurvey?.skeletons ?? []) };
}
