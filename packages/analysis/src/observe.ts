import { median, type FailureReason } from '@chalkline/shared';
import { lerp } from './geometry';
import type { Figure } from './lifter/figure';
import { followLifter } from './lifter/follow';
import { findPlatform, isSamePlatform, type Platform } from './lifter/platform';
import { surveyClip } from './lifter/survey';
import type { Facing, ObservedPull, ObservedSet, PlateFrame, PullTiming } from './observation';
import type { PlateTrack } from './plate/track-plate';
import type { Models } from './pose/models';
import { findPullsBehindPlate, isHiddenAtTop } from './pulls/behind-plate';
import { lookClosely } from './pulls/close-look';
import { findPulls, type Pull } from './pulls/find-pulls';
import type { Rise } from './pulls/rises';
import { during } from './series';
import { measureCameraDrift, type CameraDrift } from './video/camera';
import type { Footage } from './video/footage';
import type { FrameStore } from './video/frame-store';

/** Roughly the share of the work that is done once each stage ends. */
const PROGRESS = { surveyed: 0.35, followed: 0.6 };

/** A few sightings this clear are a person, where furniture or a passing hand gives none. */
const PERSON = { confidence: 0.3, sightings: 3 };

/** The bar at rest on both sides of its rise, from which its speed is timed. */
const PLATE_MARGIN_SECONDS = 0.5;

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

  const { figures, platform } = await followAndCorrect(frames, models, firstGuess);
  const footage = { frames, drift: await measureCameraDrift(frames) };
  const pulls = await findPulls(footage, figures, platform);
  onProgress?.(PROGRESS.followed);

  const facing = facingOf(figures, pulls);
  const observed = await observeBehindPlate(footage, figures, pulls);
  if (observed.length === 0) {
    for (const pull of pulls) {
      observed.push(await observePull(footage, models, pull, facing));
      onProgress?.(lerp(PROGRESS.followed, 1, observed.length / pulls.length));
    }
  }

  if (observed.length === 0) return whyNoPulls([...survey.figures, ...figures]);
  return { picture: frames.size, facing, frames: figures, pulls: observed };
}

/** A distant lifter is only a few pixels tall in the survey, so its guess can be well off. */
async function followAndCorrect(
  frames: FrameStore,
  models: Models,
  guess: Platform,
): Promise<{ figures: Figure[]; platform: Platform }> {
  const figures = await followLifter(frames, models, guess);
  const platform = findPlatform(figures) ?? guess;
  if (isSamePlatform(guess, platform)) return { figures, platform };
  return { figures: await followLifter(frames, models, platform), platform };
}

async function observePull(
  { frames, drift }: Footage,
  models: Models,
  { rise: bodyRise, platform, completed, plate }: Pull,
  facing: Facing,
): Promise<ObservedPull> {
  const rise = plate?.rise ?? bodyRise;
  return {
    completed,
    ...timingOf(rise),
    frames: await lookClosely(frames, models, rise, { platform, facing }),
    plate: plate ? plateFramesOf(plate, drift) : [],
  };
}

/** Empty unless the lifter is hidden and the plate shows the reps instead. */
async function observeBehindPlate(
  footage: Footage,
  figures: Figure[],
  pulls: Pull[],
): Promise<ObservedPull[]> {
  const rises = pulls.map((pull) => pull.rise);
  if (pulls.length > 0 && !isHiddenAtTop(figures, rises)) return [];
  return (await findPullsBehindPlate(footage, figures)).map((plate) => ({
    completed: true,
    ...timingOf(plate.rise),
    frames: [],
    plate: plateFramesOf(plate, footage.drift),
  }));
}

function timingOf({ startSeconds, topSeconds, endSeconds }: Rise): Omit<PullTiming, 'completed'> {
  return { startSeconds, lockoutSeconds: topSeconds, endSeconds: Math.max(topSeconds, endSeconds) };
}

function plateFramesOf({ path, rise }: PlateTrack, drift: CameraDrift): PlateFrame[] {
  const from = rise.startSeconds - PLATE_MARGIN_SECONDS;
  const to = rise.topSeconds + PLATE_MARGIN_SECONDS;
  return during(path, from, to).map(({ seconds, rim: { x, y, halfWidth, halfHeight } }) => ({
    seconds,
    x,
    y,
    // An angle shortens one axis of a circle, never both.
    radius: Math.max(halfWidth, halfHeight),
    cameraDrift: drift(seconds),
  }));
}

/** Bent over, the shoulders are ahead of the hips. */
function facingOf(figures: Figure[], pulls: Pull[]): Facing {
  const bent = pulls.flatMap(({ rise }) => during(figures, rise.startSeconds, rise.secondsAt(0.5)));
  return median(bent.map(({ shoulder, hip }) => shoulder.x - hip.x)) < 0 ? -1 : 1;
}

function whyNoPulls(figures: Figure[]): FailureReason {
  const sightings = figures.filter(({ confidence }) => confidence >= PERSON.confidence);
  return sightings.length >= PERSON.sightings ? 'not a deadlift' : 'no lifter detected';
}
