import { toKg } from '@chalkline/shared';

import { describeGap, describePeriod, describeValue } from './board-wording';

function aRow(rank: number, value: number) {
  return { rank, value, displayName: 'Sam', verified: false };
}

test.each([
  ['heaviest', toKg(25, 'lb'), 'kg', '11.34 kg'],
  ['heaviest', toKg(135, 'lb'), 'lb', '135 lb'],
  ['e1rm', 136, 'lb', '300 lb'],
  ['e1rm', toKg(402.5, 'lb'), 'lb', '402.5 lb'],
  ['volume', 712.5, 'kg', '712.5 kg'],
  ['volume', 763_812.45, 'kg', '763,812 kg'],
  ['form', 91, 'lb', '91 / 100'],
  ['consistency', 1, 'lb', '1 day'],
] as const)('%s of %d, for a viewer in %s, reads %s', (category, value, viewerUnit, expected) => {
  const { amount, unit } = describeValue(value, { category, unit: viewerUnit });

  expect(`${amount} ${unit}`).toBe(expected);
});

test.each([
  [aRow(1, 200), 'You lead'],
  [aRow(2, 197.5), '2.5 kg behind #1'],
  [aRow(3, 197.5), 'Level with #2'],
  [aRow(250, 100), '97.5 kg behind #3'],
])('the lifter at %o is told “%s”', (me, expected) => {
  const rows = [aRow(1, 200), aRow(2, 197.5), aRow(3, 197.5)];

  expect(describeGap(me, rows, { category: 'heaviest', unit: 'kg' })).toBe(expected);
});

test('a week is named by its Monday and its Sunday', () => {
  expect(describePeriod('week', '2027-01-03')).toBe('28 Dec – 3 Jan');
});
