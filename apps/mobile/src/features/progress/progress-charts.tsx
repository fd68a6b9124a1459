import type { Lift } from '@chalkline/shared';
import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Choices, Section, TabScreen } from '@/components/ui';
import { useProfile } from '@/data/profile/use-profile';
import { useToday } from '@/hooks/use-today';
import {
  openingRange,
  rangeSpan,
  trainingDays,
  trainingHistory,
  type ProgressRange,
} from '@/lib/progress';
import { space } from '@/theme';

import { BodyweightCard } from './bodyweight-card';
import { FormCard } from './form-card';
import { FrequencyCard } from './frequency-card';
import { NothingLifted } from './nothing-lifted';
import { RANGE_CHOICES, RANGE_PHRASES } from './ranges';
import { SpeedCard } from './speed-card';
import { StrengthCard } from './strength-card';
import { Summary } from './summary';
import { useRecordGroup } from './use-record-group';
import { VariantChips } from './variant-chips';
import { VolumeCard } from './volume-card';

/** Memoised, since every save and upload renders this tab, even from behind another. */
export const ProgressCharts = memo(Charts);

function Charts({ lifts }: { lifts: Lift[] }): ReactNode {
  const { unit, bodyweightKg } = useProfile();
  const today = useToday();
  const { groups, group, groupLifts, choose } = useRecordGroup(lifts);
  const history = useMemo(() => trainingHistory(groupLifts), [groupLifts]);
  const allDays = useMemo(() => trainingDays([...lifts].reverse()), [lifts]);

  const [chosenRange, chooseRange] = useState<ProgressRange | null>(null);
  const from = lifts.at(-1)?.performedAt ?? today;
  const to = lifts.at(0)?.performedAt ?? today;
  const range = chosenRange ?? openingRange({ from, to }, today);
  const span = useMemo(() => rangeSpan(range, { from, to }, today), [range, from, to, today]);

  if (!history) {
    return (
      <TabScreen title="Progress">
        <NothingLifted
          icon="stats-chart"
          title="Log a lift to see progress"
          detail="Your strength, form and volume are charted here from your first working set."
        />
      </TabScreen>
    );
  }

  const openRecords = (): void => router.navigate({ pathname: '/records', params: { group } });
  const ranged = { span, during: RANGE_PHRASES[range], unit };
  return (
    <TabScreen
      title="Progress"
      action={<Chip label="Records" icon="trophy-outline" onPress={openRecords} />}
    >
      <View style={styles.ranges}>
        <Choices label="Range" choices={RANGE_CHOICES} value={range} onChange={chooseRange} />
      </View>
      <ScrollView contentContainerStyle={styles.cards}>
        <VariantChips groups={groups} value={group} onChange={choose} />
        <Summary history={history} {...ranged} />
        <StrengthCard history={history} {...ranged} />
        <FormCard history={history} {...ranged} />
        <SpeedCard history={history} {...ranged} />
        {group === 'deadlift' && (
          <BodyweightCard best={history.record.best} bodyweightKg={bodyweightKg} unit={unit} />
        )}
        {groups.length > 1 && (
          <View style={styles.allVariants}>
            <Section title="All variants together" />
          </View>
        )}
        <VolumeCard days={allDays} {...ranged} />
        <FrequencyCard days={allDays} today={span.to} />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  cards: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  allVariants: { paddingTop: space.md },
});
