import { CLEAN_PULL, type FaultDegrees } from './faults';
import { hitched, planPull, type Pull } from './pull';
import { glide, hold, secondsOf, type Move, type Scene } from './script';
import { blend, skeletonOf, type Posture } from './skeleton';

export interface Attempt {
  faults: FaultDegrees;
  speedMps: number;
  completed: boolean;
}

/** The truth about one pull. */
export interface DrawnPull {
  completed: boolean;
  startSeconds: number;
  lockoutSeconds: number;
  meanSpeedMps: number;
}

const SECONDS = { bend: 1, atFloor: 0.6, atTop: 0.5, lower: 0.9, hitch: 0.5 };
/** Shares of the bar's travel: a miss stalls at the knee, and a hitch comes on the thigh. */
const MISS_AT = 0.55;
const HITCH_AT = 0.8;

function holding(posture: Posture): Scene {
  const lifter = skeletonOf(posture);
  return { lifter, bar: lifter.hand };
}

function travel(pull: Pull, from: number, to: number, seconds: number): Move {
  return glide(seconds, (share) => holding(pull.at(from + (to - from) * share)));
}

function rise(pull: Pull, { faults, speedMps, completed }: Attempt): Move[] {
  const seconds = pull.travelCm / 100 / speedMps;
  if (!completed) return [travel(pull, 0, MISS_AT, seconds)];
  if (!faults.hitch) return [travel(pull, 0, 1, seconds)];

  const stalled = pull.at(HITCH_AT);
  const dipped = hitched(stalled, faults.hitch);
  return [
    travel(pull, 0, HITCH_AT, seconds * HITCH_AT),
    glide(SECONDS.hitch, (share) => holding(blend(stalled, dipped, share))),
    glide(seconds / 2, (share) => holding(blend(dipped, pull.at(1), share))),
  ];
}

/** Comes down the way it went up, arriving in the posture that the next pull starts from. */
function lower(pull: Pull, from: number, next: Pull): Move {
  return glide(SECONDS.lower, (share) => {
    const height = from * (1 - share);
    return holding(blend(pull.at(height), next.at(height), share));
  });
}

/** Stands over the bar, then bends to take it. */
function approach(start: Posture, idleSeconds: number): Move[] {
  const standing = { ...CLEAN_PULL.top, reachCm: 0, elbowBend: 10 };
  const bending = (share: number): Scene => ({
    lifter: skeletonOf(blend(standing, start, share)),
    bar: skeletonOf(start).hand,
  });
  return [hold(idleSeconds, bending(0)), glide(SECONDS.bend, bending)];
}

export function deadliftSet(
  attempts: readonly Attempt[],
  idleSeconds: number,
): { moves: Move[]; pulls: DrawnPull[] } {
  const firstStart = planPull(attempts[0]?.faults ?? {}).at(0);
  const moves = idleSeconds > 0 ? approach(firstStart, idleSeconds) : [];
  moves.push(hold(SECONDS.atFloor, holding(firstStart)));
  const pulls: DrawnPull[] = [];

  for (const [index, attempt] of attempts.entries()) {
    const pull = planPull(attempt.faults);
    const next = planPull((attempts[index + 1] ?? attempt).faults);
    const startSeconds = secondsOf(moves);
    moves.push(...rise(pull, attempt));
    const lockoutSeconds = secondsOf(moves);
    const meanSpeedMps = pull.travelCm / 100 / (lockoutSeconds - startSeconds);
    pulls.push({ completed: attempt.completed, startSeconds, lockoutSeconds, meanSpeedMps });

    const highest = attempt.completed ? 1 : MISS_AT;
    moves.push(
      hold(SECONDS.atTop, holding(pull.at(highest))),
      lower(pull, highest, next),
      hold(SECONDS.atFloor, holding(next.at(0))),
    );
  }
  return { moves, pulls };
}
