import { CLEAR_CONFIDENCE } from '../skeleton';
import type { RiseFeatures } from './features';

export interface Decision {
  outcome: 'rep' | 'missed' | 'other lift' | 'no lift';
  reason: string;
}

type Limits = Partial<Record<keyof RiseFeatures, number>>;

// What a rep keeps to. Each limit lies about midway between real reps and what it rules out, and
// `npm run eval` prints how near the reps come.
export const LOWEST = {
  risingPatchCount: 8,
  topConfidence: 0.12,
  handRise: 0.08,
  handDrop: 0.22,
  forearmDrop: 0.18,
  topHandHeight: 0.1,
  // It is 1 on straight arms, but a near plate seems to go further than the body.
  shoulderShare: 0.48,
} satisfies Limits;

export const HIGHEST = {
  feetRise: 0.25,
  sidewaysShare: 0.5,
  endHeight: 1,
  topHandHeight: 0.6,
  trunkDegrees: 32,
} satisfies Limits;

/** A plate that is near enough to hide the lifter gives 25 or more, and a squat's seldom 10. */
const HIDING_PLATE_PATCHES = 16;

/** With less room than this the shoulders may have left the picture, and are then guessed lower. */
const SURE_HEADROOM = 0.35;

/** What one rise is, seen alone. The first rule that applies decides. */
export function decideRise(rise: RiseFeatures): Decision {
  const isLow = (name: keyof typeof LOWEST): boolean => (rise[name] ?? Infinity) < LOWEST[name];
  const isHigh = (name: keyof typeof HIGHEST): boolean => (rise[name] ?? -Infinity) > HIGHEST[name];

  const isInView = rise.climbConfidence >= CLEAR_CONFIDENCE;
  const stands = !isHigh('trunkDegrees') && !isLow('topHandHeight');
  const standsBehindPlate = stands && !isInView && rise.floorPatchCount >= HIDING_PLATE_PATCHES;
  const areShouldersSure = !stands || (isInView && rise.headroom >= SURE_HEADROOM);
  const endsHigh = isLow('forearmDrop') || isHigh('topHandHeight') || isHigh('endHeight');

  if (isLow('risingPatchCount') || isLow('topConfidence')) return noLift('no one is seen to move');
  if (isHigh('feetRise')) return noLift('the feet left their place');
  if (isLow('handRise')) return noLift('the hands did not go with it');
  if (isLow('handDrop') && !standsBehindPlate) return otherLift('the hands did not hang');
  if (endsHigh) return otherLift('it ended at the shoulders');
  if (isLow('shoulderShare') && areShouldersSure) return otherLift('the arms did the lifting');
  if (isHigh('sidewaysShare')) return noLift('it went sideways');
  if (!stands) return { outcome: 'missed', reason: 'the lifter never stood' };
  return { outcome: 'rep', reason: 'pulled to standing' };
}

export function noLift(reason: string): Decision {
  return { outcome: 'no lift', reason };
}

export function otherLift(reason: string): Decision {
  return { outcome: 'other lift', reason };
}
