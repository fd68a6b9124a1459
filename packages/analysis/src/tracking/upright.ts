import { sortBy } from 'es-toolkit';
import { toRadians } from '../geometry';
import { toCrop } from '../pose/crop';
import type { Models } from '../pose/models';
import { evenlySpaced } from '../series';
import { skeletonOf, tilt } from '../skeleton';
import type { TurnDegrees } from '../tracks';
import type { FrameStore, TimedFrame } from '../video/frame-store';
import { wholePicture } from './survey';

const TURNS = [90, 180, 270] as const;

/** Shares of the clip, most of them early, so that the answer seldom waits for the decoder. */
const SAMPLE_SHARES = evenlySpaced(0, 0.9, 8).map((share) => share ** 2);

/** A body that is seen this well, on its feet, is not also tried on its side. */
const SURE_CONFIDENCE = 0.5;

/** In summed confidence: about two clear sightings. */
const CLEAR_LEAD = 0.9;

/** Halfway between standing and lying. */
const MAX_TILT_DEGREES = 45;

/** The clockwise turn that puts the people in a video on their feet. Undefined where none is needed. */
export async function findUprightTurn(
  frames: FrameStore,
  models: Models,
): Promise<TurnDegrees | undefined> {
  const asFilmed = { turn: undefined, score: 0 };
  const turned = TURNS.map((turn) => ({ turn, score: 0 }));
  for (const share of SAMPLE_SHARES) {
    const frame = await frames.frameAt(share * frames.durationSeconds);
    const score = await footingScore(frame, models, 0);
    asFilmed.score += score;
    for (const tally of score < SURE_CONFIDENCE ? turned : []) {
      tally.score += await footingScore(frame, models, tally.turn);
    }

    const [second, best] = sortBy([asFilmed, ...turned], ['score']).slice(-2);
    if (best && second && best.score - second.score >= CLEAR_LEAD) return best.turn;
  }
  return undefined;
}

/** How surely the turned frame shows a body with its hips and shoulders above its feet. */
export async function footingScore(
  frame: TimedFrame,
  models: Models,
  degrees: number,
): Promise<number> {
  const whole = wholePicture(frame);
  const size = degrees % 180 === 0 ? {} : { width: whole.height, height: whole.width };
  const crop = { ...whole, ...size, turn: -toRadians(degrees) };
  const pose = await models.quickPose(frame, crop);
  const { shoulder, hip, ankle, confidence } = skeletonOf({ seconds: frame.seconds, pose });
  const isOnFeet = [shoulder, hip].every(
    (joint) => tilt(toCrop(crop, joint), toCrop(crop, ankle)) < MAX_TILT_DEGREES,
  );
  return isOnFeet ? confidence : 0;
}
