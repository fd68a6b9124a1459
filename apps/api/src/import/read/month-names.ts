import { plainName } from './names';

/** Hevy and spreadsheets name the month in the lifter's language. */
const LANGUAGES = 'en-US en-GB de de-AT fr fr-CA es it pt nl sv da nb pl tr ru uk'.split(' ');

/** German Excel has its own short name for März. */
const MONTHS = new Map([['mrz', 3]]);
for (const language of LANGUAGES) {
  for (const length of ['short', 'long'] as const) {
    // With a day, since some languages then inflect the month.
    const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: length });
    for (let month = 1; month <= 12; month++) {
      const parts = format.formatToParts(new Date(2000, month - 1, 15));
      MONTHS.set(plainName(parts.find(({ type }) => type === 'month')?.value ?? ''), month);
    }
  }
}

/** From 1, for a month's name or number. NaN for anything else. */
export function monthNumber(text: string): number {
  return MONTHS.get(plainName(text)) ?? Number(text);
}
