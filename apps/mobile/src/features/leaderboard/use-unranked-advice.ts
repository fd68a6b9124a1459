import {
  EARLIEST_DAY,
  isDeadlift,
  monthKey,
  whyCapped,
  type BoardPeriod,
  type CapReason,
  type Day,
  type Lift,
} from '@chalkline/shared';
import { maxBy } from 'es-toolkit';

import type { BoardChoice } from '@/data/boards/use-board';
import { withoutRefused } from '@/data/log/logged-lift';
import { useLog } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { useToday } from '@/hooks/use-today';
import { weekStart } from '@/lib/progress';

export interface CappedLift {
  lift: Lift;
  reason: CapReason;
}

interface UnrankedAdvice {
  /** The lifter's best lift of the period that the plausibility cap holds back. */
  capped: CappedLift | undefined;
  /** What would put them on this board, such as "Film a set this week". */
  wayIn: string;
}

export function useUnrankedAdvice({ category, period, verifiedOnly }: BoardChoice): UnrankedAdvice {
  const { bodyweightKg } = useProfile();
  const firstDay = firstDayOf(period, useToday());
  const lifts = withoutRefused(useLog().lifts).filter((lift) => lift.performedAt >= firstDay);
  const workingSets = lifts.filter((lift) => isDeadlift(lift.variant) && !lift.warmUp);
  const capped = bestCapped(workingSets, bodyweightKg);

  const when = period === 'all' ? '' : ` this ${period}`;
  if (verifiedOnly) return { capped, wayIn: `Get a set verified${when}` };
  if (capped || category === 'form') return { capped, wayIn: `Film a set${when}` };
  const hasOnlyOtherSets = lifts.length > 0 && workingSets.length === 0;
  const set = hasOnlyOtherSets ? 'conventional or sumo working set' : 'set';
  return { capped, wayIn: `Log a ${set}${when}` };
}

function firstDayOf(period: BoardPeriod, today: Day): Day {
  if (period === 'all') return EARLIEST_DAY;
  return period === 'week' ? weekStart(today) : `${monthKey(today)}-01`;
}

function bestCapped(lifts: Lift[], bodyweightKg: number | null): CappedLift | undefined {
  const capped = lifts
    .filter((lift) => !lift.missed)
    .flatMap((lift) => {
      const reason = whyCapped(lift, bodyweightKg);
      return reason ? { lift, reason } : [];
    });
  return maxBy(capped, ({ lift }) => lift.est1rmKg);
}
