import { memo, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Choices } from '@/components/ui';
import { useProfile } from '@/data/profile/use-profile';
import { useToday } from '@/hooks/use-today';
import { openingRange, rangeSpan, type ProgressRange, type TrainingHistory } from '@/lib/progress';
import { space } from '@/theme';

import { BodyweightCard } from './bodyweight-card';
import { FormCard } from './form-card';
import { FrequencyCard } from './frequency-card';
import { RANGE_CHOICES, RANGE_PHRASES } from './ranges';
import { StrengthCard } from './strength-card';
import { Summary } from './summary';
import { VolumeCard } from './volume-card';

/** Memoised, since every save and upload renders this tab, even from behind another. */
export const ProgressCharts = memo(Charts);

function Charts({ history }: { history: TrainingHistory }): ReactNode {
  const { unit, bodyweightKg } = useProfile();
  const today = useToday();
  const [chosenRange, chooseRange] = useState<ProgressRange | null>(null);
  const range = chosenRange ?? openingRange(history.logged, today);
  const span = useMemo(() => rangeSpan(range, history.logged, today), [range, history, today]);
  const ranged = { history, span, during: RANGE_PHRASES[range], unit };

  return (
    <>
      <View style={styles.ranges}>
        <Choices
          shape="chips"
          label="Range"
          choices={RANGE_CHOICES}
          value={range}
          onChange={chooseRange}
        />
      </View>
      <ScrollView contentContainerStyle={styles.cards}>
        <Summary {...ranged} />
        <StrengthCard {...ranged} />
        <FormCard {...ranged} />
        <VolumeCard {...ranged} />
        <BodyweightCard best={history.record.best} bodyweightKg={bodyweightKg} unit={unit} />
        <FrequencyCard days={history.days} today={span.to} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  cards: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
