import { monthKey, type Day } from '@chalkline/shared';

import type { LoggedLift } from '../../../data/log/logged-lift';
import { groupSessions, type Session } from '../../../lib/sessions';

export interface MonthItem {
  kind: 'month';
  key: string;
  /** Any day of the month. */
  day: Day;
  sessions: Session<LoggedLift>[];
}

export type LogItem = MonthItem | { kind: 'session'; key: string; session: Session<LoggedLift> };

/** Several screens' worth. The list is given more as the lifter scrolls. */
export const SETS_A_PAGE = 60;

/** The rows of the Log: each month's heading, then its sessions. */
export function logItems(lifts: readonly LoggedLift[]): LogItem[] {
  const items: LogItem[] = [];
  let month: MonthItem | undefined;
  for (const session of groupSessions(lifts)) {
    const key = monthKey(session.day);
    if (month?.key !== key) {
      month = { kind: 'month', key, day: session.day, sessions: [] };
      items.push(month);
    }
    month.sessions.push(session);
    items.push({ kind: 'session', key: session.day, session });
  }
  return items;
}

/** The newest `count` lifts, and the rest of the last one's month, so that its totals are right. */
export function newestMonths(lifts: readonly LoggedLift[], count: number): readonly LoggedLift[] {
  const last = lifts[count - 1];
  if (!last) return lifts;
  const end = lifts.findIndex((lift) => monthKey(lift.performedAt) < monthKey(last.performedAt));
  return end < 0 ? lifts : lifts.slice(0, end);
}

export function isFilmed(lift: LoggedLift): boolean {
  return lift.status !== 'logged';
}

/** Every set of each day that has a filmed one, so that its top set and numbering stay true. */
export function onFilmedDays(lifts: readonly LoggedLift[]): LoggedLift[] {
  const days = new Set(lifts.filter(isFilmed).map((lift) => lift.performedAt));
  return lifts.filter((lift) => days.has(lift.performedAt));
}
