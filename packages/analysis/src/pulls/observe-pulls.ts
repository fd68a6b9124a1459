import { median } from '@chalkline/shared';
import type { Figure } from '../lifter/figure';
import type { Lifter } from '../lifter/follow';
import { viewOf } from '../measure/view';
import type { Facing, ObservedPull, ObservedSet, PlateFrame, PullTiming } from '../observation';
import type { PlateTrack } from '../plate/track-plate';
import type { Models } from '../pose/models';
import { during } from '../series';
import type { Footage } from '../video/footage';
import { findPullsBehindPlate, isHiddenDuring } from './behind-plate';
import { lookClosely, withBacks } from './close-look';
import { findPulls, type Pull } from './find-pulls';
import type { Rise } from './rises';

/** The bar at rest on both sides of its rise, from which its speed is timed. */
const PLATE_MARGIN_SECONDS = 0.5;

/** Finds the lifter's pulls and looks at each closely. */
export async function observePulls(
  footage: Footage,
  models: Models,
  lifter: Lifter,
  onProgress: (share: number) => void,
): Promise<Pick<ObservedSet, 'facing' | 'pulls'>> {
  const found = await findPulls(footage, lifter);
  const rises = found.map((pull) => pull.rise);
  const facing = facingOf(lifter.figures, rises);

  const isInDoubt = found.length === 0 || isHiddenDuring(lifter.figures, rises);
  const byPlate = isInDoubt ? await findPullsBehindPlate(footage, models) : [];
  if (byPlate.length > found.filter((pull) => pull.completed).length) {
    return { facing, pulls: byPlate.map((plate) => fromPlateAlone(footage, plate)) };
  }

  return { facing, pulls: await lookAtEach(footage, models, found, facing, onProgress) };
}

/** Bent over, the shoulders are ahead of the hips. */
function facingOf(figures: Figure[], rises: Rise[]): Facing {
  const bent = rises.flatMap((rise) => during(figures, rise.startSeconds, rise.secondsAt(0.5)));
  return median(bent.map(({ shoulder, hip }) => shoulder.x - hip.x)) < 0 ? -1 : 1;
}

async function lookAtEach(
  footage: Footage,
  models: Models,
  found: Pull[],
  facing: Facing,
  onProgress: (share: number) => void,
): Promise<ObservedPull[]> {
  const seen = [];
  for (const pull of found) {
    onProgress(seen.length / found.length);
    seen.push({ ...pull, looks: await lookClosely(footage.frames, models, pull, facing) });
  }

  // From any other angle, the body's outline is not the spine's.
  const isSideOn = viewOf(seen.flatMap(({ looks }) => looks.map(({ pose }) => pose))) === 'side';
  const pulls: ObservedPull[] = [];
  for (const pull of seen) {
    pulls.push({
      ...timingOf(pull.rise, pull.completed),
      frames: isSideOn ? await withBacks(footage.frames, models, pull, facing) : pull.looks,
      plate: pull.plate ? plateFramesOf(footage, pull.plate) : [],
    });
  }
  return pulls;
}

function fromPlateAlone(footage: Footage, plate: PlateTrack): ObservedPull {
  return { ...timingOf(plate.rise, true), frames: [], plate: plateFramesOf(footage, plate) };
}

function timingOf({ startSeconds, topSeconds, endSeconds }: Rise, completed: boolean): PullTiming {
  return {
    completed,
    startSeconds,
    lockoutSeconds: topSeconds,
    endSeconds: Math.max(topSeconds, endSeconds),
  };
}

function plateFramesOf({ drift }: Footage, { path, rise }: PlateTrack): PlateFrame[] {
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
