import { formatSet, isDeadlift, VARIANT_NAMES, type Day, type Unit } from '@chalkline/shared';
import { maxBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, RowGroup, Text } from '@/components/ui';
import { isRefused, withoutRefused, type LoggedLift } from '@/data/log/logged-lift';
import { summariseSession, type Session } from '@/lib/sessions';
import { formatEstimate } from '@/lib/shown-totals';
import { formatRecentDay } from '@/lib/wording';
import { space } from '@/theme';

import { scoreMark } from '../marks';
import { isFilmed } from './log-items';
import { SetRow, WarmUpsRow } from './set-row';

interface SessionCardProps {
  session: Session<LoggedLift>;
  /** The lifts that hold a record today. */
  holderIds: Set<string>;
  unit: Unit;
  today: Day;
  filmedOnly?: boolean;
}

export function SessionCard(props: SessionCardProps): ReactNode {
  const { session, holderIds, unit, filmedOnly = false } = props;
  // A day and not a flag, since the list reuses this card for other sessions.
  const [unfoldedDay, setUnfoldedDay] = useState<Day | null>(null);
  const isUnfolded = unfoldedDay === session.day;

  const working = session.sets.filter((set) => !set.warmUp);
  const listed = filmedOnly ? session.sets.filter(isFilmed) : session.sets;
  const foldable = working.length > 0 ? listed.filter(isPlainWarmUp) : [];
  const rows = isUnfolded ? listed : listed.filter((set) => !foldable.includes(set));

  return (
    <View style={styles.card}>
      <RowGroup>
        <Heading {...props} />
        {foldable.length > 0 && (
          <WarmUpsRow
            sets={foldable}
            unit={unit}
            isUnfolded={isUnfolded}
            onPress={() => setUnfoldedDay(isUnfolded ? null : session.day)}
          />
        )}
        {/* Keyed by place, so that the list can reuse these rows for the next card. */}
        {rows.map((lift, index) => (
          <SetRow
            key={index}
            place={lift.warmUp ? 'W' : String(working.indexOf(lift) + 1)}
            lift={lift}
            holdsRecord={holderIds.has(lift.id)}
            unit={unit}
          />
        ))}
      </RowGroup>
    </View>
  );
}

/** One with a video or a refusal has something to show, so it is never folded away. */
function isPlainWarmUp(set: LoggedLift): boolean {
  return set.warmUp && !isFilmed(set) && !isRefused(set);
}

function Heading({ session, unit, today }: SessionCardProps): ReactNode {
  const summary = summariseSession({ ...session, sets: withoutRefused(session.sets) });
  const bestForm = maxBy(session.sets, (set) => set.formScore ?? -1);
  const form = bestForm && scoreMark(bestForm);

  return (
    <View accessible role="heading" style={styles.heading}>
      <View style={styles.titleLine}>
        <Text variant="heading">{formatRecentDay(session.day, today, 'EEE d MMM')}</Text>
        {form && <Badge {...form} label={`Form ${form.label}`} />}
      </View>
      {summary && (
        <Text variant="small" ink="muted">
          {isDeadlift(summary.topSet.variant) ? 'Top set' : VARIANT_NAMES[summary.topSet.variant]}{' '}
          <Text variant="smallStrong">{formatSet(summary.topSet, unit)}</Text>
          {'  ·  '}Est.&nbsp;1RM{' '}
          <Text variant="smallStrong">{formatEstimate(summary.bestEstimate, unit)}</Text>
        </Text>
      )}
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
