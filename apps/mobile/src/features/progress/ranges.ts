import type { Unit } from '@chalkline/shared';

import type { Choice } from '@/components/ui';
import type { DaySpan, ProgressRange, TrainingHistory } from '@/lib/progress';

export const RANGE_CHOICES: Choice<ProgressRange>[] = [
  { value: '3M', label: '3M', spoken: '3 months' },
  { value: '6M', label: '6M', spoken: '6 months' },
  { value: '1Y', label: '1Y', spoken: '1 year' },
  { value: 'All', label: 'All', spoken: 'All time' },
];

/** Each ends a sentence such as "Up 10 kg…". */
export const RANGE_PHRASES: Record<ProgressRange, string> = {
  '3M': 'in the last 3 months',
  '6M': 'in the last 6 months',
  '1Y': 'in the last year',
  All: 'since you started',
};

/** What every part that follows the range chips is given. */
export interface RangedProps {
  history: TrainingHistory;
  span: DaySpan;
  /** The span in words. */
  during: string;
  unit: Unit;
}
