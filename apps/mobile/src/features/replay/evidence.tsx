import type { Finding, RepFeedback } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { space } from '@/theme';
import { countOf } from '@/wording';

import { faultsOf } from './findings';

/** What was measured, beside what is expected and what the difference cost. */
export function Evidence({ finding, rep }: { finding: Finding; rep: RepFeedback }): ReactNode {
  const { title, measured, expected, pointsLost } = finding;
  return (
    <View style={styles.evidence}>
      <View style={styles.heading}>
        <Text variant="smallStrong" ink={faultsOf(rep).includes(finding) ? 'poor' : 'neutral'}>
          {title}
        </Text>
        <Text variant="small" ink="muted">
          −{countOf(pointsLost, 'point')}
        </Text>
      </View>
      <Text variant="strong">
        {measured}
        <Text variant="small" ink="muted">{` · expected ${expected}`}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: { flexGrow: 1, flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
