import { formatSet, type Lift } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Section } from '@/components/ui';
import { useLog } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { space } from '@/theme';

/** The set among the others of its day, each a tap away. */
export function SameDay({ lift }: { lift: Lift }): ReactNode {
  const { unit } = useProfile();
  const sets = useLog()
    .lifts.filter(({ performedAt }) => performedAt === lift.performedAt)
    .reverse();
  if (sets.length < 2) return null;

  const place = sets.findIndex(({ id }) => id === lift.id) + 1;
  return (
    <Section title="That day" aside={`Set ${place} of ${sets.length}`}>
      <View style={styles.chips}>
        {sets.map((set, index) => (
          <Chip
            key={set.id}
            label={formatSet(set, unit)}
            aria-label={`Set ${index + 1}: ${formatSet(set, unit)}`}
            highlighted={set.id === lift.id}
            onPress={() => router.setParams({ id: set.id })}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
