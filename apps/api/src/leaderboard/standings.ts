import { boardCategorySchema, boardPeriodSchema, periodKeyOf, whyCapped } from '@chalkline/shared';
import { groupBy } from 'es-toolkit';

import type { EntryRow } from './leaderboard.tables';
import { RESULT_IN, sortKeyOf, type BoardLift } from './results';

/** One lifter's result on one board. */
export type Standing = Omit<EntryRow, 'userId'>;

/** A lifter's result in every category, for all time and each week and month that they trained in. */
export function* standingsOf(log: BoardLift[], bodyweightKg: number | null): Generator<Standing> {
  const counted = log.filter((lift) => !lift.warmUp && whyCapped(lift, bodyweightKg) === null);
  const verified = counted.filter((lift) => lift.verified);
  yield* inEveryPeriod(counted, { verifiedOnly: false });
  yield* inEveryPeriod(verified, { verifiedOnly: true });
}

function* inEveryPeriod(
  lifts: BoardLift[],
  board: Pick<Standing, 'verifiedOnly'>,
): Generator<Standing> {
  // By day first, since working out a week is slow enough to matter in a long log.
  const days = Object.entries(groupBy(lifts, (lift) => lift.performedAt));
  const periods = boardPeriodSchema.options.flatMap((period) =>
    Object.entries(groupBy(days, ([day]) => periodKeyOf(period, day))),
  );

  for (const [periodKey, itsDays] of periods) {
    const itsLifts = itsDays.flatMap(([, sets]) => sets);
    for (const category of boardCategorySchema.options) {
      const result = RESULT_IN[category](itsLifts);
      if (result)
        yield { ...board, category, periodKey, ...result, sortKey: sortKeyOf(result.value) };
    }
  }
}
