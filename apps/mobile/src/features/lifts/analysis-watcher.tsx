import { formatSet, type Unit } from '@chalkline/shared';
import { useQueries } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { showFailure, showToast } from '@/components/ui';
import { useKeptAnalyses } from '@/data/analyses/use-kept-analyses';
import { useOnline } from '@/data/api/connectivity';
import type { Log } from '@/data/log/logbook';
import { useLogbook } from '@/data/log/logbook-provider';
import { failureOf, isAwaitingResult, type LoggedLift } from '@/data/log/logged-lift';
import { useLog } from '@/data/log/use-log';
import { useProfileQuery } from '@/data/profile/use-profile';
import { scoreTone } from '@/theme';

const POLL_MS = 2000;

const NOT_RESCORED = { title: 'We could not score it again', detail: 'The earlier result stands.' };

/** Follows every analysis to its end, wherever the lifter is, and brings them the result. */
export function AnalysisWatcher(): null {
  usePolling();
  useResultToasts();
  useKeptAnalyses();
  return null;
}

function usePolling(): void {
  const { copy } = useLogbook();
  const isOnline = useOnline();
  const analysing = useLog().lifts.filter(
    ({ status, rescoring }) => status === 'analysing' || rescoring,
  );
  useQueries({
    queries: analysing.map(({ id }) => ({
      ...copy.checkQuery(id),
      enabled: isOnline,
      refetchInterval: POLL_MS,
      staleTime: 0,
    })),
  });
}

function useResultToasts(): void {
  const { log } = useLogbook();
  const { data: profile } = useProfileQuery();
  const pathname = usePathname();

  const onChange = useEffectEvent((now: Log, before: Log) => {
    for (const { id } of before.lifts.filter(isAwaitingResult)) {
      const lift = now.lifts.find((each) => each.id === id);
      const isWatched = pathname === `/lifts/${id}/upload`;
      if (profile && lift && !isWatched) showResult(lift, profile.unit);
    }
    for (const { id, analysisId } of before.lifts.filter(({ rescoring }) => rescoring)) {
      const lift = now.lifts.find((each) => each.id === id);
      if (!profile || !lift?.analysisId || lift.rescoring) continue;
      if (lift.analysisId === analysisId) showFailure(NOT_RESCORED);
      else if (pathname !== `/lifts/${id}/analysis`) showResult(lift, profile.unit);
    }
  });
  useEffect(() => log.subscribe((now, before) => onChange(now, before)), [log]);
}

function showResult(lift: LoggedLift, unit: Unit): void {
  const failure = failureOf(lift);
  const about = {
    detail: formatSet(lift, unit),
    action: { label: 'View', onPress: () => router.push(`/lifts/${lift.id}/analysis`) },
  };
  if (failure !== null) {
    showFailure({ ...about, title: `No score: ${failure}` });
  } else if (lift.status === 'analysed' && lift.formScore === null) {
    showToast({
      ...about,
      icon: 'body',
      title: lift.missed ? 'A missed attempt' : 'Analysed, with no score',
    });
  } else if (lift.formScore !== null) {
    const tone = scoreTone(lift.formScore, lift.partlySeen);
    showToast({ ...about, icon: 'body', tone, title: `Your form scored ${lift.formScore}` });
  }
}
