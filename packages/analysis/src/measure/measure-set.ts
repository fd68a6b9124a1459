import type { ObservedPull, ObservedSet, PlateFrame, PullTiming } from '../observation';
import { during } from '../series';
import { barPathOf, barScaleOf, cameraMoved, type BarPosition } from './bar-path';
import { meanSpeedMps } from './bar-speed';
import { postureOf, type Posture } from './posture';
import { highest, readingsOf, typical } from './reading';
import { cmPerPixelOf } from './scale';
import { steadied } from './steady';
import { viewOf, type View } from './view';

interface MeasuredBody extends PullTiming {
  /** From the set-up, just before lift-off, until the top is near. */
  rising: Posture[];
  /** The same stretch from the quick look: less exact, but evenly spaced, so a stall shows. */
  timeline: Posture[];
  /** The hold at the top. */
  top: Posture[];
  /** The lifter at full height. Null for a missed attempt, or with the feet out of sight. */
  standing: { ankleHeightCm: number; ankleToShoulderCm: number } | null;
  /** Null where the shoulders were hidden or the camera moved. */
  shoulderRiseCm: number | null;
}

/** What a check has to go on. */
export interface MeasuredPull extends MeasuredBody {
  view: View;
  /** Empty where the bar could not be followed or the camera moved. */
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

function standingOf(top: Posture[]): MeasuredBody['standing'] {
  const shoulders = highest(readingsOf(top, 'shoulderHeightCm'));
  const ankles = typical(readingsOf(top, 'ankleHeightCm'));
  if (!shoulders || !ankles) return null;
  return { ankleHeightCm: ankles.value, ankleToShoulderCm: shoulders.value - ankles.value };
}

function measureBody(
  { frames, plate, ...timing }: ObservedPull,
  set: ObservedSet,
  cmPerPixel: number,
): MeasuredBody & { plate: PlateFrame[] } {
  const { startSeconds, lockoutSeconds, completed } = timing;
  const postures = frames.map((frame) => postureOf(frame, set.facing, cmPerPixel));
  const rising = postures.filter(({ seconds }) => seconds < lockoutSeconds - FRAME_SLACK_SECONDS);
  const top = postures.slice(rising.length);
  // A lifter too hidden for a close look gives the quick look nothing but guesses.
  const quickLook = frames.length > 0 ? set.frames : [];
  const timeline = steadied(during(quickLook, startSeconds - SET_UP_SECONDS, lockoutSeconds));
  const isSteady = !cameraMoved(plate, cmPerPixel);
  return {
    ...timing,
    rising,
    top,
    timeline: timeline.map((frame) => postureOf({ ...frame, back: null }, set.facing, cmPerPixel)),
    standing: completed ? standingOf(top) : null,
    shoulderRiseCm: isSteady ? shoulderRiseOf(rising, top) : null,
    plate: isSteady ? plate : [],
  };
}

export function measureSet(set: ObservedSet): { view: View; pulls: MeasuredPull[] } {
  const poses = set.pulls.flatMap(({ frames }) => frames.map(({ pose }) => pose));
  const view = viewOf(poses);
  const cmPerPixel = cmPerPixelOf(poses);
  const bodies = set.pulls.map((pull) => measureBody(pull, set, cmPerPixel));
  const barScale = barScaleOf(bodies);

  const pulls = bodies.map(({ plate, ...body }) => {
    const bar = barScale ? barPathOf(plate, set.facing, barScale) : [];
    const isTimed = barScale?.isExact && body.completed;
    return { ...body, view, bar, meanSpeedMps: isTimed ? meanSpeedMps(bar) : null };
  });
  return { view, pulls };
}
