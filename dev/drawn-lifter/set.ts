import { mapValues } from 'es-toolkit';
import { BUILDS, LOADS, type BuildName, type Lifter, type Load, type Stance } from './builds';
import { TRIPOD, type Camera } from './camera';
import { deadliftSet, type Attempt, type DrawnPull, type Pacing } from './deadlift';
import type { DrawnFault } from './faults';
import { hold, type Move } from './script';
import { squatSet } from './squat';

export interface DrawingOptions extends Partial<Camera>, Partial<Pacing> {
  reps: number;
  /** From 0, absent, to 1, clear: one degree for the whole set, or one for each rep. */
  faults?: Partial<Record<DrawnFault, number | number[]>>;
  /** The first rep's mean bar speed, or each rep's. */
  speedMps?: number | number[];
  /** How much slower the last rep is than the first. */
  speedLossPercent?: number;
  /** Adds one more pull, which stalls at the knee. */
  missedAttempt?: boolean;
  build?: BuildName;
  stance?: Stance;
  load?: Load;
  scene?: 'deadlift' | 'squat' | 'empty';
  fps?: number;
}

/** Everything that happens in a video, and where it is seen from. */
export interface PlannedSet {
  camera: Camera;
  load: Load;
  moves: Move[];
  pulls: DrawnPull[];
}

const USUAL_SPEED_MPS = 0.45;
const USUAL_PACING: Pacing = { idleSeconds: 0, restSeconds: 0.6, standsUpAfter: false };

function attemptsOf(options: DrawingOptions): Attempt[] {
  const { reps, faults = {}, speedMps, speedLossPercent = 0, missedAttempt } = options;
  return Array.from({ length: missedAttempt ? reps + 1 : reps }, (_, index) => {
    const forThisRep = (value?: number | number[]): number | undefined =>
      Array.isArray(value) ? value[index] : value;
    const fatigue = Math.min(1, index / Math.max(1, reps - 1));
    return {
      faults: mapValues(faults, forThisRep),
      speedMps:
        (forThisRep(speedMps) ?? USUAL_SPEED_MPS) * (1 - (fatigue * speedLossPercent) / 100),
      completed: index < reps,
    };
  });
}

export function planSet(options: DrawingOptions): PlannedSet {
  const { build = 'average', stance = 'conventional', load = 'plates' } = options;
  const lifter: Lifter = { build: BUILDS[build], stance, load };
  const setting = { camera: { ...TRIPOD, ...options }, load };

  switch (options.scene ?? 'deadlift') {
    case 'deadlift':
      return {
        ...setting,
        ...deadliftSet(lifter, attemptsOf(options), { ...USUAL_PACING, ...options }),
      };
    case 'squat':
      return { ...setting, moves: squatSet(lifter, options.reps), pulls: [] };
    case 'empty': {
      const bar = { x: 0, y: LOADS[load].barHeightCm, z: 0 };
      return { ...setting, moves: [hold(3, { body: null, bar })], pulls: [] };
    }
  }
}
