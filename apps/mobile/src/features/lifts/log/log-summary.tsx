import {
  formatFigure,
  formatSet,
  shownEstimate,
  shownTotal,
  shownWeight,
  sum,
  weekStart,
  type Day,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '@/api/connectivity';
import { Figure, FigureRow, Notice } from '@/components/ui';
import type { Log } from '@/features/queue/logbook';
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
      <Figure
        hero
        label="Best estimated 1RM"
        value={formatFigure(shownEstimate(estimate, unit))}
        unit={unit}
        detail={`From ${formatSet(estimate, unit)} on ${formatDay(estimate.performedAt)}`}
      />
      <FigureRow>
        <Figure
          label="Heaviest"
          value={formatFigure(shownWeight(weight.weightKg, unit))}
          unit={unit}
        />
        <Figure label="This week" value={formatFigure(shownTotal(weekKg, unit))} unit={unit} />
        {scored && scored.formScore !== null && (
          <Figure
            label="Latest form"
            value={String(scored.formScore)}
            ink={scoreTone(scored.formScore, scored.partlySeen)}
          />
        )}
      </FigureRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
