import { ANALYSER_VERSION } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { ScoreAgainButton } from '@/features/lifts/score-again-button';
import type { FilmedSet } from '@/lib/filmed-set';
import { space } from '@/theme';

/** Offers today's analyser for a set that an earlier one scored, and shows any new scoring under way. */
export function ScoreAgain({ lift, report }: FilmedSet): ReactNode {
  if (report.analyserVersion >= ANALYSER_VERSION && !lift.rescoring) return null;
  return (
    <Card style={styles.offer}>
      <Text variant="small" ink="neutral" style={styles.words}>
        {lift.rescoring
          ? 'This result stands until the new one is ready.'
          : 'Our scoring has improved since this set.'}
      </Text>
      <ScoreAgainButton lift={lift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  words: { flexGrow: 1, flexBasis: '45%' },
});
