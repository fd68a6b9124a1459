import { estimatedMaxKg, markRecords, PLAIN_SET, volumeKg } from '@chalkline/shared';
import fc from 'fast-check';
import { onTestFinished, vi } from 'vitest';

import { shiftDay } from '../day-span';
import { trainingHistory } from '../history';

/** The furthest from UTC on each side, and three whose clocks change, Santiago's at midnight. */
export const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Auckland',
  'Europe/London',
  'America/Santiago',
  'Pacific/Pago_Pago',
];

export function travelTo(zone: string) {
  vi.stubEnv('TZ', zone);
  onTestFinished(() => vi.unstubAllEnvs());
}

/** Sets saved in the order given, with their records marked. */
export function aLog(sets) {
  return markRecords(
    sets.map(
      ({ day = '2026-05-04', weightKg = 100, reps = 1, formScore = null, ...fields }, index) => ({
        id: `lift-${index}`,
        performedAt: day,
        createdAt: new Date(index * 1000).toISOString(),
        weightKg,
        reps,
        est1rmKg: estimatedMaxKg(weightKg, reps),
        volumeKg: volumeKg(weightKg, reps),
        formScore,
        partlySeen: false,
        fastestRepMps: null,
        ...PLAIN_SET,
        ...fields,
      }),
    ),
  );
}

export function aHistory(sets) {
  return trainingHistory(aLog(sets));
}

export const THREE_YEARS = { from: '2024-01-01', to: '2026-12-31' };

export const anyDay = fc.nat(1095).map((days) => shiftDay(THREE_YEARS.from, days));

export const anySets = fc.array(
  fc.record({
    day: anyDay,
    weightKg: fc.integer({ min: 60, max: 200 }),
    reps: fc.integer({ min: 1, max: 10 }),
    formScore: fc.option(fc.nat(100)),
  }),
  { minLength: 1, size: 'medium' },
);
