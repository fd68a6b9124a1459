import type { ObservedPull, ObservedSet, PullTiming } from '../observation';
import { during } from '../series';
import { barPathOf, type BarPosition } from './bar-path';
import { meanSpeedMps } from './bar-speed';
import { postureOf, type Posture } from './posture';
import { highest, readingsOf, typical } from './reading';
import { cmPerPixelOf } from './scale';
import { steadied } from './steady';
import { viewOf, type View } from './view';

/** What a check has to go on. */
export interface MeasuredPull extends PullTiming {
  view: View;
  /** From the set-up, just before lift-off, until the top is near. */
  rising: Posture[];
  /** The same stretch from the quick look: less exact, but evenly spaced, so a stall shows. */
  timeline: Posture[];
  /** The hold at the top. */
  top: Posture[];
  /** The lifter at full height. Null for a missed attempt, or with the feet out of sight. */
  standing: { ankleHeightCm: number; ankleToShoulderCm: number } | null;
  shoulderRiseCm: number | null;
  /** Empty where the bar could not be followed. */
  bar: BarPosition[];
  meanSpeedMps: number | null;
}

/** The frame that is nearest to a moment can come this much before it. */
const FRAME_SLACK_SECONDS = 0.04;

/** What a lifter does earlier than this before lift-off is ritual, and no part of the pull. */
const SET_UP_SECONDS = 0.9;

function shoulderRiseOf(rising: Posture[], top: Posture[]): number | null {
  const heights = readingsOf(rising, 'shoulderHeightCm').map(({ value }) => value);
  const standing = highest(readingsOf(top, 'shoulderHeightCm'));
  return standing && heights.length > 0 ? standing.value - Math.min(...heights) : null;
}

function standingOf(top: Posture[]): MeasuredPull['standing'] {
  const shoulders = highest(readingsOf(top, 'shoulderHeightCm'));
  const ankles = typical(readingsOf(top, 'ankleHeightCm'));
  if (!shoulders || !ankles) return null;
  return { ankleHeightCm: ankles.value, ankleToShoulderCm: shoulders.value - ankles.value };
}

function measurePull(
  { frames, plate, ...timing }: ObservedPull,
  set: ObservedSet,
  cmPerPixel: number,
): Omit<MeasuredPull, 'view'> {
  const postures = frames.map((frame) => postureOf(frame, set.facing, cmPerPixel));
  const topFrom = timing.lockoutSeconds - FRAME_SLACK_SECONDS;
  const rising = postures.filter(({ seconds }) => seconds < topFrom);
  const top = postures.slice(rising.length);
  // A lifter too hidden for a close look gives the quick look nothing but guesses.
  const quickLook = frames.length > 0 ? set.frames : [];
  const timeline = steadied(
    during(quickLook, timing.startSeconds - SET_UP_SECONDS, timing.lockoutSeconds),
  ).map((frame) => postureOf({ ...frame, back: null }, set.facing, cmPerPixel));
  const shoulderRiseCm = shoulderRiseOf(rising, top);
  const path = shoulderRiseCm === null ? null : barPathOf(plate, set.facing, shoulderRiseCm);
  return {
    ...timing,
    rising,
    top,
    timeline,
    standing: timing.completed ? standingOf(top) : null,
    shoulderRiseCm,
    bar: path?.positions ?? [],
    meanSpeedMps: path && timing.completed ? meanSpeedMps(path) : null,
  };
}

export function measureSet(set: ObservedSet): { view: View; pulls: MeasuredPull[] } {
  const poses = set.pulls.flatMap(({ frames }) => frames.map(({ pose }) => pose));
  const view = viewOf(poses);
  const cmPerPixel = cmPerPixelOf(poses);
  return {
    view,
    pulls: set.pulls.map((pull) => ({ ...measurePull(pull, set, cmPerPixel), view })),
  };
}
