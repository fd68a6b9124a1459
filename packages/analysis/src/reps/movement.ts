import { median } from '@chalkline/shared';
import type { Point } from '../geometry';
import { isUpright, STANDING_DEGREES, tilt, type Skeleton } from '../skeleton';
import { platformUnder, type Platform } from './platform';
import { during, nearestTo } from '../series';
import type { CameraDrift } from '../tracking/camera';
import type { Rise } from './rises';

/** The body through one rise. Each phase holds a few skeletons, since any one may be wrong. */
export interface Movement {
  rise: Rise;
  /** Where the lifter is during this rise: a hand-held camera moves between reps. */
  platform: Platform;
  bottom: Skeleton[];
  climb: Skeleton[];
  top: Skeleton[];
  cameraShift: Point;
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
/** Wrists above knees at the bottom: 0.1 for a shallow Romanian deadlift, 0.3 when standing. */
const HIGHEST_GRIP = 0.22;
/** A stride is 0.5, and looks shorter going away. Ankles may sink at will: a plate uncovers them. */
const MAX_SHUFFLE = { sideways: 0.33, up: 0.2 };
/** From the floor to standing is 0.3 to 0.45, and to a stall above the knee about 0.3. */
const WHOLE_PULL = 0.38;
/** Someone who walks into the picture seems to rise by more than this. */
const MAX_TRAVEL = 0.7;

/** Arms lie by the thighs at lockout. A swing or a clean ends with them level. */
const MAX_ARM_DEGREES = 55;

export function movementOf(rise: Rise, skeletons: Skeleton[], drift: CameraDrift): Movement {
  const bottom = nearestTo(skeletons, rise.startSeconds, LOOKS_A_PHASE);
  const top = during(skeletons, rise.topSeconds, rise.leaveSeconds).slice(0, LOOKS_A_PHASE);
  const climb = during(skeletons, rise.startSeconds, rise.topSeconds);
  const [from, to] = [drift(rise.startSeconds), drift(rise.topSeconds)];
  const cameraShift = { x: to.x - from.x, y: to.y - from.y };
  return { rise, platform: platformUnder([...climb, ...top]), bottom, climb, top, cameraShift };
}

/** A rise on the spot with the hands hanging from a low grip: no squat, good morning or walk. */
export function looksLikePull(movement: Movement): boolean {
  const { rise, bottom, platform } = movement;
  const grip = typical(bottom, ({ knee, wrist }) => knee.y - wrist.y) / platform.bodyLength;
  return (
    isOnTheSpot(movement) &&
    rise.travel <= MAX_TRAVEL * platform.bodyLength &&
    grip <= HIGHEST_GRIP &&
    handsHang(movement)
  );
}

/** As they do in a swing or a power clean. */
export function handsEndHigh({ top, platform }: Movement): boolean {
  const armDegrees = typical(top, ({ shoulder, wrist }) => tilt(shoulder, wrist));
  return armDegrees > MAX_ARM_DEGREES || handDrop(top) < RACKED * platform.bodyLength;
}

/** Behind a plate the hips can be misplaced, so a whole pull's travel is proof too. */
export function reachesStanding({ rise, climb, top, platform }: Movement): boolean {
  const finish = [...climb.slice(-1), ...top];
  return (
    finish.some((skeleton) => isUpright(skeleton, STANDING_DEGREES)) ||
    rise.travel >= WHOLE_PULL * platform.bodyLength
  );
}

/** For a rise of the hands: the arms did most of it, as in a row or a curl. */
export function isArmWork(movement: Movement): boolean {
  const { rise, bottom, top } = movement;
  return isOnTheSpot(movement) && handDrop(bottom) - handDrop(top) > rise.travel / 2;
}

/** A squat, a swing or a good morning: the body rises on the spot, but the hands do not hang. */
export function isAnotherLift(movement: Movement): boolean {
  return isOnTheSpot(movement) && (!handsHang(movement) || handsEndHigh(movement));
}

/** A clean starts as a pull, but straight after it comes a squat with the bar on the shoulders. */
export function isCaught({ rise }: Movement, next: Movement | undefined): boolean {
  if (!next || next.rise.startSeconds - rise.topSeconds > CATCH_SECONDS) return false;
  return !handsHang(next) && handsEndHigh(next);
}

function isOnTheSpot({ bottom, climb, top, platform, cameraShift }: Movement): boolean {
  const moved = (axis: 'x' | 'y'): number =>
    typical(top, ({ ankle }) => ankle[axis]) -
    typical(bottom, ({ ankle }) => ankle[axis]) -
    cameraShift[axis];
  return (
    typical([...climb, ...top], ({ confidence }) => confidence) >= MIN_CONFIDENCE &&
    Math.abs(moved('x')) <= MAX_SHUFFLE.sideways * platform.bodyLength &&
    -moved('y') <= MAX_SHUFFLE.up * platform.bodyLength
  );
}

function handsHang({ climb, platform }: Movement): boolean {
  return handDrop(climb) >= HANGING * platform.bodyLength;
}

function handDrop(phase: Skeleton[]): number {
  return typical(phase, ({ shoulder, wrist }) => wrist.y - shoulder.y);
}

function typical(phase: Skeleton[], measure: (skeleton: Skeleton) => number): number {
  return median(phase.map(measure));
}
