import { dayToDate, type Day, type Lift, type Unit } from '@chalkline/shared';
import { format } from 'date-fns';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, Text } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import { useToday } from '@/hooks/use-today';
import { isSameSet, recentSessions } from '@/lib/next-set';
import { formatWeekday } from '@/lib/wording';
import { space } from '@/theme';

import { SetChips } from './set-chips';
import { dayOf, TODAY, typedSet, valuesOf, type SetValues } from './set-values';
import { useDroppingSuggestedWarmUp } from './use-dropping-suggested-warm-up';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

/** Last time's sets and the day's own. Tapping one fills the form with it. */
export function RecentSets({ unit }: { unit: Unit }): ReactNode {
  const today = useToday();
  // As the form opened, so that Save does not move the form while it slides away.
  const [{ lifts }] = useState(useLogbook().log.getState);
  const { control, setValue } = useFormContext<SetValues>();
  const [performedAt, variant, weightText, repsText] = useWatch({
    control,
    name: ['performedAt', 'variant', 'weightKg', 'reps'],
  });
  const day = dayOf(performedAt);
  const { done, lastTime, lastWeek } = useMemo(
    () => recentSessions(lifts, day, variant),
    [lifts, day, variant],
  );
  useDroppingSuggestedWarmUp();
  if (day === today && !lastTime && done.length === 0) return null;

  function fillWith(set: Lift): void {
    const values = valuesOf(set, unit);
    for (const name of ['weightKg', 'reps', 'variant', 'warmUp'] as const) {
      setValue(name, values[name], AS_IF_TYPED);
    }
  }

  const typed = typedSet(weightText, repsText, unit);
  const isInForm = (set: Lift): boolean => typed !== null && isSameSet(set, { ...typed, variant });
  const setsDone = done.filter((set) => set.variant === variant).length;
  const chips = { unit, variant, setsDone, isInForm, onPress: fillWith };

  return (
    // Another day or variant opens each row afresh at its next set.
    <View key={`${day} ${variant}`}>
      {day !== today && (
        <View style={styles.otherDay}>
          <Text variant="strong" ink="accent">
            For {formatWeekday(day)}
          </Text>
          <Chip label="Use today" onPress={() => setValue('performedAt', TODAY, AS_IF_TYPED)} />
        </View>
      )}
      {lastWeek && (
        <SetChips
          title="Last week"
          detail={shortDay(lastWeek.day)}
          sets={lastWeek.sets}
          {...chips}
        />
      )}
      {lastTime && (
        <SetChips
          title="Last time"
          detail={shortDay(lastTime.day)}
          sets={lastTime.sets}
          {...chips}
        />
      )}
      {done.length > 0 && (
        <SetChips title={day === today ? 'Today' : 'That day'} sets={done} {...chips} />
      )}
    </View>
  );
}

function shortDay(day: Day): string {
  return format(dayToDate(day), 'd MMM');
}

const styles = StyleSheet.create({
  otherDay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
