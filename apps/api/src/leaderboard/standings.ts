import { boardCategorySchema, boardPeriodSchema, periodKeyOf, whyCapped } from '@chalkline/shared';
import { groupBy } from 'es-toolkit';

import type { EntryRow } from './leaderboard.tables';
import { RESULT_IN, sortKeyOf, type BoardLift } from './results';

/** One lifter's result on one board. */
export type Standing = Omit<EntryRow, 'userId'>;

/** A lifter's result in every category, for all time and each week and month that they trained in. */
export function standingsOf(log: BoardLift[], bodyweightKg: number | null): Standing[] {
  const counted = log.filter((lift) => !lift.warmUp && whyCapped(lift, bodyweightKg) === null);
  const verified = counted.filter((lift) => lift.verified);
  return [
    ...inEveryPeriod(counted, { verifiedOnly: false }),
    ...inEveryPeriod(verified, { verifiedOnly: true }),
  ];
}

function inEveryPeriod(lifts: BoardLift[], board: Pick<Standing, 'verifiedOnly'>): Standing[] {
  // By day first, since working out a week is slow enough to matter in a long log.
  const days = Object.entries(groupBy(lifts, (lift) => lift.performedAt));
  const periods = boardPeriodSchema.options.flatMap((period) =>
    Object.entries(groupBy(days, ([day]) => periodKeyOf(period, day))),
  );

  return periods.flatMap(([periodKey, itsDays]) => {
    const itsLifts = itsDays.flatMap(([, sets]) => sets);
    return boardCategorySchema.options.flatMap((category) => {
      const result = RESULT_IN[category](itsLifts);
      if (!result) return [];
      return { ...board, category, periodKey, ...result, sortKey: sortKeyOf(result.value) };
    });
  });
}
