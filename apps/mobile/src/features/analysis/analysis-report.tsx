import { router, Stack } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, ButtonRow, IconButton, Row, RowGroup, Screen, Text } from '@/components/ui';
import { useFocus } from '@/data/analyses/use-focus';
import { MissedAttempt } from '@/features/lifts/missed-attempt';
import { ReplayCard } from '@/features/replay/replay-card';
import { useReplay } from '@/features/replay/use-replay';
import type { FilmedSet } from '@/lib/filmed-set';
import { tipsWithFocus } from '@/lib/focus';
import { space } from '@/theme';

import { BarTable } from './bar-table';
import { CheckList } from './check-list';
import { FocusResult } from './focus-result';
import { RepList } from './rep-list';
import { ScoreAgain } from './score-again';
import { ScoreSummary } from './score-summary';
import { repMarks } from './scores';
import { ScoringSheet } from './scoring-sheet';
import { SetAtAGlance } from './set-at-a-glance';
import { FirstTip, OtherTips } from './tips';
import { WithheldMark } from './withheld-mark';

export function AnalysisReport({ lift, report }: FilmedSet): ReactNode {
  const replay = useReplay(lift, report.reps);
  const { followUp, focus } = useFocus(lift);
  const [firstTip, ...otherTips] = tipsWithFocus(report, focus);
  const [isExplaining, setExplaining] = useState(false);
  const reducedMotion = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const summaryHeight = useRef(0);

  const explain = (): void => setExplaining(true);
  const open = (screen: 'compare' | 'clip' | 'share'): void =>
    router.navigate(`/lifts/${lift.id}/${screen}`);
  const headerRight = (): ReactNode => (
    <IconButton label="Share this lift" icon="share-outline" onPress={() => open('share')} />
  );

  function scrollToReplay(): void {
    // Past the screen's padding and the summary, less a small gap above the video.
    scrollView.current?.scrollTo({
      y: summaryHeight.current + space.xxl,
      animated: !reducedMotion,
    });
  }

  return (
    <Screen scrollRef={scrollView}>
      <Stack.Screen options={{ headerRight }} />
      <View
        style={styles.group}
        onLayout={({ nativeEvent }) => (summaryHeight.current = nativeEvent.layout.height)}
      >
        <ScoreSummary lift={lift} report={report} onExplain={explain} />
        {report.detectedReps === 0 && <MissedAttempt lift={lift} />}
        <ScoreAgain lift={lift} report={report} />
        {followUp && <FocusResult followUp={followUp} />}
        {firstTip && <FirstTip lift={lift} tip={firstTip} focus={focus} />}
      </View>
      <View style={styles.group}>
        <ReplayCard replay={replay} marks={repMarks(report)} />
        <ButtonRow>
          <Button label="Compare with…" kind="secondary" onPress={() => open('compare')} />
          <Button label="Send video" kind="secondary" onPress={() => open('clip')} />
        </ButtonRow>
        <WithheldMark lift={lift} report={report} />
      </View>
      <RepList report={report} replay={replay} onWatch={scrollToReplay} />
      <OtherTips lift={lift} tips={otherTips} />
      <CheckList report={report} />
      <BarTable report={report} />
      <SetAtAGlance report={report} />
      <View style={styles.group}>
        <RowGroup>
          <Row icon="help" tone="neutral" title="How scoring works" onPress={explain} />
        </RowGroup>
        <Button label="Share Card" icon="share-outline" onPress={() => open('share')} />
        <Text variant="small" ink="muted" centred>
          Coaching guidance only. Not medical advice.
        </Text>
      </View>
      {isExplaining && <ScoringSheet onClose={() => setExplaining(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
});
