import type { RepFeedback, ScoredReport } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Divider, Section, Text } from '@/components/ui';
import { space } from '@/theme';

import { DASH } from './scores';

const COLUMNS = [
  { field: 'pullSeconds', title: 'Pull', unit: 's', decimals: 1 },
  { field: 'meanSpeedMps', title: 'Mean', unit: 'm/s', decimals: 2 },
  { field: 'peakSpeedMps', title: 'Peak', unit: 'm/s', decimals: 2 },
  { field: 'distanceM', title: 'Rise', unit: 'm', decimals: 2 },
  { field: 'slowestAtPercent', title: 'Slowest', unit: '% up', decimals: 0 },
] as const;
type Column = (typeof COLUMNS)[number];

/** At the usual text size. Larger text widens the table, which then scrolls sideways. */
const WIDTHS = { rep: 28, value: 52 };

/** Each rep's time and, where a plate was followed, its speed and distance. */
export function BarTable({ report: { reps } }: { report: ScoredReport }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columns = COLUMNS.filter(({ field }) => reps.some((rep) => rep[field] !== null));
  const repCell = { width: WIDTHS.rep * fontScale };
  const valueCell = [styles.value, { width: WIDTHS.value * fontScale }];

  return (
    <Section title="The bar">
      <Card>
        <ScrollView horizontal contentContainerStyle={styles.wide}>
          <View style={styles.table}>
            <View aria-hidden style={styles.row}>
              <Text variant="smallStrong" ink="neutral" style={repCell}>
                Rep
              </Text>
              {columns.map(({ title, unit }) => (
                <View key={title} style={valueCell}>
                  <Text variant="smallStrong" ink="neutral">
                    {title}
                  </Text>
                  <Text variant="caption" ink="muted">
                    {unit}
                  </Text>
                </View>
              ))}
            </View>
            <Divider />
            {reps.map((rep) => (
              <View
                key={rep.repIndex}
                accessible
                aria-label={spoken(rep, columns)}
                style={styles.row}
              >
                <Text ink="muted" style={repCell}>
                  {rep.repIndex}
                </Text>
                {columns.map(({ field, decimals }) => (
                  <View key={field} style={valueCell}>
                    <Text variant="strong">{rep[field]?.toFixed(decimals) ?? DASH}</Text>
                  </View>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
        {reps.every(({ meanSpeedMps }) => meanSpeedMps === null) && (
          <Text variant="small" ink="muted">
            Speed needs a completed rep, a full-size plate in view and a video at normal speed.
          </Text>
        )}
      </Card>
    </Section>
  );
}

function spoken(rep: RepFeedback, columns: Column[]): string {
  const readings = columns.map(({ field, title, unit, decimals }) => {
    const value = rep[field];
    return value === null ? `${title} not measured` : `${title} ${value.toFixed(decimals)} ${unit}`;
  });
  return `Rep ${rep.repIndex}: ${readings.join(', ')}`;
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1 },
  table: { flexGrow: 1, gap: space.sm },
  row: { flexDirection: 'row' },
  value: { flexGrow: 1, alignItems: 'flex-end' },
});
