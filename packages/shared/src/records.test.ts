import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PLAIN_SET } from './lift';
import { markRecords } from './records';
import { toKg } from './units';

let saved = 0;

/** Each lift is saved a second after the one built before it. */
function aLift({ weightKg, reps = 1, performedAt = '2026-05-04', ...fields }) {
  saved += 1;
  const createdAt = new Date(saved * 1000).toISOString();
  return {
    id: `lift-${saved}`,
    performedAt,
    createdAt,
    weightKg,
    reps,
    ...PLAIN_SET,
    ...fields,
  };
}

const anyLog = fc.array(
  fc
    .record({
      weightKg: fc.integer({ min: 100, max: 120 }),
      reps: fc.integer({ min: 1, max: 5 }),
      performedAt: fc.constantFrom('2026-05-04', '2026-05-05', '2026-06-01'),
    })
    .map(aLift),
);

test('a first lift is a record', () => {
  expect(markRecords([aLift({ weightKg: 60 })])).toMatchObject([
    { isPrWeight: true, isPrE1rm: true },
  ]);
});

test('225 lb twice is one record', () => {
  const [, second] = markRecords([
    aLift({ weightKg: 102.05828325 }),
    aLift({ weightKg: toKg(225, 'lb') }),
  ]);

  expect(second).toMatchObject({ isPrWeight: false, isPrE1rm: false });
});

test('145 kg after 310 lb is a record', () => {
  const [, second] = markRecords([
    aLift({ weightKg: toKg(310, 'lb'), reps: 5 }),
    aLift({ weightKg: 145, reps: 5 }),
  ]);

  expect(second.isPrWeight).toBe(true);
});

test('more reps at the same weight is an estimate record only', () => {
  const [, second] = markRecords([aLift({ weightKg: 140 }), aLift({ weightKg: 140, reps: 3 })]);

  expect(second).toMatchObject({ isPrWeight: false, isPrE1rm: true });
});

test('270 lb × 5 only ties 315 lb × 1, though it rounds to more', () => {
  const [, second] = markRecords([
    aLift({ weightKg: toKg(315, 'lb') }),
    aLift({ weightKg: toKg(270, 'lb'), reps: 5 }),
  ]);

  expect(second.isPrE1rm).toBe(false);
});

test('an estimate that rounds to the same half kilo is no record', () => {
  const [, second] = markRecords([
    aLift({ weightKg: 140, reps: 5 }),
    aLift({ weightKg: 136.25, reps: 6 }),
  ]);

  expect(second.isPrE1rm).toBe(false);
});

test('a warm-up sets no record, and stands in the way of none', () => {
  const log = markRecords([aLift({ weightKg: 150, warmUp: true }), aLift({ weightKg: 140 })]);

  expect(log.map((lift) => lift.isPrWeight)).toEqual([false, true]);
});

test('sumo shares its records with conventional', () => {
  const [, sumo] = markRecords([
    aLift({ weightKg: 150 }),
    aLift({ weightKg: 140, variant: 'sumo' }),
  ]);

  expect(sumo.isPrWeight).toBe(false);
});

test("a heavier trap-bar set holds its own record, and not the deadlift's", () => {
  const log = markRecords([
    aLift({ weightKg: 255, reps: 6, variant: 'trap-bar' }),
    aLift({ weightKg: 252.5 }),
  ]);

  expect(log.map((lift) => lift.isPrE1rm)).toEqual([true, true]);
});

test('a beaten record keeps its flag', () => {
  const [first] = markRecords([aLift({ weightKg: 140 }), aLift({ weightKg: 145 })]);

  expect(first.isPrWeight).toBe(true);
});

test('a heavier back-dated lift takes the flag from a later one', () => {
  const [, later] = markRecords([
    aLift({ weightKg: 140 }),
    aLift({ weightKg: 150, performedAt: '2026-01-01' }),
  ]);

  expect(later).toMatchObject({ weightKg: 140, isPrWeight: false });
});

test('a lift is a weight record exactly when it beats every earlier one', () => {
  fc.assert(
    fc.property(anyLog, (log) => {
      markRecords(log).forEach((lift, index, marked) => {
        const beatsAll = marked
          .slice(0, index)
          .every((earlier) => lift.weightKg > earlier.weightKg);
        expect(lift.isPrWeight).toBe(beatsAll);
      });
    }),
    { seed: 1 },
  );
});

test('the order in which lifts arrive changes no flag', () => {
  fc.assert(
    fc.property(anyLog, (log) => {
      expect(markRecords(log.toReversed())).toEqual(markRecords(log));
    }),
    { seed: 1 },
  );
});
