import type { Lifter } from './builds';
import { STANDING } from './faults';
import { glide, hold, type Move, type Scene } from './script';
import { blend, skeletonOf } from './skeleton';
import { step } from './space';

const TOP = { ...STANDING, trunk: 6 };
const BOTTOM = { ...TOP, shin: 33, thigh: 92, trunk: 40 };

export function squatSet(lifter: Lifter, reps: number): Move[] {
  /** A back squat: the bar lies behind the neck, with the elbows down and back. */
  function squatting(depth: number): Scene {
    const posture = blend(TOP, BOTTOM, depth);
    const body = skeletonOf(posture, lifter);
    const bar = { ...step(body.shoulder, posture.trunk - 60, 9), z: 38 };
    const elbow = { ...step(body.shoulder, posture.trunk + 200, 29), z: 30 };
    return { body: { ...body, elbow, hand: bar }, bar };
  }

  const stand = hold(0.6, squatting(0));
  const rep = [glide(1.1, squatting), glide(1.1, (share) => squatting(1 - share)), stand];
  return [stand, ...Array.from({ length: reps }, () => rep).flat()];
}
