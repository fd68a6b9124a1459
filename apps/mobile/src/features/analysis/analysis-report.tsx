import type { Lift, ScoredAnalysis } from '@chalkline/shared';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Row, RowGroup, Screen } from '@/components/ui';
import { ReplayCard } from '@/features/replay/replay-card';
import { useReplay } from '@/features/replay/use-replay';
import { space } from '@/theme';

import { FocusResult } from './focus-result';
import { RepList } from './rep-list';
import { ScoreSummary } from './score-summary';
import { repTone } from './scores';
import { ScoringSheet } from './scoring-sheet';
import { SetAtAGlance } from './set-at-a-glance';
import { ShareButtons } from './share-buttons';
import { SubScoreBars } from './sub-score-bars';
import { Tips } from './tips';
import { UnseenChecks } from './unseen-checks';
import { WithheldMark } from './withheld-mark';

interface AnalysisReportProps {
  lift: Lift;
  analysis: ScoredAnalysis;
}

export function AnalysisReport({ lift, analysis }: AnalysisReportProps): ReactNode {
  const replay = useReplay(analysis);
  const [explaining, setExplaining] = useState(false);
  const reducedMotion = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const summaryHeight = useRef(0);

  function scrollToReplay(): void {
    // Past the screen's padding and the summary, less a sliver of air above the video.
    scrollView.current?.scrollTo({
      y: summaryHeight.current + space.xxl,
      animated: !reducedMotion,
    });
  }

  return (
    <Screen scrollRef={scrollView}>
      <View
        style={styles.summary}
        onLayout={({ nativeEvent }) => (summaryHeight.current = nativeEvent.layout.height)}
      >
        <ScoreSummary lift={lift} analysis={analysis} onExplain={() => setExplaining(true)} />
        <FocusResult lift={lift} />
        <WithheldMark lift={lift} analysis={analysis} />
        <SubScoreBars analysis={analysis} />
      </View>
      <ReplayCard
        replay={replay}
        liftId={lift.id}
        reps={analysis.reps}
        toneOf={(rep) => repTone(analysis, rep)}
      />
      <RepList analysis={analysis} replay={replay} onWatch={scrollToReplay} />
      <SetAtAGlance analysis={analysis} />
      <Tips tips={analysis.coaching} />
      <UnseenChecks checks={analysis.checks} />
      <RowGroup>
        <Row
          icon="help"
          tone="neutral"
          title="How scoring works"
          onPress={() => setExplaining(true)}
        />
      </RowGroup>
      <ShareButtons liftId={lift.id} />
      {explaining && <ScoringSheet onClose={() => setExplaining(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
});
