import { deadliftSet, type Attempt, type DrawnPull } from './deadlift';
import { encodeVideo } from './encode';
import type { DrawnFault } from './faults';
import { drawPicture, type Camera } from './picture';
import { film, hold, secondsOf, type Move } from './script';
import { PLATE_RADIUS_CM } from './skeleton';
import { squatSet } from './squat';

export { DRAWN_FAULTS, type DrawnFault } from './faults';

export interface DrawingOptions extends Partial<Camera> {
  reps: number;
  /** From 0, absent, to 1, marked: one degree for the whole set, or one for each rep. */
  faults?: Partial<Record<DrawnFault, number | number[]>>;
  /** The first rep's mean bar speed. */
  speedMps?: number;
  /** How much slower the last rep is than the first. */
  speedLossPercent?: number;
  /** Adds one more pull, which stalls at the knee. */
  missedAttempt?: boolean;
  /** Time spent standing over the bar before the set. */
  idleSeconds?: number;
  scene?: 'deadlift' | 'squat' | 'empty';
  fps?: number;
}

export interface Drawing {
  seconds: number;
  reps: DrawnPull[];
}

function attemptsOf(options: DrawingOptions): Attempt[] {
  const { reps, faults = {}, speedMps = 0.45, speedLossPercent = 0, missedAttempt } = options;
  return Array.from({ length: missedAttempt ? reps + 1 : reps }, (_, index) => {
    const degrees = Object.entries(faults).map(
      ([fault, degree]) => [fault, Array.isArray(degree) ? degree[index] : degree] as const,
    );
    const fatigue = Math.min(1, index / Math.max(1, reps - 1));
    return {
      faults: Object.fromEntries(degrees),
      speedMps: speedMps * (1 - (fatigue * speedLossPercent) / 100),
      completed: index < reps,
    };
  });
}

function scriptOf(options: DrawingOptions): { moves: Move[]; pulls: DrawnPull[] } {
  switch (options.scene ?? 'deadlift') {
    case 'deadlift':
      return deadliftSet(attemptsOf(options), options.idleSeconds ?? 0);
    case 'squat':
      return { moves: squatSet(options.reps), pulls: [] };
    case 'empty':
      return { moves: [hold(3, { lifter: null, bar: { x: 0, y: PLATE_RADIUS_CM } })], pulls: [] };
  }
}

/** Writes a video of a cartoon lifter, and returns the truth about what it shows. */
export async function drawLifterVideo(path: string, options: DrawingOptions): Promise<Drawing> {
  const { size = { width: 540, height: 960 }, facing = 'right', fps = 30 } = options;
  const { moves, pulls } = scriptOf(options);
  const pictures = film(moves, fps).map((scene) => drawPicture(scene, { size, facing }));
  await encodeVideo(path, pictures, size, fps);
  return { seconds: secondsOf(moves), reps: pulls.filter((pull) => pull.completed) };
}
