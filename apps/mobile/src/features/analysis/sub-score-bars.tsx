import type { ScoredAnalysis } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Meter, Text } from '@/components/ui';
import { space } from '@/theme';

import { subScores } from './scores';

export function SubScoreBars({ analysis }: { analysis: ScoredAnalysis }): ReactNode {
  return (
    <Card>
      {subScores(analysis).map(({ label, score, tone, caveats, spoken }) => (
        <View key={label} style={styles.bar}>
          <View aria-hidden style={styles.words}>
            <Text variant="smallStrong">
              {label}
              <Text variant="small" ink="muted">
                {caveats.map((caveat) => ` · ${caveat}`)}
              </Text>
            </Text>
            <Text variant="strong" ink={tone} style={styles.score}>
              {score ?? '–'}
            </Text>
          </View>
          <Meter label={spoken} percent={score ?? 0} tone={tone} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  score: { flexShrink: 0, marginLeft: 'auto' },
});
