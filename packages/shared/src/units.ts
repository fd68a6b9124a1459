import { z } from 'zod';

export const unitSchema = z.enum(['kg', 'lb'], 'Choose kg or lb.');
export type Unit = z.infer<typeof unitSchema>;

const LB_PER_KG = 2.20462;

/** Just under 0.01 kg: a smaller gap comes from another app's rounding, not from a plate. */
const SAME_WEIGHT_KG = 0.009;

export function toKg(value: number, unit: Unit): number {
  return unit === 'kg' ? value : value / LB_PER_KG;
}

export function fromKg(kg: number, unit: Unit): number {
  return unit === 'kg' ? kg : kg * LB_PER_KG;
}

export function isHeavier(kg: number, thanKg: number): boolean {
  return kg - thanKg > SAME_WEIGHT_KG;
}

export function isSameWeight(aKg: number, bKg: number): boolean {
  return !isHeavier(aKg, bKg) && !isHeavier(bKg, aKg);
}

/** A load or a bodyweight as the lifter reads it: two decimals at most. */
export function shownWeight(kg: number, unit: Unit): number {
  return Math.round(fromKg(kg, unit) * 100) / 100;
}

const valueFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export function formatValue(value: number): string {
  return valueFormat.format(value);
}

export function formatWeight(kg: number, unit: Unit): string {
  return `${formatValue(shownWeight(kg, unit))} ${unit}`;
}

export function formatSet(lift: { weightKg: number; reps: number }, unit: Unit): string {
  return `${formatWeight(lift.weightKg, unit)} × ${lift.reps}`;
}
