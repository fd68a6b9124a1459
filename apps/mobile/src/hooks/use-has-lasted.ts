import { useEffect, useState } from 'react';

/** Whether `condition` has been true for this long without a break. */
export function useHasLasted(condition: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, durationMs]);

  return condition && hasLasted;
}
