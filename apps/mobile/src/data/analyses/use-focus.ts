import { oldestFirst, type Lift } from '@chalkline/shared';

import { useLog } from '@/data/log/use-log';
import { compareFocus, type FocusChange } from '@/lib/focus';

import { useAnalysis } from './use-analysis';

/** The top cue of the latest analysed set. */
export function useFocusCue(): string | undefined {
  const latest = useLog().lifts.find(({ status }) => status === 'analysed');
  return useAnalysis(latest).data?.focus?.cue;
}

/** How a set did on the focus of the analysed set before it. */
export function useFocusChange(lift: Lift): FocusChange | null {
  const previous = useLog().lifts.find(
    (other) => other.status === 'analysed' && oldestFirst(other, lift) < 0,
  );
  const earlier = useAnalysis(previous).data;
  const later = useAnalysis(lift).data;
  return earlier && later ? compareFocus(earlier, later) : null;
}
