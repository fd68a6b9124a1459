import { round } from 'es-toolkit';
import type { Lifter } from './builds';
import { STANDING, type FaultDegrees } from './faults';
import { hitched, planPull, type Pull } from './pull';
import { glide, hold, secondsOf, type Move, type Scene } from './script';
import { blend, skeletonOf, type Posture } from './skeleton';

export interface Attempt {
  faults: FaultDegrees;
  speedMps: number;
  completed: boolean;
}

export interface Pacing {
  /** Time spent standing over the bar before the set. */
  idleSeconds: number;
  /** The bar's rest on the floor between reps. At 0 they are touch-and-go. */
  restSeconds: number;
  /** Whether the lifter lets go after the set and stands up. */
  standsUpAfter: boolean;
}

/** The truth about one pull. */
export interface DrawnPull {
  completed: boolean;
  startSeconds: number;
  /** For a missed attempt, its highest point. */
  lockoutSeconds: number;
  /** When the bar is down again. */
  endSeconds: number;
  distanceM: number;
  meanSpeedMps: number;
}

const SECONDS = { bend: 1, setUp: 0.6, atTop: 0.5, lower: 0.9, hitch: 0.5 };
/** Shares of the bar's travel: a miss stalls at the knee, and a hitch comes on the thigh. */
const MISS_AT = 0.55;
const HITCH_AT = 0.8;

/** A move with the bar in the hands. */
function carry(lifter: Lifter, seconds: number, postureAt: (share: number) => Posture): Move {
  return glide(seconds, (share) => {
    const body = skeletonOf(postureAt(share), lifter);
    return { body, bar: body.hand };
  });
}

function rise(lifter: Lifter, pull: Pull, { faults, speedMps, completed }: Attempt): Move[] {
  const seconds = pull.travelCm / 100 / speedMps;
  if (!completed) return [carry(lifter, seconds, (share) => pull.at(share * MISS_AT))];
  if (!faults.hitch) return [carry(lifter, seconds, pull.at)];

  const stalled = pull.at(HITCH_AT);
  const dipped = hitched(stalled, faults.hitch);
  return [
    carry(lifter, seconds * HITCH_AT, (share) => pull.at(share * HITCH_AT)),
    carry(lifter, SECONDS.hitch, (share) => blend(stalled, dipped, share)),
    carry(lifter, seconds / 2, (share) => blend(dipped, pull.at(1), share)),
  ];
}

/** The bar stays on the floor, and the lifter is `share` of the way from standing to holding it. */
function reaching(lifter: Lifter, start: Posture, share: number): Scene {
  const relaxed = { ...STANDING, reachCm: 0, elbowBend: 10 };
  return {
    body: skeletonOf(blend(relaxed, start, share), lifter),
    bar: skeletonOf(start, lifter).hand,
  };
}

export function deadliftSet(
  lifter: Lifter,
  attempts: readonly Attempt[],
  { idleSeconds, restSeconds, standsUpAfter }: Pacing,
): { moves: Move[]; pulls: DrawnPull[] } {
  const firstStart = planPull(attempts.at(0)?.faults ?? {}, lifter).at(0);
  const lastStart = planPull(attempts.at(-1)?.faults ?? {}, lifter).at(0);
  const moves: Move[] = [];
  const pulls: DrawnPull[] = [];

  if (idleSeconds > 0) {
    const bending = (share: number): Scene => reaching(lifter, firstStart, share);
    moves.push(hold(idleSeconds, bending(0)), glide(SECONDS.bend, bending));
  }
  moves.push(carry(lifter, SECONDS.setUp, () => firstStart));

  for (const [index, attempt] of attempts.entries()) {
    const following = attempts[index + 1];
    const pull = planPull(attempt.faults, lifter);
    const next = planPull((following ?? attempt).faults, lifter);
    const highest = attempt.completed ? 1 : MISS_AT;

    const startSeconds = secondsOf(moves);
    moves.push(...rise(lifter, pull, attempt));
    const lockoutSeconds = secondsOf(moves);
    // Ending the hold on a whole frame lets equal reps share their pictures.
    const holdSeconds = round(lockoutSeconds + SECONDS.atTop, 1) - lockoutSeconds;
    moves.push(
      carry(lifter, holdSeconds, () => pull.at(highest)),
      // Down the way it went up, arriving in the posture that the next pull starts from.
      carry(lifter, SECONDS.lower, (share) => {
        const height = highest * (1 - share);
        return blend(pull.at(height), next.at(height), share);
      }),
    );
    const distanceM = (highest * pull.travelCm) / 100;
    pulls.push({
      completed: attempt.completed,
      startSeconds,
      lockoutSeconds,
      endSeconds: secondsOf(moves),
      distanceM,
      meanSpeedMps: distanceM / (lockoutSeconds - startSeconds),
    });
    moves.push(carry(lifter, following ? restSeconds : SECONDS.setUp, () => next.at(0)));
  }

  if (standsUpAfter) {
    const rising = (share: number): Scene => reaching(lifter, lastStart, 1 - share);
    moves.push(glide(SECONDS.bend, rising), hold(SECONDS.bend, rising(1)));
  }
  return { moves, pulls };
}
