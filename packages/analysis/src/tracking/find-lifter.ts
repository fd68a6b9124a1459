import type { Models } from '../pose/models';
import { findPlatform, isSamePlatform, type Platform } from '../reps/platform';
import { HALF_SEEN_CONFIDENCE, isUpright, skeletonOf, type Skeleton } from '../skeleton';
import type { SparseTracks } from '../tracks';
import type { FrameStore } from '../video/frame-store';
import { followPlatform } from './follow';
import { survey, surveyMoments, type Sample } from './survey';

/** Most lifters are at the bar by now, so following can begin while the rest is being decoded. */
const OPENING_SECONDS = 9;

/** Surveys the clip, and follows whoever lifts in it. */
export async function findLifter(
  frames: FrameStore,
  models: Models,
): Promise<{ samples: Sample[]; tracks: SparseTracks }> {
  let followed: Platform | undefined;
  let tracks: SparseTracks = {
    picture: frames.size,
    coarsePoses: [],
    motion: { times: [], cameraDrift: [], trails: [] },
  };

  /** Follows afresh only where these sightings show that the wrong spot was watched. */
  async function followFrom(sightings: Skeleton[]): Promise<void> {
    const platform = findPlatform(sightings);
    if (!platform || (followed && isSamePlatform(followed, platform))) return;
    followed = platform;
    tracks = await followPlatform(frames, models, platform);
  }

  const moments = surveyMoments(frames.durationSeconds);
  const openingMoments = moments.filter((seconds) => seconds <= OPENING_SECONDS);
  const samples = await survey(frames, models, openingMoments);
  if (samples.some(isAtTheBar)) await followFrom(samples);

  samples.push(...(await survey(frames, models, moments.slice(openingMoments.length))));
  await followFrom(samples);

  // A distant lifter is only a few pixels tall in the survey, and is measured better in the crop.
  await followFrom(tracks.coarsePoses.map(skeletonOf));
  return { samples, tracks };
}

/** Someone who is still walking up does not show where the platform is. */
function isAtTheBar(sighting: Skeleton): boolean {
  return sighting.confidence >= HALF_SEEN_CONFIDENCE && !isUpright(sighting);
}
