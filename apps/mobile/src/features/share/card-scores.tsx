import type { ScoredReport } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/charts/score-ring';
import { overallScore, subScores, type ShownScore } from '@/features/analysis/scores';
import { corner, dark } from '@/theme';

import { px } from './card-size';
import { CardText } from './card-text';

export function CardScores({ report }: { report: ScoredReport }): ReactNode {
  const { value, percent, tone, caption, spoken } = overallScore(report);
  return (
    <View style={styles.panel}>
      <ScoreRing label={spoken} score={percent} tone={tone} size={px(320)}>
        <CardText variant="hero" size={120}>
          {value}
        </CardText>
        <CardText variant="label" ink="muted" size={24}>
          {caption}
        </CardText>
      </ScoreRing>
      <View style={styles.bars}>
        {subScores(report).map((shown) => (
          <ScoreBar key={shown.label} {...shown} />
        ))}
      </View>
    </View>
  );
}

function ScoreBar({ label, value, percent, tone, caveats: [caveat] }: ShownScore): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <CardText variant="small" ink="neutral" size={34}>
          {label}
          {caveat !== undefined && <CardText ink="muted" size={24}>{`  ${caveat}`}</CardText>}
        </CardText>
        <CardText variant="hero" ink={tone} size={40}>
          {value}
        </CardText>
      </View>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: dark[tone] }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: px(44),
    padding: px(44),
    borderRadius: px(42),
    backgroundColor: dark.card,
  },
  bars: { flex: 1, gap: px(18) },
  bar: { gap: px(8) },
  words: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: { height: px(14), borderRadius: corner.pill, backgroundColor: dark.well },
});
