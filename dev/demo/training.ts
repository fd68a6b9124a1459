import { randomUUID } from 'node:crypto';

import { localDay, type NewLift } from '@chalkline/shared';
import { subDays, subMinutes } from 'date-fns';

import type { DemoLifter } from './lifters';

/** A repeating wave of sessions: each one's reps, share of the lifter's max, and number of sets. */
const WAVE = [
  { reps: 5, share: 0.86, sets: 3 },
  { reps: 3, share: 0.88, sets: 2 },
  { reps: 1, share: 0.97, sets: 1 },
  { reps: 5, share: 0.82, sets: 4 },
  { reps: 3, share: 0.87, sets: 3 },
];

const GAIN_PER_DAY = 0.0006;
const BACK_OFF_SHARE = 0.9;
const PLATE_STEP_KG = 2.5;
const MINUTES_BETWEEN_SETS = 4;

/** A lifter's sessions, newest first and ending today, each with its top set first. */
export function trainingOf(lifter: DemoLifter, now: Date): NewLift[][] {
  const sessions: NewLift[][] = [];
  const [wave, rests] = [repeat(WAVE), repeat(lifter.restDays)];
  for (let daysAgo = 0; daysAgo < lifter.weeksTrained * 7; daysAgo += rests.next().value) {
    const { reps, share, sets } = wave.next().value;
    const topKg = lifter.maxKg * (1 - GAIN_PER_DAY * daysAgo) * share;
    const end = subDays(now, daysAgo);
    sessions.push(
      Array.from({ length: sets }, (_, set) => ({
        id: randomUUID(),
        performedAt: localDay(end),
        createdAt: subMinutes(end, (sets - set) * MINUTES_BETWEEN_SETS).toISOString(),
        weightKg: loadable(set === 0 ? topKg : topKg * BACK_OFF_SHARE),
        reps,
      })),
    );
  }
  return sessions;
}

function loadable(weightKg: number): number {
  return Math.round(weightKg / PLATE_STEP_KG) * PLATE_STEP_KG;
}

function* repeat<T>(items: T[]): Generator<T, never> {
  for (;;) yield* items;
}
