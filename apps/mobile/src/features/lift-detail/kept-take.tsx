import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, Text } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import type { LoggedLift } from '@/data/log/logged-lift';
import { useTake } from '@/data/log/use-take';
import { useDevice } from '@/device/device';
import { VideoThumbnail } from '@/features/capture/video-thumbnail';
import { useSendVideo } from '@/features/lifts/use-send-video';
import { writeToQueue } from '@/features/lifts/write-to-queue';

/** A recording for this set that was neither used nor discarded. */
export function KeptTake({ lift }: { lift: LoggedLift }): ReactNode {
  const logbook = useLogbook();
  const { confirm } = useDevice();
  const take = useTake();
  const send = useSendVideo(lift, () => router.navigate(`/lifts/${lift.id}/upload`));
  if (take?.liftId !== lift.id) return null;

  async function askToDiscard(): Promise<void> {
    const question = { title: 'Discard this video?', message: 'It is not kept anywhere else.' };
    if (!(await confirm({ ...question, confirmLabel: 'Discard' }))) return;
    await writeToQueue(logbook.setTake(undefined), 'The video was not discarded');
  }

  return (
    <Card>
      <VideoThumbnail fileName={take.fileName} style={styles.picture} />
      <Text variant="strong">You recorded this, and have not used it yet</Text>
      <ButtonRow>
        <Button label="Discard" kind="secondary" onPress={() => void askToDiscard()} />
        <Button label="Use it" onPress={() => send(take.fileName)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9 },
});
