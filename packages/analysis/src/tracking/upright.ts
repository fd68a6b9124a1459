import { orderBy } from 'es-toolkit';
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

// In summed confidence, where one clear sighting is about 0.6. Most videos are upright already.
const HEAD_START = 0.4;
const CLEAR_LEAD = 1;

/** Halfway between standing and lying. */
const MAX_TILT_DEGREES = 45;

interface Tally {
  turn?: TurnDegrees;
  score: number;
}

/** The clockwise turn that puts the people in a video on their feet. Undefined where none is needed. */
export async function findUprightTurn(
  frames: FrameStore,
  models: Models,
): Promise<TurnDegrees | undefined> {
  const asFilmed: Tally = { score: HEAD_START };
  const turned = TURNS.map((turn) => ({ turn, score: 0 }));
  let best = asFilmed;
  for (const share of SAMPLE_SHARES) {
    const frame = await frames.frameAt(share * frames.durationSeconds);
    const addScore = async (tally: Tally): Promise<number> => {
      const score = await footingScore(frame, models, tally.turn ?? 0);
      tally.score += score;
      return score;
    };
    if ((await addScore(asFilmed)) < SURE_CONFIDENCE) await Promise.all(turned.map(addScore));

    const [first = asFilmed, second = asFilmed] = orderBy(
      [asFilmed, ...turned],
      ['score'],
      ['desc'],
    );
    best = first;
    if (first.score - second.score >= CLEAR_LEAD) break;
  }
  return best.turn;
}

/** How surely the turned frame shows a body with its hips and shoulders above its feet. */
async function footingScore(frame: TimedFrame, models: Models, degrees: number): Promise<number> {
  const whole = wholePicture(frame);
  const size = degrees % 180 === 0 ? {} : { width: whole.height, height: whole.width };
  const crop = { ...whole, ...size, turn: -toRadians(degrees) };
  const pose = await models.coarsePose(frame, crop);
  const { shoulder, hip, ankle, confidence } = skeletonOf({ seconds: frame.seconds, pose });
  const isOnFeet = [shoulder, hip].every(
    (joint) => tilt(toCrop(crop, joint), toCrop(crop, ankle)) < MAX_TILT_DEGREES,
  );
  return isOnFeet ? confidence : 0;
}
