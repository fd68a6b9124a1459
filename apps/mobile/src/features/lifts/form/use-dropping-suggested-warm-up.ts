import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import type { SetValues } from './set-values';

/**
 * A warm-up flag that came with an earlier set goes when the weight changes. Otherwise a lifter who
 * types a record over it would save a warm-up. A flag that they set themselves stays.
 */
export function useDroppingSuggestedWarmUp(): void {
  const { subscribe, getFieldState, setValue } = useFormContext<SetValues>();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          const isSuggested = values.warmUp && !getFieldState('warmUp').isTouched;
          if (name === 'weightKg' && isSuggested) setValue('warmUp', false, { shouldDirty: true });
        },
      }),
    [subscribe, getFieldState, setValue],
  );
}
