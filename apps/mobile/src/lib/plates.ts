import { shownWeight, type Unit } from '@chalkline/shared';

/** The bar and the plates of an ordinary gym, in its own unit. */
export const GYM: Record<Unit, { bar: number; plates: [number, ...number[]] }> = {
  kg: { bar: 20, plates: [20, 10, 5, 2.5, 1.25] },
  lb: { bar: 45, plates: [45, 25, 10, 5, 2.5] },
};

/** The plates on one end of a bar, heaviest first. What they cannot make up is left off. */
export function platesFor(weightKg: number, unit: Unit): number[] {
  const { bar, plates } = GYM[unit];
  const loaded: number[] = [];
  let left = (shownWeight(weightKg, unit) - bar) / 2;
  for (const plate of plates) {
    while (left >= plate) {
      loaded.push(plate);
      left -= plate;
    }
  }
  return loaded;
}

/** How large to draw a plate, where the heaviest is 1. */
export function plateScale(plate: number, unit: Unit): number {
  return Math.sqrt(plate / GYM[unit].plates[0]);
}
