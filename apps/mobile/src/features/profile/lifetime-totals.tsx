import { formatFigure, shownTotal, trainingDays, trainingTotals } from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure, FigureRow } from '@/components/ui';
import { useLog } from '@/features/queue/use-log';
import { useHeldWhileHidden } from '@/hooks/use-held-while-hidden';
import { formatDay } from '@/lib/wording';
import { space } from '@/theme';

import { useProfile } from './use-profile';

export function LifetimeTotals(): ReactNode {
  const { unit } = useProfile();
  const { lifts: latest, status } = useLog();
  const lifts = useHeldWhileHidden(latest);
  const totals = useMemo(() => trainingTotals(trainingDays(lifts)), [lifts]);
  const first = lifts.at(-1);
  const detail = {
    loading: 'Loading your log',
    error: 'Your log did not load',
    ready: first ? `Since ${formatDay(first.performedAt)}` : 'Every set you log adds to this',
  }[status];
  // Without the whole log, any figure would be too low.
  const figure = (value: number): string => (status === 'ready' ? formatFigure(value) : '–');

  return (
    <View style={styles.totals}>
      <Figure
        hero
        label="Lifetime volume"
        value={figure(shownTotal(totals.volumeKg, unit))}
        unit={unit}
        detail={detail}
      />
      <FigureRow>
        <Figure label="Sessions" value={figure(totals.sessions)} />
        <Figure label="Sets" value={figure(totals.sets)} />
        <Figure
          label="Verified sets"
          value={figure(lifts.filter((lift) => lift.verified).length)}
        />
      </FigureRow>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: space.lg },
});
