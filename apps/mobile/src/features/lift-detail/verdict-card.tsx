import type { Lift } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/charts/score-ring';
import { Badge, Button, Card, Icon, Text, Touchable } from '@/components/ui';
import { useAnalysis } from '@/data/analyses/use-analysis';
import { DASH } from '@/features/analysis/scores';
import { LiftThumbnail } from '@/features/lifts/lift-thumbnail';
import { VERIFIED } from '@/features/lifts/marks';
import { corner, dark, FixedPalette, scoreTone, space, TOUCH_TARGET } from '@/theme';

/** An analysed set's picture, score and verdict. */
export function VerdictCard({ lift }: { lift: Lift }): ReactNode {
  const { formScore, partlySeen } = lift;
  const verdict = useAnalysis(lift).data?.verdict;
  const spoken = formScore === null ? 'No score' : `Form score ${formScore} out of 100`;
  const open = (): void => router.navigate(`/lifts/${lift.id}/analysis`);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label="Watch the set"
        onPress={() => router.navigate(`/lifts/${lift.id}/study`)}
      >
        <LiftThumbnail lift={lift} style={styles.picture} />
        <View style={styles.play}>
          <FixedPalette value={dark}>
            <Icon name="play" />
          </FixedPalette>
        </View>
      </Touchable>
      <View style={styles.below}>
        <View style={styles.scored}>
          <ScoreRing
            label={spoken}
            score={formScore ?? 0}
            tone={scoreTone(formScore, partlySeen)}
            size={64}
          >
            <Text variant="heading" allowFontScaling={false}>
              {formScore ?? DASH}
            </Text>
          </ScoreRing>
          <View style={styles.words}>
            <Text variant="strong">{verdict ?? 'Form score'}</Text>
            {lift.verified ? <Badge {...VERIFIED} /> : <Badge label="Not verified" />}
          </View>
        </View>
        <Button label="Open analysis" onPress={open} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  picture: { aspectRatio: 5 / 4, borderRadius: 0 },
  below: { gap: space.md, padding: space.lg },
  scored: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  play: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: dark.scrim,
  },
});
