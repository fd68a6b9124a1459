import {
  formatValue,
  fromKg,
  shownEstimate,
  shownWeight,
  type Unit,
  type WeightAndReps,
} from '@chalkline/shared';

/** A computed weight, such as a set's volume. Fractions of a pound would be conversion noise. */
export function shownTotal(kg: number, unit: Unit): number {
  return unit === 'lb' ? Math.round(fromKg(kg, unit)) : shownWeight(kg, unit);
}

/** The volume of many sets, in whole units. */
export function shownVolume(kg: number, unit: Unit): number {
  return Math.round(fromKg(kg, unit));
}

export function formatTotal(kg: number, unit: Unit): string {
  return `${formatValue(shownTotal(kg, unit))} ${unit}`;
}

export function formatVolume(kg: number, unit: Unit): string {
  return `${formatValue(shownVolume(kg, unit))} ${unit}`;
}

export function formatEstimate(set: WeightAndReps, unit: Unit): string {
  return `${formatValue(shownEstimate(set, unit))} ${unit}`;
}
