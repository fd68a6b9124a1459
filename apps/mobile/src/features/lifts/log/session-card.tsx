import {
  formatEstimate,
  formatSet,
  type Day,
  type StandingRecords,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, RowGroup, Text } from '@/components/ui';
import type { LoggedLift } from '@/data/log/logged-lift';
import { summariseSession, type Session } from '@/lib/sessions';
import { formatRecentDay } from '@/lib/wording';
import { space } from '@/theme';

import { scoreMark } from '../marks';
import { SetRow } from './set-row';

interface SessionCardProps {
  session: Session<LoggedLift>;
  records: StandingRecords<LoggedLift>;
  unit: Unit;
  today: Day;
}

export function SessionCard({ session, records, unit, today }: SessionCardProps): ReactNode {
  const { topSet, bestEstimate, bestForm } = summariseSession(session);
  const form = scoreMark(bestForm);

  return (
    <View style={styles.card}>
      <RowGroup>
        <View accessible role="heading" style={styles.heading}>
          <View style={styles.titleLine}>
            <Text variant="heading">{formatRecentDay(session.day, today, 'EEE d MMM')}</Text>
            {form && <Badge {...form} label={`Form ${form.label}`} />}
          </View>
          <Text variant="small" ink="muted">
            Top set <Text variant="smallStrong">{formatSet(topSet, unit)}</Text>
            {'  ·  '}Est.&nbsp;1RM{' '}
            <Text variant="smallStrong">{formatEstimate(bestEstimate, unit)}</Text>
          </Text>
        </View>
        {/* Keyed by place, so that the list can reuse these rows for the next card. */}
        {session.sets.map((lift, index) => (
          <SetRow
            key={index}
            number={index + 1}
            lift={lift}
            holdsRecord={lift.id === records.weight?.id || lift.id === records.estimate?.id}
            unit={unit}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  heading: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
