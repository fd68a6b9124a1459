import { formatValue } from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stat, StatRow } from '@/components/ui';
import { withoutRefused } from '@/data/log/logged-lift';
import { useLog } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { useHeldWhileHidden } from '@/hooks/use-held-while-hidden';
import { trainingDays, trainingTotals } from '@/lib/progress';
import { shownVolume } from '@/lib/shown-totals';
import { formatDay } from '@/lib/wording';
import { space } from '@/theme';

export function LifetimeTotals(): ReactNode {
  const { unit } = useProfile();
  const { lifts: latest, status } = useLog();
  const lifts = useHeldWhileHidden(latest);
  const totals = useMemo(() => trainingTotals(trainingDays(withoutRefused(lifts))), [lifts]);
  const first = lifts.at(-1);
  const detail = {
    loading: 'Loading your log',
    error: 'Your log did not load',
    ready: first ? `Since ${formatDay(first.performedAt)}` : 'Every set you log adds to this',
  }[status];
  // Without the whole log, any total would be too low.
  const shown = (value: number): string => (status === 'ready' ? formatValue(value) : '–');

  return (
    <View style={styles.totals}>
      <Stat
        hero
        label="Lifetime volume"
        value={shown(shownVolume(totals.volumeKg, unit))}
        unit={unit}
        detail={detail}
      />
      <StatRow>
        <Stat label="Sessions" value={shown(totals.sessions)} />
        <Stat label="Sets" value={shown(totals.sets)} />
        <Stat label="Verified sets" value={shown(lifts.filter((lift) => lift.verified).length)} />
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: space.lg },
});
