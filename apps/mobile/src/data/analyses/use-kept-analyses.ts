import { useQueries, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useMemo } from 'react';

import { useApi } from '@/data/api/client';
import { useLog } from '@/data/log/use-log';

import { analysisQuery } from './use-analysis';

/** These are fetched unasked, so that a set scored in the background opens with no signal. */
const LATEST_KEPT = 8;

/** Keeps the phone's analyses in line with the log, for as long as the lifter is signed in. */
export function useKeptAnalyses(): void {
  const api = useApi();
  const queries = useQueryClient();
  const { lifts, isComplete } = useLog();
  const analysed = useMemo(() => lifts.filter(({ status }) => status === 'analysed'), [lifts]);

  useQueries({ queries: analysed.slice(0, LATEST_KEPT).map((lift) => analysisQuery(api, lift)) });

  useEffect(() => {
    if (!isComplete) return;
    const current = new Set<unknown>(analysed.map(({ analysisId }) => analysisId));
    queries.removeQueries({
      queryKey: ['analysis'],
      predicate: ({ queryKey: [, , id], state }) => state.data !== undefined && !current.has(id),
    });
  }, [queries, analysed, isComplete]);

  // A lifter's thumbnails must not outlast their sign-in.
  useEffect(() => () => void Image.clearDiskCache(), []);
}
