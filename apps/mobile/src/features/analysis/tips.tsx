import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Section, Text } from '@/components/ui';
import { space } from '@/theme';

export function Tips({ tips }: { tips: string[] }): ReactNode {
  return (
    <Section title="Tips for next session">
      {tips.map((tip, index) => (
        <Tip key={tip} tip={tip} rank={index + 1} />
      ))}
      <Text variant="small" ink="muted">
        Coaching guidance only. Not medical advice.
      </Text>
    </Section>
  );
}

/** A tip is plain text, which may end in a drill. */
function Tip({ tip, rank }: { tip: string; rank: number }): ReactNode {
  const [advice, drill] = tip.split(' Drill: ');
  return (
    <Card style={styles.tip}>
      <Text variant="strong" ink="accent">
        {rank}
      </Text>
      <View accessible style={styles.words}>
        <Text>{advice}</Text>
        {drill !== undefined && (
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
