import type { Lift } from '@chalkline/shared';
import { useEffect, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useThumbnailSource } from '@/data/analyses/use-thumbnail-source';
import { useOnline } from '@/data/api/connectivity';
import { Still } from '@/features/capture/still';

/** A new set's picture is ready a moment after its score. Each further wait is twice as long. */
const FIRST_RETRY_MS = 1000;

/** An analysed set at its first lockout. */
export function LiftThumbnail({
  lift,
  style,
}: {
  lift: Lift;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const source = useThumbnailSource(lift);
  const isOnline = useOnline();
  const [failures, setFailures] = useState(0);
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    if (!isOnline || failures === 0) return;
    const timer = setTimeout(() => setRetries(failures), FIRST_RETRY_MS * 2 ** (failures - 1));
    return () => clearTimeout(timer);
  }, [failures, isOnline]);

  return (
    <Still key={retries} source={source} style={style} onError={() => setFailures(retries + 1)} />
  );
}
