import type { Unit } from '@chalkline/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useNavigation, useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Section, showToast } from '@/components/ui';
import { withoutRefused } from '@/data/log/logged-lift';
import type { LogResult } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { useToday } from '@/hooks/use-today';
import { explainError } from '@/lib/api-errors';
import { trainingDays, trainingTotals } from '@/lib/progress';
import { recordHolderIds } from '@/lib/records';
import { formatVolume } from '@/lib/shown-totals';
import { countOf, formatMonth } from '@/lib/wording';
import { space, usePalette } from '@/theme';

import {
  isFilmed,
  logItems,
  newestMonths,
  onFilmedDays,
  SETS_A_PAGE,
  type LogItem,
  type MonthItem,
} from './log-items';
import { LogSummary } from './log-summary';
import { SessionCard } from './session-card';

/** Left on, the list would hold its place by pushing a new session up out of sight. */
const KEEP_POSITION = { disabled: true };

export function SessionList({
  log,
  filmedOnly,
}: {
  log: LogResult;
  filmedOnly: boolean;
}): ReactNode {
  const palette = usePalette();
  const { unit } = useProfile();
  const today = useToday();
  const navigation = useNavigation();
  const [setsWanted, setSetsWanted] = useState(SETS_A_PAGE);
  const shown = useMemo(
    () => newestMonths(filmedOnly ? onFilmedDays(log.lifts) : log.lifts, setsWanted),
    [log.lifts, filmedOnly, setsWanted],
  );
  const holderIds = useMemo(() => recordHolderIds(log.lifts), [log.lifts]);
  const items = useMemo(() => logItems(shown), [shown]);
  const pull = useMutation({ mutationFn: log.refresh, onError: tellOfFailedRefresh });
  const list = useRef<FlashListRef<LogItem>>(null);
  useScrollToTop(list);

  function showMore(): void {
    // A hidden list can measure its rows as empty, and would then ask for the whole log.
    if (navigation.isFocused()) setSetsWanted(shown.length + SETS_A_PAGE);
  }

  return (
    <FlashList
      // A new list, so that filtering starts from the top.
      key={String(filmedOnly)}
      ref={list}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      onEndReached={showMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={KEEP_POSITION}
      contentContainerStyle={styles.content}
      ListHeaderComponent={filmedOnly ? null : <LogSummary log={log} unit={unit} today={today} />}
      refreshControl={
        <RefreshControl
          refreshing={pull.isPending}
          tintColor={palette.muted}
          onRefresh={() => pull.mutate()}
        />
      }
      renderItem={({ item }) =>
        item.kind === 'month' ? (
          <View style={styles.month}>
            <Section
              title={formatMonth(item.day)}
              aside={filmedOnly ? countFilmed(item) : totalsOf(item, unit)}
            />
          </View>
        ) : (
          <SessionCard
            session={item.session}
            holderIds={holderIds}
            filmedOnly={filmedOnly}
            unit={unit}
            today={today}
          />
        )
      }
    />
  );
}

function totalsOf({ sessions }: MonthItem, unit: Unit): string {
  const sets = withoutRefused(sessions.flatMap((session) => session.sets));
  const totals = trainingTotals(trainingDays(sets));
  return `${countOf(totals.sessions, 'session')} · ${formatVolume(totals.volumeKg, unit)}`;
}

function countFilmed({ sessions }: MonthItem): string {
  return countOf(sessions.flatMap(({ sets }) => sets.filter(isFilmed)).length, 'filmed set');
}

function tellOfFailedRefresh(error: Error): void {
  showToast({ icon: 'cloud-offline-outline', title: 'Not refreshed', detail: explainError(error) });
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  month: { paddingTop: space.md, paddingBottom: space.sm },
});
