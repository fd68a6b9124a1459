import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, Screen, Section } from '@/components/ui';
import { useLog } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { useToday } from '@/hooks/use-today';
import { recordHolderIds } from '@/lib/records';
import { formatMonth } from '@/lib/wording';

import { LogNotLoaded } from '../log-not-loaded';
import { logItems } from './log-items';
import { SessionCard } from './session-card';

/** The sets behind a chart's mark: those of one day, or of a few weeks at most. */
export function SessionsScreen(): ReactNode {
  const { from, to } = useLocalSearchParams<{ from: string; to: string }>();
  const { lifts, isComplete } = useLog();
  const card = { holderIds: recordHolderIds(lifts), unit: useProfile().unit, today: useToday() };
  const sets = lifts.filter(({ performedAt }) => performedAt >= from && performedAt <= to);

  if (!isComplete) return <LogNotLoaded />;
  if (sets.length === 0) {
    return (
      <EmptyState
        icon="barbell-outline"
        tone="neutral"
        title="No sets here"
        detail="They have been deleted, or moved to another day."
      />
    );
  }

  const months = logItems(sets).filter((item) => item.kind === 'month');
  return (
    <Screen>
      {months.map((month) => (
        <Section key={month.key} title={formatMonth(month.day)}>
          <View>
            {month.sessions.map((session) => (
              <SessionCard key={session.day} session={session} {...card} />
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}
