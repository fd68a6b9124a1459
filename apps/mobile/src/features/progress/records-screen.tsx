import {
  formatSet,
  formatValue,
  formatWeight,
  shownEstimate,
  shownWeight,
  type Lift,
  type Unit,
} from '@chalkline/shared';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, RowGroup, Screen, Section, Stat, Text, Touchable } from '@/components/ui';
import { withoutRefused } from '@/data/log/logged-lift';
import { useLog } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { LogNotLoaded } from '@/features/lifts/log-not-loaded';
import { recordGroupName, repRecords, standingRecords, type RepRecord } from '@/lib/records';
import { countOf, formatDay } from '@/lib/wording';
import { space } from '@/theme';

import { NothingLifted } from './nothing-lifted';
import { useRecordGroup } from './use-record-group';
import { VariantChips } from './variant-chips';

export function RecordsScreen(): ReactNode {
  const { lifts, isComplete } = useLog();
  const { unit } = useProfile();
  const params = useLocalSearchParams<{ group?: string }>();
  const { groups, group, groupLifts, choose } = useRecordGroup(withoutRefused(lifts), params.group);
  const { estimate } = standingRecords(groupLifts, group);

  if (!isComplete) return <LogNotLoaded />;
  if (!estimate) {
    return (
      <NothingLifted icon="trophy" title="No records yet" detail="Your first working set is one." />
    );
  }

  return (
    <Screen>
      <VariantChips groups={groups} value={group} onChange={choose} />
      <Touchable onPress={() => router.navigate(`/lifts/${estimate.id}`)}>
        <Stat
          hero
          label={`${recordGroupName(group)} estimated 1RM`}
          value={formatValue(shownEstimate(estimate, unit))}
          unit={unit}
          detail={`From ${formatSet(estimate, unit)} on ${formatDay(estimate.performedAt)}`}
        />
      </Touchable>
      <Section title="Heaviest for each rep count">
        <RowGroup>
          {repRecords(groupLifts).map((record) => (
            <RecordRow key={record.reps} {...record} unit={unit} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

/** Gold for a set of exactly these reps, and quiet where a longer set stands for them. */
function RecordRow({ reps, lift, unit }: RepRecord<Lift> & { unit: Unit }): ReactNode {
  const title = countOf(reps, 'rep');
  if (!lift) {
    return (
      <View accessible style={styles.row}>
        <Text variant="strong" ink="muted" style={styles.words}>
          {title}
        </Text>
        <Text variant="small" ink="muted">
          Not yet
        </Text>
      </View>
    );
  }

  const isExact = lift.reps === reps;
  const detail = [
    isExact ? formatDay(lift.performedAt) : `In a set of ${lift.reps}`,
    lift.variant === 'sumo' && 'Sumo',
    lift.verified && 'Verified',
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={`${title}, ${formatWeight(lift.weightKg, unit)}, ${detail}`}
      style={styles.row}
      onPress={() => router.navigate(`/lifts/${lift.id}`)}
    >
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" ink="muted">
          {detail}
        </Text>
      </View>
      <Text variant="heading" ink={isExact ? 'record' : 'muted'}>
        {formatValue(shownWeight(lift.weightKg, unit))}
        <Text variant="small" ink="muted">{` ${unit}`}</Text>
      </Text>
      <Icon name="chevron-forward" ink="muted" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
