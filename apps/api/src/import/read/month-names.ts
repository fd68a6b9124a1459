import { plainName } from './names';

/** Hevy and spreadsheets name the month in the lifter's language. */
const LANGUAGES = ['en-US', 'en-GB', 'de', 'de-AT', 'fr', 'fr-CA', 'es', 'it', 'pt', 'nl'];

/** German Excel has its own short name for März. */
const MONTHS = new Map([['mrz', 3]]);
for (const language of LANGUAGES) {
  for (const length of ['short', 'long'] as const) {
    const format = new Intl.DateTimeFormat(language, { month: length });
    for (let month = 1; month <= 12; month++) {
      MONTHS.set(plainName(format.format(new Date(2000, month - 1, 15))), month);
    }
  }
}

/** From 1, for a month's name or number. NaN for anything else. */
export function monthNumber(text: string): number {
  return MONTHS.get(plainName(text)) ?? Number(text);
}
