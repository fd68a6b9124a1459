import { randomUUID } from 'node:crypto';

import { localDay, type NewLift } from '@chalkline/shared';
import { subDays, subMinutes } from 'date-fns';

import type { DemoLifter } from './lifters';

/** `share` is of the lifter's max on the day. */
type PlannedSet = Pick<NewLift, 'reps' | 'variant' | 'rpe' | 'warmUp'> & { share: number };

const WARM_UPS: PlannedSet[] = [
  { share: 0.31, reps: 5, warmUp: true },
  { share: 0.52, reps: 3, warmUp: true },
  { share: 0.72, reps: 2, warmUp: true },
];

const GAIN_PER_DAY = 0.0006;
const BACK_OFF_SHARE = 0.9;
const PLATE_STEP_KG = 2.5;
const MINUTES_BETWEEN_SETS = 4;

/** A repeating wave of sessions. */
const WAVE: PlannedSet[][] = [
  workUpTo({ share: 0.86, reps: 5, rpe: 9 }, 2),
  [
    ...workUpTo({ share: 0.88, reps: 3, rpe: 8 }, 2),
    ...times(3, { share: 0.6, reps: 8, variant: 'romanian' }),
  ],
  [
    ...workUpTo({ share: 0.97, reps: 1, rpe: 9.5 }, 0),
    ...times(2, { share: 0.9, reps: 6, variant: 'trap-bar' }),
  ],
  workUpTo({ share: 0.76, reps: 8, rpe: 8.5 }, 2),
  workUpTo({ share: 0.92, reps: 2, rpe: 8.5, variant: 'sumo' }, 2),
];

/** A lifter's sessions, newest first and ending today. */
export function trainingOf(lifter: DemoLifter, now: Date): NewLift[][] {
  const sessions: NewLift[][] = [];
  const [wave, rests] = [repeat(WAVE), repeat(lifter.restDays)];
  for (let daysAgo = 0; daysAgo < lifter.weeksTrained * 7; daysAgo += rests.next().value) {
    const plan = wave.next().value;
    const maxKg = lifter.maxKg * (1 - GAIN_PER_DAY * daysAgo);
    const end = subDays(now, daysAgo);
    sessions.push(
      plan.map(({ share, ...set }, index) => ({
        ...set,
        id: randomUUID(),
        performedAt: localDay(end),
        createdAt: subMinutes(end, (plan.length - 1 - index) * MINUTES_BETWEEN_SETS).toISOString(),
        weightKg: loadable(maxKg * share),
      })),
    );
  }
  return sessions;
}

/** Warm-ups, the top set, then lighter sets of the same reps. */
function workUpTo(topSet: PlannedSet, backOffSets: number): PlannedSet[] {
  const { share, reps, variant } = topSet;
  return [
    ...WARM_UPS.map((warmUp) => ({ ...warmUp, variant })),
    topSet,
    ...times(backOffSets, { share: share * BACK_OFF_SHARE, reps, variant }),
  ];
}

function times(count: number, set: PlannedSet): PlannedSet[] {
  return Array.from({ length: count }, () => set);
}

function loadable(weightKg: number): number {
  return Math.round(weightKg / PLATE_STEP_KG) * PLATE_STEP_KG;
}

function* repeat<T>(items: T[]): Generator<T, never> {
  for (;;) yield* items;
}
