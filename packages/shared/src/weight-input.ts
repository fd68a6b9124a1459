import { z } from 'zod';

import { fromKg, type Unit } from './units';

export interface WeightRange {
  minKg: number;
  maxKg: number;
}

/** A weight in kilograms, whose messages give the limits in the lifter's unit. */
export function weightKgSchema(range: WeightRange, unit: Unit = 'kg'): z.ZodNumber {
  // Rounded inwards, so that typing the stated limit is accepted.
  const min = Math.ceil(fromKg(range.minKg, unit) * 100) / 100;
  const max = Math.floor(fromKg(range.maxKg, unit) * 100) / 100;
  return z
    .number('Enter a weight.')
    .positive({ error: 'Enter a weight above 0.', abort: true })
    .min(range.minKg, `Enter at least ${min} ${unit}.`)
    .max(range.maxKg, `Enter at most ${max} ${unit}.`);
}
