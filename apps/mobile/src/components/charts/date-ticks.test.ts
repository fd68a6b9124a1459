import { dateTicks } from './date-ticks';

test.each([
  ['four weeks', '2026-12-11', ['14 Dec', '21 Dec', '28 Dec', '4 Jan']],
  ['three months', '2026-10-07', ['Nov', 'Dec', 'Jan']],
  ['a year', '2026-01-07', ['Apr', 'Jul', 'Oct', 'Jan']],
  ['two years', '2025-01-07', ['Jul ’25', 'Jan ’26', 'Jul ’26', 'Jan ’27']],
  ['ten years', '2017-01-07', ['2018', '2021', '2024', '2027']],
])('an axis of %s is labelled at even calendar steps', (_, from, labels) => {
  expect(dateTicks({ from, to: '2027-01-07' }, 4).map(({ label }) => label)).toEqual(labels);
});
