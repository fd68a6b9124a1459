import type { ScoredReport, Variant } from '@chalkline/shared';
import type { ObservedPull, ObservedSet } from '../observation';
import { degreesFromSide, frontnessOf, viewFrom } from './camera';
import { fitBody, shows, type FittedSet } from './fit-body';
import { MIN_FRAMES, posturesOf, type Posture } from './posture';
import { roughCmPerPixel, sightPull } from './sightings';

/** What a check has to go on. */
export interface MeasuredPull extends ObservedPull {
  postures: Posture[];
  /** On the way up, from no true zero. */
  barHeights: { seconds: number; cm: number }[];
}

export interface MeasuredSet {
  /** From 0, side-on, to 90, in line with the lifter. */
  cameraDegrees: number;
  view: ScoredReport['view'];
  /** 1 with the camera in front of the lifter, 0 side-on and -1 behind. */
  frontness: number;
  stance: ScoredReport['stance'];
  /** What the set is judged as: what was logged, or sumo where that is what was seen. */
  variant: Variant;
  pulls: MeasuredPull[];
}

/** A soft lockout reads under 25°, and a pull that stalls at the knees over 40°. */
const BENT_OVER_DEGREES = 35;

/** Takes the camera out of what was observed. */
export function measureSet(set: ObservedSet): MeasuredSet {
  const roughScale = roughCmPerPixel(set.pulls.flatMap(({ frames }) => frames));
  const posed = Number.isFinite(roughScale) ? set.pulls : [];
  const fit = fitBody(posed.flatMap((pull) => sightPull(pull, set, roughScale)));
  const cmPerPixel = roughScale / fit.camera.zoom;

  function measurePull(pull: ObservedPull): MeasuredPull {
    const fitted = fit.frames.filter(({ frame }) => pull.frames.includes(frame));
    const postures = posturesOf(fitted, set.facing, cmPerPixel);
    return {
      ...pull,
      completed: pull.completed && !staysBentOver(postures),
      postures,
      barHeights: pull.climb.map(({ seconds, height }) => ({ seconds, cm: height * cmPerPixel })),
    };
  }

  const cameraDegrees = degreesFromSide(fit.camera.yaw);
  const view = viewFrom(cameraDegrees);
  const stance = view === 'side' ? null : stanceOf(fit);
  const { variant: logged = 'conventional' } = set;
  return {
    cameraDegrees,
    view,
    frontness: frontnessOf(fit.camera.yaw),
    stance,
    variant: logged === 'conventional' ? (stance ?? logged) : logged,
    pulls: set.pulls.map(measurePull),
  };
}

/** With the knees behind the plate, the coarse poses can take a stall for standing. */
function staysBentOver(postures: Posture[]): boolean {
  const atTop = postures.filter(
    ({ phase, known }) => phase === 'top' && known.includes('shoulder'),
  );
  return atTop.length >= MIN_FRAMES && atTop.every((at) => at.trunkSlope > BENT_OVER_DEGREES);
}

/** In sumo the feet are outside the hands. */
function stanceOf({ build, frames }: FittedSet): MeasuredSet['stance'] {
  const isShown = frames.some((frame) => shows(frame, 'ankle') && shows(frame, 'wrist'));
  if (!isShown) return null;
  return build.stanceWidth > build.gripWidth ? 'sumo' : 'conventional';
}
