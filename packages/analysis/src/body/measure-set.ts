import type { ScoredReport, Variant } from '@chalkline/shared';
import { pick } from 'es-toolkit';
import type { ObservedPull, ObservedSet, PullTiming } from '../observation';
import { degreesFromSide, frontnessOf, viewFrom } from './camera';
import { fitBody, shows, type FittedSet } from './fit-body';
import { posturesOf, type Posture } from './posture';
import { roughCmPerPixel, sightPull } from './sightings';

/** What a check has to go on. */
export interface MeasuredPull extends PullTiming {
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

/** Takes the camera out of what was observed. */
export function measureSet(set: ObservedSet): MeasuredSet {
  const roughScale = roughCmPerPixel(set.pulls.flatMap(({ frames }) => frames));
  const posed = Number.isFinite(roughScale) ? set.pulls : [];
  const fit = fitBody(posed.flatMap((pull) => sightPull(pull, set, roughScale)));
  const cmPerPixel = roughScale / fit.camera.zoom;

  function measurePull(pull: ObservedPull): MeasuredPull {
    const fitted = fit.frames.filter(({ frame }) => pull.frames.includes(frame));
    return {
      ...pick(pull, ['completed', 'startSeconds', 'lockoutSeconds', 'endSeconds']),
      postures: posturesOf(fitted, set.facing, cmPerPixel),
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

/** In sumo the feet are outside the hands. */
function stanceOf({ build, frames }: FittedSet): MeasuredSet['stance'] {
  const isShown = frames.some((frame) => shows(frame, 'ankle') && shows(frame, 'wrist'));
  if (!isShown) return null;
  return build.stanceWidth > build.gripWidth ? 'sumo' : 'conventional';
}
