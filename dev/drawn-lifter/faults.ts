import type { Stance } from './builds';
import { blend, type Posture } from './skeleton';

/** The four postures that a pull passes through. */
export type Stage = 'floor' | 'shin' | 'knee' | 'top';

const SOUND = { reachCm: 5, elbowBend: 0, humpCm: 0 };

export const STANDING: Posture = { shin: 2, thigh: -2, trunk: 0, ...SOUND };

const CLEAN_PULL: Record<Stance, Record<Stage, Posture>> = {
  conventional: {
    floor: { shin: 13, thigh: 57, trunk: 68, ...SOUND },
    shin: { shin: 7, thigh: 44, trunk: 64, ...SOUND },
    knee: { shin: 2, thigh: 30, trunk: 52, ...SOUND },
    top: STANDING,
  },
  sumo: {
    floor: { shin: 12, thigh: 68, trunk: 54, ...SOUND },
    shin: { shin: 7, thigh: 54, trunk: 51, ...SOUND },
    knee: { shin: 2, thigh: 36, trunk: 42, ...SOUND },
    top: STANDING,
  },
};

/** What each fault changes when it is clear. A hitch is a move of its own, in `deadlift.ts`. */
const FAULTS = {
  'rounded-back': { floor: { humpCm: 10 }, shin: { humpCm: 10 }, knee: { humpCm: 10 } },
  'early-hip-rise': {
    floor: { shin: 18, thigh: 70, trunk: 56 },
    shin: { shin: -5, thigh: 14, trunk: 86 },
    knee: { shin: -4, thigh: 16, trunk: 70 },
  },
  'squatted-start': {
    floor: { shin: 36, thigh: 84, trunk: 27 },
    shin: { shin: 26, thigh: 72, trunk: 27 },
    knee: { shin: 13, thigh: 47, trunk: 26 },
  },
  'stiff-legged-start': {
    floor: { shin: -4, thigh: 26, trunk: 91 },
    shin: { shin: -4, thigh: 24, trunk: 79 },
    knee: { shin: -3, thigh: 20, trunk: 60 },
  },
  'bar-drift': { shin: { reachCm: 14 }, knee: { reachCm: 24 }, top: { reachCm: 12 } },
  'soft-lockout': { top: { shin: 21, thigh: 25, trunk: 26 } },
  'lean-back': { top: { shin: 8, thigh: -10, trunk: -33, reachCm: 11 } },
  hitch: {},
  'bent-arms': {
    floor: { elbowBend: 25 },
    shin: { elbowBend: 68 },
    knee: { elbowBend: 72 },
    top: { elbowBend: 68 },
  },
  'partial-range': {
    floor: { shin: 5, thigh: 27, trunk: 47, reachCm: 3 },
    shin: { shin: 5, thigh: 23, trunk: 41, reachCm: 3 },
    knee: { shin: 4, thigh: 16, trunk: 28, reachCm: 3 },
  },
} satisfies Record<string, Partial<Record<Stage, Partial<Posture>>>>;

export type DrawnFault = keyof typeof FAULTS;
export const DRAWN_FAULTS = Object.keys(FAULTS) as DrawnFault[];

/** From 0, absent, to 1, as a coach would call clear. */
export type FaultDegrees = Partial<Record<DrawnFault, number>>;

export function postureAt(stage: Stage, degrees: FaultDegrees, stance: Stance): Posture {
  return DRAWN_FAULTS.reduce((posture, fault) => {
    const changes: Partial<Record<Stage, Partial<Posture>>> = FAULTS[fault];
    return blend(posture, { ...posture, ...changes[stage] }, degrees[fault] ?? 0);
  }, CLEAN_PULL[stance][stage]);
}
