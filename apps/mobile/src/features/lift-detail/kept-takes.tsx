import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, Text } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import type { LoggedLift } from '@/data/log/logged-lift';
import { useTakes } from '@/data/log/use-takes';
import { useDevice } from '@/device/device';
import { VideoThumbnail } from '@/features/capture/video-thumbnail';
import { useSendVideo } from '@/features/lifts/use-send-video';
import { writeToQueue } from '@/features/lifts/write-to-queue';

/** The recordings for this set that were neither used nor discarded. */
export function KeptTakes({ lift }: { lift: LoggedLift }): ReactNode {
  return useTakes(lift.id).map(({ fileName }) => (
    <KeptTake key={fileName} lift={lift} fileName={fileName} />
  ));
}

function KeptTake({ lift, fileName }: { lift: LoggedLift; fileName: string }): ReactNode {
  const logbook = useLogbook();
  const { confirm } = useDevice();
  const send = useSendVideo(lift, () => router.navigate(`/lifts/${lift.id}/upload`));

  async function askToDiscard(): Promise<void> {
    const question = { title: 'Discard this video?', message: 'It is not kept anywhere else.' };
    if (!(await confirm({ ...question, confirmLabel: 'Discard' }))) return;
    await writeToQueue(logbook.discardTake(fileName), 'The video was not discarded');
  }

  return (
    <Card>
      <VideoThumbnail fileName={fileName} style={styles.picture} />
      <Text variant="strong">You recorded this, and have not used it yet</Text>
      <ButtonRow>
        <Button label="Discard" kind="secondary" onPress={() => void askToDiscard()} />
        <Button label="Use it" onPress={() => send(fileName)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9 },
});
