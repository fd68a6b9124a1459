import { faultsOf, type Finding, type RepFeedback } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { countOf } from '@/lib/wording';
import { space } from '@/theme';

/** What was measured, beside what is expected and what the difference cost. */
export function Evidence({ finding, rep }: { finding: Finding; rep: RepFeedback }): ReactNode {
  const { title, measured, expected, pointsLost } = finding;
  return (
    <View style={styles.evidence}>
      <View style={styles.line}>
        <Text
          variant="smallStrong"
          ink={faultsOf(rep).includes(finding) ? 'poor' : 'neutral'}
          style={styles.title}
        >
          {title}
        </Text>
        <Text variant="small" ink="muted">
          −{countOf(pointsLost, 'point')}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="strong">{measured}</Text>
        <Text variant="small" ink="muted">
          expected {expected}
        </Text>
      </View>
    </View>
  );
}

/** A rep's first remark. It stands by the video, since the rep's own row may be far below. */
export function RepRemark({
  rep: { repIndex, improvements, strengths },
}: {
  rep: RepFeedback;
}): ReactNode {
  const [remark] = [...improvements, ...strengths];
  return (
    <Text variant="small" ink="neutral">
      <Text variant="smallStrong">Rep {repIndex}.</Text> {remark}
    </Text>
  );
}

const styles = StyleSheet.create({
  evidence: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { flexGrow: 1 },
});
