import { clipProgressSchema, playbackUrlSchema, type Lift } from '@chalkline/shared';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useApi } from '@/data/api/client';
import { useDevice } from '@/device/device';

import { isBeingPrepared } from './use-playback-url';

export type Clip =
  | { state: 'making'; percent: number }
  | { state: 'downloading' }
  | { state: 'ready'; uri: string }
  | { state: 'failed'; error: Error; retry: () => void };

const replySchema = z.union([playbackUrlSchema, clipProgressSchema]);

const POLL_MS = 500;
/** A URL expires, and the next download replaces the file, so neither outlasts its screen. */
const WHILE_SHOWN = { staleTime: Infinity, gcTime: 0 };

/** Has the server cut a lift's clip, then fetches it onto the phone. */
export function useClip(lift: Lift, overlay: boolean): Clip {
  const api = useApi();
  const queries = useQueryClient();
  const { clipFiles } = useDevice();
  const queryKey = ['clip', lift.id, lift.analysisId, overlay];

  const making = useQuery({
    queryKey,
    // Asking again is how a clip's progress is read.
    queryFn: async () =>
      replySchema.parse((await api.post(`/lifts/${lift.id}/clip`, { overlay })).data),
    refetchInterval: ({ state }) =>
      state.data && 'percent' in state.data && !state.error ? POLL_MS : false,
    retry: (_, error) => isBeingPrepared(error),
    retryDelay: POLL_MS,
    ...WHILE_SHOWN,
  });
  const reply = making.data ?? { percent: 0 };
  const fileName = `chalkline-${lift.performedAt}.mp4`;
  const download = useQuery({
    queryKey: ['clip-file', reply],
    queryFn:
      'url' in reply ? ({ signal }) => clipFiles.download(reply.url, fileName, signal) : skipToken,
    ...WHILE_SHOWN,
  });

  const error = making.error ?? download.error;
  if (error)
    return { state: 'failed', error, retry: () => void queries.resetQueries({ queryKey }) };
  if ('percent' in reply) return { state: 'making', percent: reply.percent };
  return download.data === undefined
    ? { state: 'downloading' }
    : { state: 'ready', uri: download.data };
}
