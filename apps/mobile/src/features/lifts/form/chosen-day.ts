import { minutesToMilliseconds } from 'date-fns';

import type { Logbook } from '@/data/log/logbook';

import { TODAY } from './set-values';

/** Long enough to copy a session out of a notebook, and over before the next real one. */
const KEPT_FOR_MS = minutesToMilliseconds(10);

const lastChoices = new WeakMap<Logbook, { day: string; savedAtMs: number }>();

/** Keeps a back-dated day chosen for the account's next set. */
export function keepChosenDay(logbook: Logbook, day: string): void {
  lastChoices.set(logbook, { day, savedAtMs: Date.now() });
}

export function chosenDay(logbook: Logbook): string {
  const choice = lastChoices.get(logbook);
  return choice && Date.now() - choice.savedAtMs < KEPT_FOR_MS ? choice.day : TODAY;
}
