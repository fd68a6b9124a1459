import type { ScoredReport } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter, Text } from '@/components/ui';
import { space } from '@/theme';

import { subScores } from './scores';

export function SubScoreBars({ report }: { report: ScoredReport }): ReactNode {
  return subScores(report).map(({ label, value, percent, tone, caveats, spoken }) => (
    <View key={label} style={styles.bar}>
      <View aria-hidden style={styles.words}>
        <Text variant="small" ink="neutral">
          {label}
          <Text variant="caption" ink="muted">
            {caveats.map((caveat) => ` · ${caveat.toLowerCase()}`)}
          </Text>
        </Text>
        <Text variant="smallStrong" ink={tone} style={styles.score}>
          {value}
        </Text>
      </View>
      <Meter label={spoken} percent={percent} tone={tone} />
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { gap: 2, paddingBottom: 2 },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  score: { flexShrink: 0, marginLeft: 'auto' },
});
