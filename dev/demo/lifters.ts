import type { DrawingOptions } from '../drawn-lifter';

export interface DemoLifter {
  email: string;
  displayName: string;
  bodyweightKg: number;
  /** The most they could lift today. */
  maxKg: number;
  weeksTrained: number;
  /** The gaps between sessions, repeated. */
  restDays: number[];
  /** Each filmed top set, newest first. No two look alike, or only one could be Verified. */
  videos: (Omit<DrawingOptions, 'reps'> & { sessionsAgo?: number })[];
}

export const DEMO_LIFTER: DemoLifter = {
  email: 'demo@example.com',
  displayName: 'Sam Carter',
  bodyweightKg: 83,
  maxKg: 194,
  weeksTrained: 52,
  restDays: [3, 4, 3, 2, 5, 4, 3, 4, 7],
  videos: [
    { speedMps: 0.46, faults: { 'rounded-back': [0, 0, 0, 0.7, 1] }, speedLossPercent: 28 },
    {
      sessionsAgo: 6,
      distanceCm: 340,
      speedMps: 0.39,
      faults: { 'rounded-back': 0.8 },
      speedLossPercent: 20,
    },
    { sessionsAgo: 12, facing: 'left', speedMps: 0.27 },
    {
      sessionsAgo: 16,
      yawDegrees: 20,
      speedMps: 0.37,
      faults: { 'early-hip-rise': 1 },
      speedLossPercent: 20,
    },
    {
      sessionsAgo: 20,
      facing: 'left',
      distanceCm: 430,
      speedMps: 0.41,
      faults: { 'rounded-back': 1, 'bar-drift': 0.7 },
      speedLossPercent: 25,
    },
  ],
};

export const RIVALS: DemoLifter[] = [
  rival('Tomasz Wiśniewski', {
    bodyweightKg: 108,
    maxKg: 285,
    restDays: [7],
    videos: [{ build: 'tall', yawDegrees: 30 }],
  }),
  rival('Dayo Adeyemi', { bodyweightKg: 93, maxKg: 255, restDays: [3, 4], videos: [] }),
  rival('Ingrid Solberg', {
    bodyweightKg: 76,
    maxKg: 210,
    restDays: [2, 2, 3],
    videos: [{ facing: 'left', yawDegrees: 25, faults: { 'lean-back': 0.7 } }],
  }),
  rival('Mateo Rojas', { bodyweightKg: 82, maxKg: 202.5, restDays: [5], videos: [] }),
  rival('Haruto', { bodyweightKg: 68, maxKg: 180, restDays: [1, 2, 4], videos: [] }),
  rival('Priya Nair', {
    bodyweightKg: 61,
    maxKg: 150,
    restDays: [3, 4],
    videos: [{ build: 'short', faults: { hitch: 1 } }],
  }),
  rival('Big Len', { bodyweightKg: 99, maxKg: 140, restDays: [7], videos: [] }),
  rival('Zoë Martin', { bodyweightKg: 57, maxKg: 112.5, restDays: [2, 5], videos: [] }),
];

function rival(
  displayName: string,
  training: Omit<DemoLifter, 'email' | 'displayName' | 'weeksTrained'>,
): DemoLifter {
  const email = `${displayName.toLowerCase().replace(/[^a-z]/g, '')}@example.com`;
  return { email, displayName, weeksTrained: 12, ...training };
}
