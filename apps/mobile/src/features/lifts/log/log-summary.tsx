import {
  formatValue,
  formatSet,
  shownEstimate,
  shownTotal,
  shownWeight,
  type Day,
  type Unit,
} from '@chalkline/shared';
import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stat, StatRow, Notice } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import type { Log } from '@/data/log/logbook';
import { weekStart } from '@/lib/progress';
import { countOf, formatDay } from '@/lib/wording';
import { scoreTone, space } from '@/theme';

interface LogSummaryProps {
  log: Log;
  unit: Unit;
  today: Day;
}

export function LogSummary(props: LogSummaryProps): ReactNode {
  const { isComplete, unsentCount } = props.log;
  const isOnline = useOnline();
  return (
    <View style={styles.summary}>
      {isComplete ? (
        <Bests {...props} />
      ) : (
        <Notice
          icon="time-outline"
          title="Your earlier sets have not loaded"
          detail="These are the ones saved on this phone. Pull down to try again."
        />
      )}
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title="You are offline"
          detail={
            unsentCount > 0
              ? `${countOf(unsentCount, 'set')} will send when you are back online.`
              : 'Keep logging. New sets are kept on this phone.'
          }
        />
      )}
    </View>
  );
}

function Bests({ log: { lifts, records }, unit, today }: LogSummaryProps): ReactNode {
  const { estimate, weight } = records;
  if (!estimate || !weight) return null;

  const monday = weekStart(today);
  const thisWeek = lifts.filter(({ performedAt }) => performedAt >= monday);
  const weekKg = sum(thisWeek.map(({ volumeKg }) => volumeKg));
  const scored = lifts.find(({ formScore }) => formScore !== null);

  return (
    <>
      <Stat
        hero
        label="Best estimated 1RM"
        value={formatValue(shownEstimate(estimate, unit))}
        unit={unit}
        detail={`From ${formatSet(estimate, unit)} on ${formatDay(estimate.performedAt)}`}
      />
      <StatRow>
        <Stat
          label="Heaviest"
          value={formatValue(shownWeight(weight.weightKg, unit))}
          unit={unit}
        />
        <Stat label="This week" value={formatValue(shownTotal(weekKg, unit))} unit={unit} />
        {scored && scored.formScore !== null && (
          <Stat
            label="Latest form"
            value={String(scored.formScore)}
            ink={scoreTone(scored.formScore, scored.partlySeen)}
          />
        )}
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
