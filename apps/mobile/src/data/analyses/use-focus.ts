import { oldestFirst, recordGroupOf, type Lift, type Variant } from '@chalkline/shared';
import { useQueries } from '@tanstack/react-query';
import { takeWhile } from 'es-toolkit';

import { useApi } from '@/data/api/client';
import { useLog } from '@/data/log/use-log';
import { followFocus, type FocusState } from '@/lib/focus';

import { analysisQuery } from './use-analysis';

/** Enough to see three sets with no gain, with a few between them that could not be judged. */
const SETS_FOLLOWED = 8;

/** The cue to take into the next set of a variant. */
export function useFocusCue(variant: Variant): string | undefined {
  const latest = useLog().lifts.find((lift) => isAnalysedSetOf(variant, lift));
  return useFocus(latest).focus?.cue;
}

/** What became of the cue in a set, given the filmed sets of the same lift before it. */
export function useFocus(lift: Lift | undefined): FocusState {
  const api = useApi();
  const newestFirst = useLog()
    .lifts.filter((other) => lift && leadsUpTo(other, lift))
    .slice(0, SETS_FOLLOWED);
  const results = useQueries({ queries: newestFirst.map((each) => analysisQuery(api, each)) });

  // Past a report that has not loaded, a set would be held against the wrong one.
  const loaded = takeWhile(results, ({ data }) => data !== undefined);
  const sets = newestFirst.flatMap((each, index) => {
    const report = loaded[index]?.data;
    return report ? [{ lift: each, report }] : [];
  });
  return followFocus(sets.reverse());
}

function leadsUpTo(other: Lift, lift: Lift): boolean {
  return isAnalysedSetOf(lift.variant, other) && oldestFirst(other, lift) <= 0;
}

function isAnalysedSetOf(variant: Variant, lift: Lift): boolean {
  return lift.status === 'analysed' && recordGroupOf(lift.variant) === recordGroupOf(variant);
}
