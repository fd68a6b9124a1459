import {
  daySchema,
  FUTURE_DAY_MESSAGE,
  LIFT_WEIGHT_RANGE,
  liftFieldsSchema,
  localDay,
  MAX_REPS,
  noteSchema,
  PLAIN_SET,
  repsSchema,
  shownWeight,
  toAsciiDigits,
  type Day,
  type LiftEdit,
  type LiftFields,
  type Unit,
} from '@chalkline/shared';
import { clamp, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { typedNumberSchema, typedWeightSchema } from '@/lib/typed-weight';

/** A set as it is typed. Each text keeps the name of the field that it is read into. */
export type SetValues = Record<'performedAt' | 'weightKg' | 'reps' | 'note', string> &
  Pick<LiftFields, 'variant' | 'rpe' | 'warmUp'>;

/** The date of a form in which none was chosen. It is read on saving, so it cannot go stale. */
export const TODAY = 'today';

export function dayOf(performedAt: string): Day {
  return performedAt === TODAY ? localDay(new Date()) : performedAt;
}

/** The smallest pair of plates in most gyms. */
export const WEIGHT_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };
const EMPTY_BAR: Record<Unit, number> = { kg: 20, lb: 45 };

const typedRepsSchema = z
  .string()
  .overwrite(toAsciiDigits)
  .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
  .pipe(repsSchema);

/** A set logged further east may be dated tomorrow, so the day it `openedOn` always passes. */
export function setValuesSchema(unit: Unit, openedOn: string): z.ZodType<LiftFields, SetValues> {
  return liftFieldsSchema.extend({
    weightKg: typedWeightSchema(LIFT_WEIGHT_RANGE, unit),
    reps: typedRepsSchema,
    performedAt: z
      .string()
      .overwrite(dayOf)
      .pipe(daySchema)
      .refine((day) => day <= dayOf(TODAY) || day === openedOn, FUTURE_DAY_MESSAGE),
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

/** Another set like `like`, so that saving it takes one tap. Its effort and note are its own. */
export function startingValues(like: LiftFields | undefined, day: string, unit: Unit): SetValues {
  const set = like ? valuesOf(like, unit) : { weightKg: '', reps: '5', ...PLAIN_SET };
  return { ...set, performedAt: day, rpe: null, note: '' };
}

export function typedWeightKg(text: string, unit: Unit): number | undefined {
  return typedWeightSchema(LIFT_WEIGHT_RANGE, unit).safeParse(text).data;
}

/** The weight and reps typed so far, or null until both can be read. */
export function typedSet(
  weightText: string,
  repsText: string,
  unit: Unit,
): Pick<LiftFields, 'weightKg' | 'reps'> | null {
  const weightKg = typedWeightKg(weightText, unit);
  const reps = typedRepsSchema.safeParse(repsText).data;
  return weightKg === undefined || reps === undefined ? null : { weightKg, reps };
}

/** A weight that reads as an earlier set's takes its exact value, and not its rounded text. */
export function unrounded(typedKg: number, earlier: readonly LiftFields[], unit: Unit): number {
  const shown = shownWeight(typedKg, unit);
  return earlier.find(({ weightKg }) => shownWeight(weightKg, unit) === shown)?.weightKg ?? typedKg;
}

/** Only what the lifter changed, so that another phone's edit of another field stands. */
export function editBetween(before: LiftFields, after: LiftFields, unit: Unit): LiftEdit {
  const exact = { ...after, weightKg: unrounded(after.weightKg, [before], unit) };
  return pickBy(exact, (value, name) => value !== before[name]);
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
