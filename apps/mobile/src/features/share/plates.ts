import { shownWeight, type Unit } from '@chalkline/shared';

const GYM: Record<Unit, { bar: number; plates: [number, ...number[]] }> = {
  kg: { bar: 20, plates: [20, 10, 5, 2.5, 1.25] },
  lb: { bar: 45, plates: [45, 25, 10, 5, 2.5] },
};

/**
 * The plates on one end of a bar, from the collar outwards, each as a share of a full plate.
 * What the plates cannot make up is left off.
 */
export function platesFor(weightKg: number, unit: Unit): number[] {
  const { bar, plates } = GYM[unit];
  const loaded: number[] = [];
  let left = (shownWeight(weightKg, unit) - bar) / 2;
  for (const plate of plates) {
    while (left >= plate) {
      loaded.push(plate / plates[0]);
      left -= plate;
    }
  }
  return loaded;
}
