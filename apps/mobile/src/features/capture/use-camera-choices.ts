import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useDevice } from '@/device/device';

const KEY = 'camera-choices';

const choicesSchema = z.object({ facing: z.enum(['back', 'front']), delaySeconds: z.number() });
type CameraChoices = z.infer<typeof choicesSchema>;

const DEFAULTS: CameraChoices = { facing: 'back', delaySeconds: 0 };

interface RememberedChoices extends CameraChoices {
  isLoading: boolean;
  choose: (changes: Partial<CameraChoices>) => void;
}

/** A lifter films each set the same way, so the phone remembers the camera and the delay. */
export function useCameraChoices(): RememberedChoices {
  const { storage } = useDevice();
  const queries = useQueryClient();
  const { data: choices = DEFAULTS, isLoading } = useQuery({
    queryKey: [KEY],
    queryFn: async () => {
      const text = await storage.getItem(KEY);
      return text === null ? DEFAULTS : choicesSchema.parse(JSON.parse(text));
    },
    staleTime: Infinity,
  });

  function choose(changes: Partial<CameraChoices>): void {
    // `choices` lacks a choice made since the last render.
    const chosen = queries.setQueryData<CameraChoices>([KEY], (latest = DEFAULTS) => ({
      ...latest,
      ...changes,
    }));
    // A failed write costs only choosing again next time.
    void Promise.allSettled([storage.setItem(KEY, JSON.stringify(chosen))]);
  }

  return { ...choices, isLoading, choose };
}
