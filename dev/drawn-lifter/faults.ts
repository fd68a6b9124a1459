import { blend, type Posture } from './skeleton';

/** The four postures that a pull passes through. */
export type Stage = 'floor' | 'shin' | 'knee' | 'top';

const FLAT = { elbowBend: 0, humpCm: 0 };

export const CLEAN_PULL: Record<Stage, Posture> = {
  floor: { shin: 14, thigh: 66, trunk: 61, reachCm: 5, ...FLAT },
  shin: { shin: 8, thigh: 51, trunk: 59, reachCm: 5, ...FLAT },
  knee: { shin: 2, thigh: 33, trunk: 50, reachCm: 5, ...FLAT },
  top: { shin: 2, thigh: -2, trunk: 0, reachCm: 5, ...FLAT },
};

/** What each fault changes when it is marked. A hitch is a move of its own, in `deadlift.ts`. */
const FAULTS = {
  'rounded-back': { floor: { humpCm: 8 }, shin: { humpCm: 8 }, knee: { humpCm: 8 } },
  'early-hip-rise': {
    shin: { shin: -4, thigh: 17, trunk: 85 },
    knee: { shin: -4, thigh: 16, trunk: 70 },
  },
  'squatted-start': {
    floor: { shin: 36, trunk: 27 },
    shin: { shin: 26, thigh: 72, trunk: 27 },
    knee: { shin: 14, thigh: 47, trunk: 26 },
  },
  'bar-drift': { shin: { reachCm: 12 }, knee: { reachCm: 24 }, top: { reachCm: 12 } },
  'soft-lockout': { top: { shin: 13, thigh: 23, trunk: 25 } },
  'lean-back': { top: { shin: 8, thigh: -10, trunk: -28 } },
  hitch: {},
  'bent-arms': {
    floor: { elbowBend: 25 },
    shin: { elbowBend: 68 },
    knee: { elbowBend: 72 },
    top: { elbowBend: 68 },
  },
  'partial-range': {
    floor: { shin: 2, thigh: 31, trunk: 49 },
    shin: { shin: 2, thigh: 27, trunk: 43 },
    knee: { shin: 2, thigh: 20, trunk: 33 },
  },
} satisfies Record<string, Partial<Record<Stage, Partial<Posture>>>>;

export type DrawnFault = keyof typeof FAULTS;
export const DRAWN_FAULTS = Object.keys(FAULTS) as DrawnFault[];

/** From 0, absent, to 1, marked. */
export type FaultDegrees = Partial<Record<DrawnFault, number>>;

export function postureAt(stage: Stage, degrees: FaultDegrees): Posture {
  return DRAWN_FAULTS.reduce((posture, fault) => {
    const changes: Partial<Record<Stage, Partial<Posture>>> = FAULTS[fault];
    return blend(posture, { ...posture, ...changes[stage] }, degrees[fault] ?? 0);
  }, CLEAN_PULL[stage]);
}
