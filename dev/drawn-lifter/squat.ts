import { CLEAN_PULL } from './faults';
import { glide, hold, type Move, type Scene } from './script';
import { blend, skeletonOf, step } from './skeleton';

const STANDING = { ...CLEAN_PULL.top, trunk: 6 };
const BOTTOM = { ...STANDING, shin: 33, thigh: 92, trunk: 40 };

/** A back squat: the bar lies behind the neck, with the elbows down and back. */
function squatting(depth: number): Scene {
  const posture = blend(STANDING, BOTTOM, depth);
  const body = skeletonOf(posture);
  const bar = step(body.shoulder, posture.trunk - 60, 9);
  const elbow = step(body.shoulder, posture.trunk + 200, 31);
  return { lifter: { ...body, elbow, hand: bar }, bar };
}

export function squatSet(reps: number): Move[] {
  const stand = hold(0.6, squatting(0));
  const rep = [glide(1.1, squatting), glide(1.1, (share) => squatting(1 - share)), stand];
  return [stand, ...Array.from({ length: reps }, () => rep).flat()];
}
