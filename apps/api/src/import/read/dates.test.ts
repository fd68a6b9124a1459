import { localDay } from '@chalkline/shared';
import { format } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { orderShownBy, readMoment } from './dates';

/** Reads a cell in a file that also holds the other dates. */
function read(cell: string, ...otherCells: string[]) {
  const orders = [cell, ...otherCells].flatMap((date) => orderShownBy(date) ?? []);
  return readMoment(cell, 2, new Set(orders));
}

test.each([
  '2025-10-19',
  '2025-10-19 23:59:00',
  '2025-10-19T23:30:00-08:00',
  '2025/10/19',
  '19/10/2025',
  '10/19/25 6:05',
  '19-10-2025',
  '19.10.2025 18:05',
  '19 Oct 2025, 18:05',
  '19-OCT-25',
  '19. Okt. 2025',
  '19 de out. de 2025',
  'Sunday, October 19, 2025',
  '20251019',
  '19 10月 2025, 18:05',
  '2025年10月19日',
  '19 окт. 2025, 18:05',
  '45949',
  '45949,75',
])('%s is 19 October 2025', (cell) => {
  expect(read(cell).day).toBe('2025-10-19');
});

test.each([
  'en-US',
  'en-GB',
  'de-DE',
  'de-AT',
  'fr-FR',
  'fr-CA',
  'es',
  'it',
  'pt',
  'nl',
  'sv',
  'da',
  'nb',
  'pl',
  'tr',
  'ru',
  'uk',
])('every month is read as %s writes it, after a weekday', (locale) => {
  const dates = Array.from({ length: 12 }, (_, month) => new Date(2025, month, 19));

  for (const month of ['2-digit', 'short', 'long'] as const) {
    const style = { weekday: 'short', day: 'numeric', month, year: 'numeric' } as const;
    const cells = dates.map((date) => date.toLocaleDateString(locale, style));

    expect(cells.map((cell) => read(cell).day)).toEqual(dates.map(localDay));
  }
});

test('German Excel’s “Mrz” is March', () => {
  expect(read('19. Mrz 25').day).toBe('2025-03-19');
});

test.each(['', 'yesterday', '2025-02-30', '19 Oct', '19 Oct 18:05', '25-10-19', '19 Foo 2025'])(
  '“%s” cannot be read',
  (cell) => {
    expect(() => read(cell)).toThrow('cannot be read');
  },
);

test('a date whose day and month could be swapped is refused', () => {
  expect(() => read('03/02/2025', '04/02/2025')).toThrow('cannot be told apart in row 2');
});

test('a date that reads the same both ways needs no other to settle it', () => {
  expect(read('05/05/2025').day).toBe('2025-05-05');
});

test('a date with dots has its day first', () => {
  expect(read('03.02.2025').day).toBe('2025-02-03');
});

test('a file with dates in both orders is refused', () => {
  expect(() => read('17/02/2025', '02/18/2025')).toThrow('day first and others the month');
});

test.each([
  ['18:05:59', 18 * 60 + 5],
  ['6:05:00\u202Fpm', 18 * 60 + 5],
  ['12:10 AM', 10],
  ['12:10 p.m.', 12 * 60 + 10],
])('%s is minute %i of its day', (time, minute) => {
  expect(read(`2025-10-19 ${time}`).minuteOfDay).toBe(minute);
});

test('any day comes back from any of its spellings', () => {
  const moments = fc.date({ min: new Date(2000, 0), max: new Date(2060, 0), noInvalidDate: true });
  const spellings = fc.constantFrom(
    'yyyy-MM-dd HH:mm:ss',
    'dd/MM/yyyy HH:mm',
    'M/d/yy h:mm a',
    'dd.MM.yy',
    'd MMM yyyy, HH:mm',
    'MMMM d, yyyy',
  );

  fc.assert(
    fc.property(moments, spellings, (moment, spelling) => {
      const telltale = format(new Date(2025, 0, 31), spelling);

      expect(read(format(moment, spelling), telltale).day).toBe(localDay(moment));
    }),
    { seed: 1, numRuns: 500 },
  );
});
