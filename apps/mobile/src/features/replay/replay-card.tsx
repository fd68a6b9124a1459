import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, IconButton, Text } from '@/components/ui';
import { space } from '@/theme';

import { Evidence, RepRemark } from './evidence';
import { DrawingUnavailable, VideoUnavailable } from './load-notices';
import { PlayButton } from './player-controls';
import { RepChips } from './rep-chips';
import { ReplayStage } from './replay-stage';
import { StageSwitch } from './stage-switch';
import { Timeline, type TimelineMark } from './timeline';
import type { Replay } from './use-replay';

export function ReplayCard({
  replay,
  marks,
}: {
  replay: Replay;
  marks: TimelineMark[];
}): ReactNode {
  const { lift, selection, video } = replay;
  if (video.status === 'failed') return <VideoUnavailable onRetry={video.reload} />;

  const isSlow = replay.rate < 1;
  const openFullScreen = (): void =>
    router.navigate(`/lifts/${lift.id}/study?at=${replay.seconds.get()}`);

  return (
    <View style={styles.replay}>
      <Card style={styles.card}>
        <ReplayStage replay={replay} style={styles.stage}>
          <StageSwitch
            label="Quarter speed"
            on={isSlow}
            onChange={(on) => replay.setRate(on ? 0.25 : 1)}
          >
            <Text variant="strong" ink={isSlow ? 'accent' : 'text'} allowFontScaling={false}>
              ¼×
            </Text>
          </StageSwitch>
        </ReplayStage>
        <View style={styles.transport}>
          <PlayButton transport={replay} />
          <Timeline transport={replay} marks={marks} />
          <IconButton label="Full screen" icon="expand" kind="secondary" onPress={openFullScreen} />
        </View>
        <RepChips replay={replay} />
        {selection && (
          <>
            <Divider />
            <View accessible style={styles.evidence}>
              {selection.finding ? (
                <Evidence finding={selection.finding} rep={selection.rep} />
              ) : (
                <RepRemark rep={selection.rep} />
              )}
            </View>
          </>
        )}
      </Card>
      <DrawingUnavailable lift={lift} />
    </View>
  );
}

const styles = StyleSheet.create({
  replay: { gap: space.sm },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  stage: { width: '100%', aspectRatio: 1 },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  evidence: { flexDirection: 'row', paddingHorizontal: space.lg, paddingVertical: space.md },
});
