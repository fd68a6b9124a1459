import { toKg } from '@chalkline/shared';

import { describeGap, describePeriod, describeValue } from './board-wording';

const IN_KG = { category: 'heaviest', unit: 'kg' };

function aRow(rank: number, value: number) {
  return { rank, value, set: null };
}

test.each([
  ['heaviest', toKg(25, 'lb'), 'kg', '11.34 kg'],
  ['heaviest', toKg(135, 'lb'), 'lb', '135 lb'],
  ['volume', 763_812.45, 'kg', '763,812 kg'],
  ['form', 91, 'lb', '91 / 100'],
  ['consistency', 1, 'lb', '1 day'],
] as const)('%s of %d, for a viewer in %s, reads %s', (category, stored, viewerUnit, expected) => {
  const { value, unit } = describeValue(aRow(1, stored), { category, unit: viewerUnit });

  expect(`${value} ${unit}`).toBe(expected);
});

test('an estimate in pounds comes from its set, not from its half kilos', () => {
  const row = { value: 159, set: { weightKg: toKg(300, 'lb'), reps: 5 } };

  expect(describeValue(row, { category: 'e1rm', unit: 'lb' }).value).toBe('350');
});

test.each([
  [aRow(1, 200), 'You lead'],
  [aRow(2, 197.5), '2.5 kg behind #1'],
  [aRow(3, 197.5), 'Level with #2'],
  [aRow(250, 100), '97.5 kg behind #3'],
])('the lifter at %o is told “%s”', (me, expected) => {
  const rows = [aRow(1, 200), aRow(2, 197.5), aRow(3, 197.5)];

  expect(describeGap(me, rows, IN_KG)).toBe(expected);
});

test('a lifter who has hidden the leader is not told that they lead', () => {
  expect(describeGap(aRow(2, 200), [aRow(2, 200)], IN_KG)).toBeNull();
});

test('a week is named by its Monday and its Sunday', () => {
  expect(describePeriod('week', '2027-01-03')).toBe('28 Dec – 3 Jan');
});
