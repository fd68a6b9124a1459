import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { space } from '@/theme';

interface RepBarsProps {
  title: string;
  aside?: string;
  /** One a rep, in order. A value that was not measured is null. */
  bars: { value: number | null; colour: string }[];
  fullValue: number;
  decimals: number;
}

const FULL_HEIGHT = 56;

/** How many labels such as "0.45" fit across a 360-point screen, at the usual text size. */
const ROOM_FOR_LABELS = 8;

export function RepBars({ title, aside, bars, fullValue, decimals }: RepBarsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const labels = bars.map(({ value }) => value?.toFixed(decimals));
  const hasRoom = bars.length * fontScale <= ROOM_FOR_LABELS;
  const spoken = labels.map((label) => label ?? 'not measured').join(', ');

  return (
    <View style={styles.chart}>
      <View style={styles.ends}>
        <Text variant="smallStrong">{title}</Text>
        <Caption>{aside}</Caption>
      </View>
      <View accessible role="img" aria-label={`${title}: ${spoken}`} style={styles.columns}>
        {bars.map(({ value, colour }, index) => {
          const height = ((value ?? 0) / fullValue) * FULL_HEIGHT;
          return (
            <View key={index} style={styles.column}>
              {hasRoom && <Text variant="small">{labels[index] ?? '–'}</Text>}
              <View style={[styles.bar, { height, backgroundColor: colour }]} />
              {hasRoom && <Caption>{index + 1}</Caption>}
            </View>
          );
        })}
      </View>
      {!hasRoom && (
        <View aria-hidden style={styles.ends}>
          <Caption>First {labels[0]}</Caption>
          <Caption>Last {labels.at(-1)}</Caption>
        </View>
      )}
    </View>
  );
}

function Caption({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="small" ink="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '100%', maxWidth: 32, borderRadius: space.xs },
});
