import {
  formatSet,
  formatValue,
  shownEstimate,
  shownWeight,
  type Day,
  type Lift,
  type Unit,
} from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/charts/sparkline';
import { Icon, Stat, StatRow, Text } from '@/components/ui';
import {
  dayNumber,
  rangeSpan,
  shownGain,
  trainingDays,
  trainingHistory,
  trainingTotals,
  weeklyBests,
  weekStart,
  withinSpan,
} from '@/lib/progress';
import { liftsOfGroup, recordGroupName, recordGroupsIn, standingRecords } from '@/lib/records';
import { shownVolume } from '@/lib/shown-totals';
import { formatDay } from '@/lib/wording';
import { scoreTone, space } from '@/theme';

interface HeadlineProps {
  lifts: Lift[];
  unit: Unit;
  today: Day;
}

/** Where the deadlift stands. A lifter who has logged none sees their first variant. */
export function Headline({ lifts, unit, today }: HeadlineProps): ReactNode {
  const span = rangeSpan('3M', { from: today, to: today }, today);
  // Of the older sets only the records matter here, which keeps a long log quick.
  const recent = lifts.filter(
    (lift) => lift.performedAt >= span.from || lift.isPrE1rm || lift.isPrWeight,
  );
  const [group = 'deadlift'] = recordGroupsIn(recent);
  const history = trainingHistory(liftsOfGroup(recent, group));
  const { estimate, weight } = standingRecords(recent, group);
  if (!history || !estimate || !weight) return null;

  const gain = shownGain(history, span, unit);
  const trend = weeklyBests(withinSpan(history.days, span));
  const monday = weekStart(today);
  const thisWeek = recent.filter(({ performedAt }) => performedAt >= monday);
  const weekKg = trainingTotals(trainingDays(thisWeek)).volumeKg;

  return (
    <>
      <View>
        <View style={styles.hero}>
          <View style={styles.value}>
            <Stat
              hero
              label={
                group === 'deadlift'
                  ? 'Best estimated 1RM'
                  : `${recordGroupName(group)} estimated 1RM`
              }
              value={formatValue(shownEstimate(estimate, unit))}
              unit={unit}
            />
          </View>
          <Sparkline points={trend.map(({ day, best }) => [dayNumber(day), best.est1rmKg])} />
        </View>
        {gain > 0 && (
          <View style={styles.gain}>
            <Icon name="caret-up" ink="accent" size={14} />
            <Text variant="small" ink="muted">
              <Text variant="smallStrong" ink="accent">{`Up ${formatValue(gain)} ${unit}`}</Text>
              {history.logged.from < span.from ? ' in 3 months' : ' since you started'}
            </Text>
          </View>
        )}
        <Text variant="small" ink="muted">
          From {formatSet(estimate, unit)} on {formatDay(estimate.performedAt)}
        </Text>
      </View>
      <StatRow>
        <Stat
          label="Heaviest"
          value={formatValue(shownWeight(weight.weightKg, unit))}
          unit={unit}
        />
        <Stat label="This week" value={formatValue(shownVolume(weekKg, unit))} unit={unit} />
        <LatestForm lift={lifts.find(({ formScore }) => formScore !== null)} />
      </StatRow>
    </>
  );
}

function LatestForm({ lift }: { lift: Lift | undefined }): ReactNode {
  if (!lift || lift.formScore === null) return null;
  const ink = scoreTone(lift.formScore, lift.partlySeen);
  return <Stat label="Latest form" value={String(lift.formScore)} ink={ink} />;
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  gain: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
