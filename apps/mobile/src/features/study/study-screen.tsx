import type { Lift, ScoredReport } from '@chalkline/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import { repMarks } from '@/features/analysis/scores';
import { SetHeading } from '@/features/analysis/set-heading';
import { WithReport } from '@/features/analysis/with-report';
import { DrawingUnavailable, VideoUnavailable } from '@/features/replay/load-notices';
import { PaceKey } from '@/features/replay/pace-key';
import { PlayerControls } from '@/features/replay/player-controls';
import { RepChips } from '@/features/replay/rep-chips';
import { ReplayStage } from '@/features/replay/replay-stage';
import { useReplay } from '@/features/replay/use-replay';
import { dark, FixedPalette, space } from '@/theme';

/** The full-screen player. Like the camera, it is always dark. */
export function StudyScreen({ lift }: { lift: Lift }): ReactNode {
  return (
    <FixedPalette value={dark}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.screen}>
        <View style={styles.top}>
          <SetHeading lift={lift} size="strong" />
          <IconButton label="Close" icon="close" kind="secondary" onPress={() => router.back()} />
        </View>
        <WithReport lift={lift}>{(report) => <Player lift={lift} report={report} />}</WithReport>
      </SafeAreaView>
    </FixedPalette>
  );
}

function Player({ lift, report }: { lift: Lift; report: ScoredReport }): ReactNode {
  const { at } = useLocalSearchParams<{ at?: string }>();
  const replay = useReplay(lift, report.reps, Number(at) || 0);

  if (replay.video.status === 'failed') {
    return (
      <View style={styles.failure}>
        <VideoUnavailable onRetry={replay.video.reload} />
      </View>
    );
  }
  return (
    <>
      <View style={styles.screen}>
        <ReplayStage replay={replay} style={styles.screen} />
        <PaceKey />
      </View>
      <View style={styles.chips}>
        <RepChips replay={replay} />
      </View>
      <View style={styles.controls}>
        <DrawingUnavailable lift={lift} />
        <PlayerControls transport={replay} marks={repMarks(report)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: dark.canvas },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  failure: { flex: 1, justifyContent: 'center', padding: space.lg },
  chips: { paddingTop: space.sm },
  controls: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
