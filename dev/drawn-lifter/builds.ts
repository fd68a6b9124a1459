/** Lengths are centimetres between joints. The forearm reaches to the bar in the hand. */
export interface Build {
  shin: number;
  thigh: number;
  trunk: number;
  upperArm: number;
  forearm: number;
  /** Multiplies every breadth and thickness. */
  girth: number;
}

export const BUILDS = {
  /** About 178 cm. */
  average: { shin: 43, thigh: 43, trunk: 50, upperArm: 33, forearm: 37, girth: 1 },
  /** About 160 cm. */
  short: { shin: 38, thigh: 39, trunk: 45, upperArm: 29, forearm: 33, girth: 0.9 },
  /** About 193 cm. */
  tall: { shin: 47, thigh: 47, trunk: 54, upperArm: 36, forearm: 40, girth: 1.05 },
  'long-legged': { shin: 45, thigh: 46, trunk: 46, upperArm: 34, forearm: 38, girth: 0.92 },
  stocky: { shin: 40, thigh: 40, trunk: 53, upperArm: 31, forearm: 35, girth: 1.22 },
} satisfies Record<string, Build>;

export type BuildName = keyof typeof BUILDS;
export const BUILD_NAMES = Object.keys(BUILDS) as BuildName[];

/** How far each ankle and hand is from the midline, and how far the toes turn out. */
export const STANCES = {
  conventional: { ankleCm: 13, gripCm: 28, toesOutDegrees: 8 },
  sumo: { ankleCm: 40, gripCm: 18, toesOutDegrees: 38 },
};
export type Stance = keyof typeof STANCES;

/** Where the bar rests, and the plates on it. A stick is held where a loaded bar would be. */
export const LOADS = {
  plates: { barHeightCm: 22.5, plateRadiusCm: 22.5 },
  'small plates': { barHeightCm: 12, plateRadiusCm: 12 },
  stick: { barHeightCm: 22.5, plateRadiusCm: null },
};
export type Load = keyof typeof LOADS;

export interface Lifter {
  build: Build;
  stance: Stance;
  load: Load;
}
