import { median } from '@chalkline/shared';
import { isUpright, STANDING_DEGREES, tilt, type Figure } from '../lifter/figure';
import { MIN_PERSON_CONFIDENCE, platformUnder, type Platform } from '../lifter/platform';
import { during, nearestTo } from '../series';
import type { Rise } from './rises';

/** The body through one rise. Each phase holds a few figures, since any one may be wrong. */
export interface Movement {
  rise: Rise;
  /** Where the lifter is during this rise: a hand-held camera moves between reps. */
  platform: Platform;
  bottom: Figure[];
  climb: Figure[];
  top: Figure[];
  after: Figure[];
}

const LOOKS_A_PHASE = 3;
const MIN_CONFIDENCE = 0.3;

/** Time enough to drop under a clean and start to stand up with it. */
const CATCH_SECONDS = 2.5;

// In body lengths. Each limit lies about midway between a deadlift and what it rules out.
/** Wrists below shoulders: 0.4 on long arms, about 0 under a bar on the shoulders. */
const HANGING = 0.2;
/** The same at the top, where wrists behind a plate are often guessed at chest height. */
export const RACKED = 0.12;
/** Wrists above knees at the bottom: under 0 from the floor, 0.1 for a shallow Romanian deadlift. */
const HIGHEST_GRIP = 0.18;
/** Sideways or away: a stride is 0.5. Ankles may sink by any amount, as a plate uncovers them. */
const MAX_SHUFFLE = 0.28;
/** A full pull travels 0.3 to 0.45. Someone who walks into the picture seems to rise by more. */
const MAX_TRAVEL = 0.7;

/** Arms lie by the thighs at lockout. A swing or a clean ends with them level. */
const MAX_ARM_DEGREES = 55;

export function movementOf(rise: Rise, figures: Figure[]): Movement {
  const bottom = nearestTo(figures, rise.startSeconds, LOOKS_A_PHASE);
  const top = during(figures, rise.topSeconds, rise.leaveSeconds).slice(0, LOOKS_A_PHASE);
  const climb = during(figures, rise.startSeconds, rise.topSeconds);
  const after = during(figures, rise.topSeconds, rise.topSeconds + CATCH_SECONDS);
  return { rise, platform: platformUnder([...climb, ...top]), bottom, climb, top, after };
}

/** A rise on the spot with the hands hanging from a low grip: no squat, good morning or walk. */
export function looksLikePull(movement: Movement): boolean {
  const { rise, bottom, climb, top, platform } = movement;
  const grip = typical(bottom, ({ knee, wrist }) => knee.y - wrist.y) / platform.bodyLength;
  return (
    isOnTheSpot(movement) &&
    rise.travel <= MAX_TRAVEL * platform.bodyLength &&
    grip <= HIGHEST_GRIP &&
    handDrop(climb) >= HANGING * platform.bodyLength &&
    !isCaught(movement)
  );
}

/** As they do in a swing or a power clean. */
export function handsEndHigh({ top, platform }: Movement): boolean {
  const armDegrees = typical(top, ({ shoulder, wrist }) => tilt(shoulder, wrist));
  return armDegrees > MAX_ARM_DEGREES || handDrop(top) < RACKED * platform.bodyLength;
}

export function reachesStanding({ climb, top }: Movement): boolean {
  return [...climb.slice(-1), ...top].some((figure) => isUpright(figure, STANDING_DEGREES));
}

/** For a rise of the hands: the arms did most of it, as in a row or a curl. */
export function isArmWork(movement: Movement): boolean {
  const { rise, bottom, top } = movement;
  return isOnTheSpot(movement) && handDrop(bottom) - handDrop(top) > rise.travel / 2;
}

function isOnTheSpot({ bottom, climb, top, platform }: Movement): boolean {
  const moved = (axis: 'x' | 'y'): number =>
    typical(top, ({ ankle }) => ankle[axis]) - typical(bottom, ({ ankle }) => ankle[axis]);
  return (
    typical(bottom, ({ confidence }) => confidence) >= MIN_PERSON_CONFIDENCE &&
    typical([...climb, ...top], ({ confidence }) => confidence) >= MIN_CONFIDENCE &&
    Math.max(Math.abs(moved('x')), -moved('y')) <= MAX_SHUFFLE * platform.bodyLength
  );
}

/** A clean starts as a pull, but straight after it the lifter squats with hands at the shoulders. */
function isCaught({ after, platform }: Movement): boolean {
  const squatting = after.filter(({ hip, knee }) => tilt(hip, knee) > STANDING_DEGREES);
  const racked = squatting.filter((figure) => handDrop([figure]) < RACKED * platform.bodyLength);
  return racked.length >= LOOKS_A_PHASE;
}

function handDrop(phase: Figure[]): number {
  return typical(phase, ({ shoulder, wrist }) => wrist.y - shoulder.y);
}

function typical(phase: Figure[], measure: (figure: Figure) => number): number {
  return median(phase.map(measure));
}
