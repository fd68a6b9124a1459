import { SEEN_CONFIDENCE } from '../joints';
import { CLEAR_CONFIDENCE, HALF_SEEN_CONFIDENCE } from '../skeleton';
import type { RiseFeatures } from './features';

export interface Decision {
  outcome: 'rep' | 'missed' | 'other lift' | 'no lift';
  reason: string;
}

type Limits = Partial<Record<keyof RiseFeatures, number>>;

// What a rep keeps to. Each limit lies between real reps and what it rules out, and
// `npm run eval` prints how near the reps come.
export const LOWEST = {
  travel: 0.14,
  topConfidence: 0.1,
  handRise: 0.08,
  handDrop: 0.22,
  forearmDrop: 0.18,
  topHandHeight: 0.1,
  // It is 1 on straight arms, but a near plate seems to go further than the body.
  shoulderShare: 0.43,
} satisfies Limits;

export const HIGHEST = {
  travel: 0.9,
  feetRise: 0.25,
  endHeight: 1,
  topHandHeight: 0.6,
  trunkDegrees: 36,
} satisfies Limits;

/** A plate that is near enough to hide the lifter gives about 20 or more, and a squat's seldom 10. */
const HIDING_PLATE_PATCHES = 16;

/** A barbell gives this many patches from below the knee, and a squatter's own hips usually fewer. */
const BARBELL_PATCHES = 20;

/** A stall at the knee travels about 0.2, and what rises lowest in a squat ends at 0.7 or more. */
const TO_THE_HIPS = { leastTravel: 0.26, highestEnd: 0.6 };

/** Hidden hands are guessed to be level with the shoulders, but not this far above them. */
const RAISED_HAND_DROP = -0.15;

/** Rows go up to about this far, and a deadlift's plate seems to go further when it is this near. */
const HIGHEST_ROW = 0.52;

/** With less room than this the shoulders may have left the picture, and are then guessed lower. */
const SURE_HEADROOM = 0.35;

/** What one rise is, seen alone. The first rule that applies decides. */
export function decideRise(rise: RiseFeatures): Decision {
  const isLow = (name: keyof typeof LOWEST): boolean => (rise[name] ?? Infinity) < LOWEST[name];
  const isHigh = (name: keyof typeof HIGHEST): boolean => (rise[name] ?? -Infinity) > HIGHEST[name];

  const isBehindPlate =
    rise.climbConfidence < CLEAR_CONFIDENCE &&
    rise.floorPatchCount >= HIDING_PLATE_PATCHES &&
    rise.handDrop > RAISED_HAND_DROP;
  const isHalfSeen = rise.topConfidence >= HALF_SEEN_CONFIDENCE;
  const stands = !isHigh('trunkDegrees') && !isLow('topHandHeight');
  const mayStandOutOfPicture = stands && rise.headroom < SURE_HEADROOM;
  const shouldersLag = isLow('shoulderShare') && !mayStandOutOfPicture;
  const plateReachesHips = isBehindPlate && Math.min(rise.travel, rise.endHeight) > HIGHEST_ROW;
  const handsMayHang = !isLow('handDrop') || (isBehindPlate && stands && !shouldersLag);
  const armsLift = shouldersLag && (!stands || isHalfSeen);
  // A plate that is near enough to hide the lifter can seem to go any distance.
  const goesTooFar = isHigh('travel') && isHalfSeen;
  const endsHigh =
    isLow('forearmDrop') || isHigh('topHandHeight') || isHigh('endHeight') || goesTooFar;
  const pullsWithBodyHidden = plateReachesHips && !endsHigh && !isHalfSeen;
  const pullsWithHandsHidden =
    barbellRisesWithHandsHidden(rise) && stands && !isLow('shoulderShare');

  if (isLow('travel')) return noLift('it hardly rose');
  if (isLow('topConfidence')) return noLift('no one is seen');
  if (isHigh('feetRise')) return noLift('the feet left their place');
  if (isLow('handRise')) return noLift('the hands did not go with it');
  if (pullsWithBodyHidden || pullsWithHandsHidden)
    return { outcome: 'rep', reason: 'a plate rose to the hips' };
  if (!handsMayHang) return otherLift('the hands did not hang');
  if (endsHigh) return otherLift('it ended at the shoulders');
  if (armsLift) return otherLift('the arms did the lifting');
  if (!stands) return { outcome: 'missed', reason: 'the lifter never stood' };
  return { outcome: 'rep', reason: 'pulled to standing' };
}

/** From behind, the body hides the hands, which are then guessed to be at the chest. */
function barbellRisesWithHandsHidden(rise: RiseFeatures): boolean {
  const areOnlyHandsHidden =
    rise.climbConfidence >= CLEAR_CONFIDENCE && rise.handConfidence < SEEN_CONFIDENCE;
  const endsAtHips =
    rise.travel >= TO_THE_HIPS.leastTravel && rise.endHeight < TO_THE_HIPS.highestEnd;
  return areOnlyHandsHidden && endsAtHips && rise.loadPatchCount >= BARBELL_PATCHES;
}

export function noLift(reason: string): Decision {
  return { outcome: 'no lift', reason };
}

export function otherLift(reason: string): Decision {
  return { outcome: 'other lift', reason };
}
