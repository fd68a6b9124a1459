import { formatSet, type Lift, type ScoredAnalysis } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/charts/score-ring';
import { Badge, Text, Touchable } from '@/components/ui';
import { useProfile } from '@/data/profile/use-profile';
import { VERIFIED } from '@/features/lifts/marks';
import { formatWeekday } from '@/lib/wording';
import { space } from '@/theme';

import { overallScore } from './scores';

interface ScoreSummaryProps {
  lift: Lift;
  analysis: ScoredAnalysis;
  onExplain: () => void;
}

const RING_SIZE = 148;

/** The ring, the set that earned it, and the verdict. */
export function ScoreSummary({ lift, analysis, onExplain }: ScoreSummaryProps): ReactNode {
  const { unit } = useProfile();
  const { score, tone, caveats, spoken } = overallScore(analysis);
  // A long set wraps before its reps, not after the sign.
  const set = formatSet(lift, unit).replace('× ', '×\u00A0');

  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <ScoreRing label={spoken} score={score ?? 0} tone={tone} size={RING_SIZE}>
          <Text variant="hero">{score ?? '–'}</Text>
          <Text variant="label" ink="muted" allowFontScaling={false}>
            {caveats[0] ?? 'Overall'}
          </Text>
        </ScoreRing>
        <View style={styles.set}>
          <Text variant="label" ink="muted">
            {formatWeekday(lift.performedAt)}
          </Text>
          <Text variant="title">{set}</Text>
          {lift.verified && (
            <Touchable aria-label="Verified: what it means" onPress={onExplain} style={styles.mark}>
              <Badge {...VERIFIED} />
            </Touchable>
          )}
        </View>
      </View>
      <Text variant="heading">{analysis.verdict}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, marginBottom: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  set: { flex: 1, alignItems: 'flex-start' },
  mark: { justifyContent: 'center' },
});
