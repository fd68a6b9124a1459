import type { Day } from '@chalkline/shared';
import { z } from 'zod';

import { monthNumber } from './month-names';
import { badFile, excerpt, unreadableCell } from './problems';

export type DateOrder = 'day-first' | 'month-first';

/** When a set was lifted, by the lifter's own calendar and clock. */
export interface Moment {
  day: Day;
  minuteOfDay: number;
}

// Each spelling may follow a weekday, in any language.

/** 31/01/2026, 1/31/26 or 31-01-2026. Not 26-01-31, whose year could be at either end. */
const EITHER_ORDER = /^\D*(\d\d?)[/-](\d\d?)(?:[/-](\d{4})|\/(\d\d))(?![\d:])/;

const PLAIN_SPELLINGS = [
  // 20260131
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)(?!\d)/,
  // 31 1月 2026, as Hevy writes it in Chinese
  /^(?<day>\d\d?) (?<month>\d\d?)[月월] (?<year>\d{4})(?!\d)/,
  // 2026-01-31, 2026/1/31, 2026年1月31日
  /^\D*(?<year>\d{4})[-/.年년] ?(?<month>\d\d?)[-/.月월] ?(?<day>\d\d?)(?!\d)/,
  // 31.01.2026: everywhere that uses dots puts the day first.
  /^\D*(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)(?![\d:])/,
  // 31 Jan 2026, 31-Jan-26, 31. Januar 2026
  /^\D*(?<day>\d\d?)\.?[ /-](de )?(?<month>\p{L}+)\.?[ /-](de )?(?<year>\d{4}|\d\d)(?![\d:])/u,
  // Jan 31, 2026
  /^(\p{L}+,? )?(?<month>\p{L}+)\.? (?<day>\d\d?),? (?<year>\d{4})(?!\d)/u,
];

const CLOCK_TIME = /(\d\d?):(\d\d)(?::\d\d)? ?(?:([ap])\.? ?m)?/i;

/** A spreadsheet shows a date that has lost its format as the days since this one. */
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MS_PER_DAY = 24 * 60 * 60 * 1000;

const realDaySchema = z.iso.date();

/** What a date gives away about its file: only a day can be over 12. */
export function orderShownBy(cell: string): DateOrder | undefined {
  const [, first, second] = EITHER_ORDER.exec(cell.trim()) ?? [];
  if (Number(first) > 12) return 'day-first';
  return Number(second) > 12 ? 'month-first' : undefined;
}

/** `orders` holds what every date in the file has shown. */
export function readMoment(cell: string, row: number, orders: ReadonlySet<DateOrder>): Moment {
  const text = spelledOut(cell.normalize('NFKC').trim());
  const day = EITHER_ORDER.test(text) ? readInOrder(text, row, orders) : readPlainDay(text);
  if (!day) throw unreadableCell(row, 'date', cell);
  return { day, minuteOfDay: readMinuteOfDay(text) };
}

function spelledOut(text: string): string {
  if (!SERIAL_NUMBER.test(text)) return text;
  return new Date(SERIAL_EPOCH_MS + Number(text.replace(',', '.')) * MS_PER_DAY).toISOString();
}

function readPlainDay(text: string): Day | undefined {
  const parts = PLAIN_SPELLINGS.find((spelling) => spelling.test(text))?.exec(text)?.groups;
  return parts && toDay(parts);
}

function readInOrder(text: string, row: number, orders: ReadonlySet<DateOrder>): Day | undefined {
  const [, first, second, longYear, shortYear] = EITHER_ORDER.exec(text) ?? [];
  if (orders.size > 1) {
    throw badFile(
      'Some dates put the day first and others the month. Write them all as YYYY-MM-DD, or export the file again.',
    );
  }
  if (orders.size === 0 && Number(first) !== Number(second)) {
    throw badFile(
      `The day and the month cannot be told apart in row ${row}, “${excerpt(text)}”. Write the dates as YYYY-MM-DD, or export the file again.`,
    );
  }
  const [day, month] = orders.has('month-first') ? [second, first] : [first, second];
  return toDay({ year: longYear ?? shortYear, month, day });
}

function toDay({
  year = '',
  month = '',
  day = '',
}: Partial<Record<string, string>>): Day | undefined {
  const fullYear = year.padStart(4, '20');
  const twoDigitMonth = String(monthNumber(month)).padStart(2, '0');
  return realDaySchema.safeParse(`${fullYear}-${twoDigitMonth}-${day.padStart(2, '0')}`).data;
}

function readMinuteOfDay(text: string): number {
  const [, hour = 0, minute = 0, half] = CLOCK_TIME.exec(text) ?? [];
  const afternoonHours = half?.toLowerCase() === 'p' ? 12 : 0;
  const hours = half ? (Number(hour) % 12) + afternoonHours : Number(hour);
  return hours * 60 + Number(minute);
}
