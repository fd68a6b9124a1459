import {
  daySchema,
  FUTURE_DAY_MESSAGE,
  LIFT_WEIGHT_RANGE,
  liftFieldsSchema,
  MAX_REPS,
  noteSchema,
  PLAIN_SET,
  repsSchema,
  shownWeight,
  toAsciiDigits,
  typedNumberSchema,
  typedWeightSchema,
  type Day,
  type LiftEdit,
  type LiftFields,
  type Unit,
} from '@chalkline/shared';
import { clamp } from 'es-toolkit';
import { z } from 'zod';

/** A set as it is typed. Each text keeps the name of the field that it is read into. */
export type SetValues = Record<'performedAt' | 'weightKg' | 'reps' | 'note', string> &
  Pick<LiftFields, 'variant' | 'rpe' | 'warmUp'>;

/** The smallest pair of plates in most gyms. */
export const WEIGHT_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };
const EMPTY_BAR: Record<Unit, number> = { kg: 20, lb: 45 };

const typedRepsSchema = z
  .string()
  .overwrite(toAsciiDigits)
  .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
  .pipe(repsSchema);

export function setValuesSchema(unit: Unit, latestDay: Day): z.ZodType<LiftFields, SetValues> {
  return liftFieldsSchema.extend({
    weightKg: typedWeightSchema(LIFT_WEIGHT_RANGE, unit),
    reps: typedRepsSchema,
    performedAt: daySchema.refine((day) => day <= latestDay, FUTURE_DAY_MESSAGE),
    note: z
      .string()
      .trim()
      .pipe(noteSchema)
      .transform((note) => note || null),
  });
}

export function valuesOf(set: LiftFields, unit: Unit): SetValues {
  const { weightKg, reps, performedAt, note, variant, rpe, warmUp } = set;
  return {
    weightKg: String(shownWeight(weightKg, unit)),
    reps: String(reps),
    performedAt,
    note: note ?? '',
    variant,
    rpe,
    warmUp,
  };
}

/** The last set's weight and reps, so that repeating it takes two taps. */
export function startingValues(last: LiftFields | undefined, today: Day, unit: Unit): SetValues {
  const load = last ? valuesOf(last, unit) : { weightKg: '', reps: '5' };
  return { ...load, ...PLAIN_SET, performedAt: today, note: '' };
}

/** The weight and reps typed so far, or null until both can be read. */
export function typedSet(
  weightText: string,
  repsText: string,
  unit: Unit,
): Pick<LiftFields, 'weightKg' | 'reps'> | null {
  const weightKg = typedWeightSchema(LIFT_WEIGHT_RANGE, unit).safeParse(weightText).data;
  const reps = typedRepsSchema.safeParse(repsText).data;
  return weightKg === undefined || reps === undefined ? null : { weightKg, reps };
}

/** A weight that still reads as it did stays exact, and is not replaced by its rounded text. */
export function unrounded(typedKg: number, beforeKg: number, unit: Unit): number {
  return shownWeight(typedKg, unit) === shownWeight(beforeKg, unit) ? beforeKg : typedKg;
}

/** Only what the lifter changed, so that another phone's edit of another field stands. */
export function editBetween(before: LiftFields, after: LiftFields, unit: Unit): LiftEdit {
  const weightKg = unrounded(after.weightKg, before.weightKg, unit);
  return {
    ...(weightKg !== before.weightKg && { weightKg }),
    ...(after.reps !== before.reps && { reps: after.reps }),
    ...(after.performedAt !== before.performedAt && { performedAt: after.performedAt }),
    ...(after.note !== before.note && { note: after.note }),
  };
}

/** Stays put where a step would leave the limits. From nothing, it starts at the empty bar. */
export function steppedWeight(text: string, direction: 1 | -1, unit: Unit): string {
  const weight = typedNumberSchema.safeParse(text).data;
  if (weight === undefined) return String(EMPTY_BAR[unit]);
  const next = Math.round((weight + direction * WEIGHT_STEP[unit]) * 100) / 100;
  const isTooHeavy = direction > 0 && next > shownWeight(LIFT_WEIGHT_RANGE.maxKg, unit);
  return next <= 0 || isTooHeavy ? text : String(next);
}

export function steppedReps(text: string, direction: 1 | -1): string {
  return String(clamp((Number.parseInt(toAsciiDigits(text), 10) || 0) + direction, 1, MAX_REPS));
}
