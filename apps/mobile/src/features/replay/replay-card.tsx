import type { RepFeedback } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, IconButton, Notice } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import { space, type Tone } from '@/theme';

import { Evidence } from './evidence';
import { RepChips } from './rep-chips';
import { Stage } from './stage';
import { Timeline } from './timeline';
import type { Replay } from './use-replay';

interface ReplayCardProps {
  replay: Replay;
  liftId: string;
  reps: RepFeedback[];
  toneOf: (rep: RepFeedback) => Tone;
}

export function ReplayCard({ replay, liftId, reps, toneOf }: ReplayCardProps): ReactNode {
  const { playing, selection, video } = replay;
  if (video.status === 'failed') return <VideoUnavailable onRetry={video.reload} />;

  return (
    <Card style={styles.card}>
      <Stage replay={replay} liftId={liftId} reps={reps} />
      <View style={styles.transport}>
        <IconButton
          kind="main"
          label={playing ? 'Pause' : 'Play'}
          icon={playing ? 'pause' : 'play'}
          onPress={replay.togglePlaying}
        />
        <Timeline replay={replay} reps={reps} toneOf={toneOf} />
      </View>
      {reps.length > 1 && <RepChips replay={replay} reps={reps} />}
      {selection?.finding && (
        <>
          <Divider />
          <View accessible style={styles.evidence}>
            <Evidence finding={selection.finding} rep={selection.rep} />
          </View>
        </>
      )}
    </Card>
  );
}

function VideoUnavailable({ onRetry }: { onRetry: () => void }): ReactNode {
  const title = useOnline() ? 'The video did not load' : 'The video needs a connection';
  return (
    <Notice
      icon="videocam-off-outline"
      title={title}
      detail="Your scores and coaching are all here."
    >
      <Button label="Load the video" kind="quiet" onPress={onRetry} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  evidence: { flexDirection: 'row', paddingHorizontal: space.lg, paddingVertical: space.md },
});
