import { dayToDate, formatTotal, type Unit } from '@chalkline/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns';
import { sum } from 'es-toolkit';
import { useNavigation, useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Section, showToast } from '@/components/ui';
import type { LogResult } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { useToday } from '@/hooks/use-today';
import { explainError } from '@/lib/api-errors';
import { countOf } from '@/lib/wording';
import { FLOATING_BUTTON_ROOM, space, usePalette } from '@/theme';

import { logItems, newestMonths, SETS_A_PAGE, type LogItem, type MonthItem } from './log-items';
import { LogSummary } from './log-summary';
import { SessionCard } from './session-card';

/** Left on, the list would hold its place by pushing a new session up out of sight. */
const KEEP_POSITION = { disabled: true };

export function SessionList({ log }: { log: LogResult }): ReactNode {
  const palette = usePalette();
  const { unit } = useProfile();
  const today = useToday();
  const navigation = useNavigation();
  const [setsWanted, setSetsWanted] = useState(SETS_A_PAGE);
  const shown = useMemo(() => newestMonths(log.lifts, setsWanted), [log.lifts, setsWanted]);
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
      ref={list}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      onEndReached={showMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={KEEP_POSITION}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<LogSummary log={log} unit={unit} today={today} />}
      refreshControl={
        <RefreshControl
          refreshing={pull.isPending}
          tintColor={palette.muted}
          onRefresh={() => pull.mutate()}
        />
      }
      renderItem={({ item }) =>
        item.kind === 'month' ? (
          <MonthHeading month={item} unit={unit} />
        ) : (
          <SessionCard session={item.session} records={log.records} unit={unit} today={today} />
        )
      }
    />
  );
}

function MonthHeading({ month, unit }: { month: MonthItem; unit: Unit }): ReactNode {
  const sets = month.sessions.flatMap((session) => session.sets);
  const volume = formatTotal(sum(sets.map((set) => set.volumeKg)), unit);
  return (
    <View style={styles.month}>
      <Section
        title={format(dayToDate(month.day), 'MMMM yyyy')}
        aside={`${countOf(month.sessions.length, 'session')} · ${volume}`}
      />
    </View>
  );
}

function tellOfFailedRefresh(error: Error): void {
  showToast({ icon: 'cloud-offline-outline', title: 'Not refreshed', detail: explainError(error) });
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_BUTTON_ROOM },
  month: { paddingTop: space.md, paddingBottom: space.sm },
});
