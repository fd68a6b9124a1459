import type { Tip } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Section, Text } from '@/components/ui';
import { space } from '@/theme';

export function Tips({ tips }: { tips: Tip[] }): ReactNode {
  return (
    <Section title="Tips for next session">
      {tips.map((tip, index) => (
        <TipCard key={tip.cue} tip={tip} rank={index + 1} />
      ))}
      <Text variant="small" ink="muted">
        Coaching guidance only. Not medical advice.
      </Text>
    </Section>
  );
}

function TipCard({ tip, rank }: { tip: Tip; rank: number }): ReactNode {
  const { seen, cue, drill } = tip;
  return (
    <Card style={styles.tip}>
      <Text variant="strong" ink="accent">
        {rank}
      </Text>
      <View accessible style={styles.words}>
        {seen !== '' && <Text>{seen}</Text>}
        <Text variant="strong">{cue}</Text>
        {drill !== null && (
          <Text variant="small" ink="neutral">
            <Text variant="smallStrong" ink="accent">
              Drill:
            </Text>{' '}
            {drill}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row' },
  words: { flex: 1, gap: space.sm },
});
