import type { Lift } from '@chalkline/shared';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useApi } from '@/data/api/client';

/** The analysis is named in the address, so that the image cache never serves an earlier video's. */
export function useThumbnailSource({ id, analysisId }: Lift): ImageSource {
  const api = useApi();
  return useMemo(
    () => ({
      uri: api.getUri({ url: `/lifts/${id}/thumbnail`, params: { analysisId } }),
      headers: { Authorization: api.defaults.headers.Authorization as string },
    }),
    [api, id, analysisId],
  );
}
