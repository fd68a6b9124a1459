import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScoreRing } from '@/components/charts/score-ring';
import { Badge, Text, Touchable } from '@/components/ui';
import { VERIFIED } from '@/features/lifts/marks';
import type { FilmedSet } from '@/lib/filmed-set';
import { space } from '@/theme';

import { checksSeen, overallScore } from './scores';
import { SetHeading } from './set-heading';
import { SubScoreBars } from './sub-score-bars';

const RING_SIZE = 116;
/** What the longest bar's words need. With large text the bars go under the ring. */
const BARS_WIDTH = 180;

/** The set, its five scores and the verdict. */
export function ScoreSummary({
  lift,
  report,
  onExplain,
}: FilmedSet & { onExplain: () => void }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { value, percent, tone, caption, spoken } = overallScore(report);

  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <SetHeading lift={lift} size="title" />
        {lift.verified && (
          <Touchable aria-label="Verified: what it means" onPress={onExplain} style={styles.mark}>
            <Badge {...VERIFIED} />
          </Touchable>
        )}
      </View>
      <View style={styles.scores}>
        <View style={styles.overall}>
          <ScoreRing label={spoken} score={percent} tone={tone} size={RING_SIZE}>
            <Text variant="hero" allowFontScaling={false} style={styles.value}>
              {value}
            </Text>
            <Text variant="caption" ink="muted" allowFontScaling={false}>
              {caption}
            </Text>
          </ScoreRing>
          <Text variant="caption" ink="muted">
            {checksSeen(report)}
          </Text>
        </View>
        <View style={[styles.bars, { flexBasis: BARS_WIDTH * fontScale }]}>
          <SubScoreBars report={report} />
        </View>
      </View>
      <Text variant="heading">{report.verdict}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  mark: { justifyContent: 'center' },
  scores: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  overall: { alignItems: 'center', gap: space.sm },
  value: { fontSize: 40, lineHeight: 44 },
  bars: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
