import { fromKg, PLAIN_SET, toKg, type Unit } from '@chalkline/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { matchSets, type IdentifiedSet } from './match-sets';

function aSet(fields: Partial<IdentifiedSet> = {}): IdentifiedSet {
  return {
    liftId: '',
    performedAt: '2025-02-17',
    weightKg: 140,
    reps: 5,
    exercise: fields.variant ?? 'Deadlift',
    ...PLAIN_SET,
    ...fields,
  };
}

function newSets(sets: IdentifiedSet[], logged: IdentifiedSet[], imported: IdentifiedSet[] = []) {
  return matchSets(sets, { logged, imported }).newSets;
}

test('one logged set accounts for only one of three identical rows', () => {
  expect(newSets([aSet(), aSet(), aSet()], [aSet({ liftId: 'a' })])).toHaveLength(2);
});

test.each([
  { performedAt: '2025-02-18' },
  { reps: 4 },
  { weightKg: 141 },
  { variant: 'trap-bar' },
  { warmUp: true },
])('a set with %o is another set', (difference) => {
  expect(newSets([aSet(difference)], [aSet({ liftId: 'a' })])).toHaveLength(1);
});

test.each([
  [140.25, 140],
  [143, 142.5],
  [toKg(220, 'lb'), 100],
])('%d kg in a file is not the %d kg that was typed that day', (weightKg, typedKg) => {
  const typed = aSet({ liftId: 'a', weightKg: typedKg });

  expect(newSets([aSet({ weightKg })], [typed])).toHaveLength(1);
});

test('in a file that has decimals, 143 kg is not a rounding of an imported 142.5 kg', () => {
  const imported = [aSet({ liftId: 'a', weightKg: 142.5 })];
  const file = [aSet({ weightKg: 143 }), aSet({ weightKg: 152.5 })];

  expect(newSets(file, imported, imported)).toEqual(file);
});

test('102.1 kg in a file is the 225 lb that was typed', () => {
  const typed = aSet({ liftId: 'a', weightKg: toKg(225, 'lb') });

  expect(newSets([aSet({ weightKg: 102.1 })], [typed])).toEqual([]);
});

test('an exercise that was imported as another variant is not added again', () => {
  const imported = [aSet({ liftId: 'a', exercise: 'Pulls', variant: 'paused' })];

  expect(newSets([aSet({ exercise: 'Pulls' })], imported, imported)).toEqual([]);
});

test('a warm-up that version 1.0 took as a working set is not added again', () => {
  const imported = [aSet({ liftId: 'a', exercise: null })];

  expect(newSets([aSet({ warmUp: true })], imported, imported)).toEqual([]);
});

test('an exact weight is paired before a nearby one', () => {
  const nearby = aSet({ weightKg: 140.02 });

  expect(newSets([nearby, aSet()], [aSet({ liftId: 'a' })])).toEqual([nearby]);
});

test('a set edited to look like its neighbour still answers for its own row', () => {
  const imported = [aSet({ liftId: 'a', weightKg: 150 }), aSet({ liftId: 'b', weightKg: 140 })];
  const logged = [aSet({ liftId: 'a', weightKg: 150 }), aSet({ liftId: 'b', weightKg: 150 })];

  expect(newSets([aSet({ weightKg: 150 }), aSet({ weightKg: 140 })], logged, imported)).toEqual([]);
});

test('a set corrected in both apps is not added again', () => {
  const corrected = aSet({ liftId: 'a', reps: 6 });

  expect(newSets([aSet({ reps: 6 })], [corrected], [aSet({ liftId: 'a' })])).toEqual([]);
});

test('rounding an imported day’s weights, in either unit and to any decimals, makes none of them new', () => {
  const units = fc.constantFrom<Unit>('kg', 'lb');
  const loads = fc.array(fc.integer({ min: 16, max: 120 }).map((steps) => steps * 2.5));

  fc.assert(
    fc.property(loads, units, units, fc.nat(3), (values, liftedIn, savedIn, decimals) => {
      const imported = values.map((value, id) =>
        aSet({ liftId: `${id}`, weightKg: toKg(value, liftedIn) }),
      );
      const rounded = imported.map(({ weightKg }) => {
        const exported = Number(fromKg(weightKg, savedIn).toFixed(8));
        const cell = exported.toFixed(decimals);
        return aSet({ weightKg: toKg(Number(cell), savedIn) });
      });

      expect(newSets(rounded, imported, imported)).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
