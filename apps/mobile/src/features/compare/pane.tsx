import type { RepFeedback, Track } from '@chalkline/shared';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconButton, Text } from '@/components/ui';
import { DASH, repTone } from '@/features/analysis/scores';
import { SetHeading } from '@/features/analysis/set-heading';
import { Stage } from '@/features/replay/stage';
import type { Playback } from '@/features/replay/use-playback';
import type { FilmedSet } from '@/lib/filmed-set';
import { space } from '@/theme';

/** One of the two reps that are compared. */
export interface Side extends FilmedSet {
  rep: RepFeedback;
  track: Track | undefined;
  /** Of its bar path. */
  colour: 'outline' | 'accent';
  stepRep: (by: number) => void;
}

interface PaneProps {
  side: Side;
  playback: Playback;
  drawn: boolean;
  mirrored?: boolean;
  onPress: () => void;
}

/** One side's set, video and rep. Its children lie in a corner of the video. */
export function Pane({
  side,
  playback,
  children,
  ...stage
}: PropsWithChildren<PaneProps>): ReactNode {
  const { lift, report, rep, stepRep } = side;
  const reps = useMemo(() => [rep], [rep]);
  const isSingle = report.reps.length === 1;

  return (
    <View style={styles.pane}>
      <SetHeading lift={lift} size="strong" />
      <Card style={styles.card}>
        <Stage
          {...stage}
          lift={lift}
          video={playback.video}
          seconds={playback.seconds}
          reps={reps}
          style={styles.stage}
        >
          <View style={styles.top}>{children}</View>
          <View style={styles.bottom}>{stage.mirrored && <Badge label="Mirrored" />}</View>
        </Stage>
        <View style={styles.reps}>
          <IconButton
            label="Previous rep"
            icon="chevron-back"
            disabled={isSingle}
            onPress={() => stepRep(-1)}
          />
          <Text variant="smallStrong" centred>
            Rep {rep.repIndex} ·{' '}
            <Text variant="smallStrong" ink={repTone(report, rep)}>
              {rep.score ?? DASH}
            </Text>
          </Text>
          <IconButton
            label="Next rep"
            icon="chevron-forward"
            disabled={isSingle}
            onPress={() => stepRep(1)}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.sm },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  stage: { width: '100%', aspectRatio: 2 / 3 },
  top: { position: 'absolute', top: space.xs, right: space.xs },
  bottom: { position: 'absolute', bottom: space.xs, left: space.xs },
  reps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
