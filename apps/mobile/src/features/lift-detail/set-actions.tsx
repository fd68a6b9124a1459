import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, RowGroup } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import { isAwaitingResult, type LoggedLift } from '@/data/log/logged-lift';
import { useDevice } from '@/device/device';
import { AddVideo } from '@/features/lifts/add-video';
import { useDeleteSet } from '@/features/lifts/use-delete-set';
import { writeToQueue } from '@/features/lifts/write-to-queue';
import { space } from '@/theme';

/** What can be done with a set: first the ways to use it, then the ways to change it. */
export function SetActions({ lift }: { lift: LoggedLift }): ReactNode {
  const logbook = useLogbook();
  const { confirm } = useDevice();
  const deleteSet = useDeleteSet(lift, () => router.back());
  const open = (screen: 'compare' | 'clip' | 'share' | 'edit'): void =>
    router.navigate(`/lifts/${lift.id}/${screen}`);
  const hasVideo = lift.status !== 'logged';
  const canBeSent =
    lift.videoKey !== null && !isAwaitingResult(lift) && lift.errorReason !== 'video damaged';

  async function askToRemoveVideo(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove the video?',
      message:
        'The set stays in your log. The video and any score are deleted, and this cannot be undone.',
      confirmLabel: 'Remove',
    });
    if (isSure) await writeToQueue(logbook.removeVideo(lift.id), 'The video was not removed');
  }

  return (
    <View style={styles.groups}>
      <RowGroup>
        {lift.status === 'analysed' && (
          <Row icon="git-compare" title="Compare with…" onPress={() => open('compare')} />
        )}
        {canBeSent && <Row icon="paper-plane" title="Send video" onPress={() => open('clip')} />}
        <Row icon="image" title="Share Card" onPress={() => open('share')} />
      </RowGroup>
      <RowGroup>
        <Row icon="create-outline" tone="neutral" title="Edit" onPress={() => open('edit')} />
        {hasVideo && lift.status !== 'failed' && <ReplaceVideo lift={lift} />}
        {hasVideo && (
          <Row
            icon="videocam-off-outline"
            tone="neutral"
            title="Remove video"
            onPress={() => void askToRemoveVideo()}
          />
        )}
        <Row icon="trash-outline" tone="neutral" title="Delete set" onPress={deleteSet} />
      </RowGroup>
    </View>
  );
}

function ReplaceVideo({ lift }: { lift: LoggedLift }): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function onQueued(): void {
    setOpen(false);
    router.navigate(`/lifts/${lift.id}/upload`);
  }

  return (
    <View>
      <Row
        icon="swap-horizontal"
        tone="neutral"
        title="Replace video"
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.sources}>
          <AddVideo lift={lift} onQueued={onQueued} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.md },
  sources: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
