import { isHeavier, type Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, Notice } from '@/components/ui';
import { space } from '@/theme';

import { SetStats } from '../set-stats';
import { PlatesPerSide } from './plates-per-side';
import {
  steppedReps,
  steppedWeight,
  typedSet,
  typedWeightKg,
  WEIGHT_STEP,
  type SetValues,
} from './set-values';
import { Stepper } from './stepper';

interface LoadCardProps {
  unit: Unit;
  /** The weight that a video was sent with, where raising it would cost the Verified mark. */
  filmedKg?: number;
}

/** Weight and reps, with what they come to. */
export function LoadCard({ unit, filmedKg }: LoadCardProps): ReactNode {
  const weightText = useWatch<SetValues, 'weightKg'>({ name: 'weightKg' });
  const repsText = useWatch<SetValues, 'reps'>({ name: 'reps' });
  const set = typedSet(weightText, repsText, unit);

  return (
    <Card>
      <Stepper
        name="weightKg"
        label={`Weight (${unit})`}
        step={`${WEIGHT_STEP[unit]} ${unit}`}
        inputMode="decimal"
        stepped={(text, direction) => steppedWeight(text, direction, unit)}
      />
      <PlatesPerSide weightKg={typedWeightKg(weightText, unit) ?? 0} unit={unit} />
      {set && filmedKg !== undefined && isHeavier(set.weightKg, filmedKg) && (
        <Notice
          icon="shield-outline"
          title="This weight cannot be Verified"
          detail="It is above the weight that the video was sent with. Putting it back undoes this."
        />
      )}
      <Stepper name="reps" label="Reps" step="a rep" inputMode="numeric" stepped={steppedReps} />
      <View style={styles.stats}>
        <SetStats set={set} unit={unit} centred />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: space.md,
  },
});
