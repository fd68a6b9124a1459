import {
  toAsciiDigits,
  toKg,
  weightKgSchema,
  type Unit,
  type WeightRange,
} from '@chalkline/shared';
import { z } from 'zod';

/** As Arabic and full-width keypads type them. */
const OTHER_POINTS = /[\u066B\uFF0E]/g;
const OTHER_COMMAS = /[\u060C\uFF0C]/g;

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9][.,]\d{3}$/;

/** A number as it is typed. Some keypads offer only a comma, so either mark is the decimal one. */
export const typedNumberSchema = z
  .string()
  .trim()
  .overwrite((text) => toAsciiDigits(text).replace(OTHER_POINTS, '.').replace(OTHER_COMMAS, ','))
  .min(1, { error: 'Enter a weight.', abort: true })
  .regex(DECIMAL, { error: 'Enter a number, such as 102.5.', abort: true })
  .refine((text) => !THOUSANDS_OR_DECIMAL.test(text), {
    error: ({ input }) => ambiguityMessage(String(input)),
  })
  .transform(readDecimal);

/** Text typed in the lifter's unit, read as kilograms. */
export function typedWeightSchema(range: WeightRange, unit: Unit): z.ZodType<number, string> {
  return typedNumberSchema
    .transform((value) => toKg(value, unit))
    .pipe(weightKgSchema(range, unit));
}

function readDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function ambiguityMessage(text: string): string {
  return `${text} could mean ${readDecimal(text)} or ${text.replace(/[.,]/, '')}. Leave out the thousands mark, or use two decimals at most.`;
}
