import type { Lift } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  Choices,
  ErrorState,
  Meter,
  Screen,
  showFailure,
  showToast,
  Text,
  useAttempt,
  type Choice,
} from '@/components/ui';
import { useClip, type Clip } from '@/data/analyses/use-clip';
import { useDevice } from '@/device/device';
import { LoopingVideo } from '@/features/capture/looping-video';
import { explainError } from '@/lib/api-errors';
import { space } from '@/theme';

type Look = 'drawn' | 'plain';

const LOOKS: Choice<Look>[] = [
  { value: 'drawn', label: 'With the drawing' },
  { value: 'plain', label: 'Plain' },
];

/** Takes a set's video out of the app, to the share sheet or the photo library. */
export function ClipScreen({ lift }: { lift: Lift }): ReactNode {
  const { clipFiles, shareFile, openSettings } = useDevice();
  const hasDrawing = lift.status === 'analysed';
  const [look, setLook] = useState<Look>(hasDrawing ? 'drawn' : 'plain');
  const clip = useClip(lift, look === 'drawn');

  const share = useAttempt('The video was not shared', (uri: string) => shareFile(uri, 'mp4'));
  const save = useAttempt('The video was not saved', async (uri: string) => {
    if ((await clipFiles.saveToLibrary(uri)) === 'saved') {
      showToast({ icon: 'checkmark-circle', tone: 'accent', title: 'Saved to your photos' });
    } else {
      showFailure({
        title: 'Chalkline may not add to your photos',
        action: { label: 'Open Settings', onPress: () => void openSettings() },
      });
    }
  });

  const uri = clip.state === 'ready' ? clip.uri : '';
  const footer = (
    <>
      {hasDrawing && (
        <Choices label="What the video shows" choices={LOOKS} value={look} onChange={setLook} />
      )}
      <ButtonRow>
        <Button
          label="Save"
          icon="download-outline"
          kind="secondary"
          disabled={!uri}
          busy={save.busy}
          onPress={() => save.attempt(uri)}
        />
        <Button
          label="Share"
          icon="share-outline"
          disabled={!uri}
          busy={share.busy}
          onPress={() => share.attempt(uri)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <Card style={styles.stage}>
          <ClipPreview clip={clip} />
        </Card>
        <Text variant="small" ink="muted" centred>
          {hasDrawing && 'Cut to the set. '}It has no sound and no location.
        </Text>
      </View>
    </Screen>
  );
}

function ClipPreview({ clip }: { clip: Clip }): ReactNode {
  if (clip.state === 'ready') return <LoopingVideo uri={clip.uri} label="Your clip" />;
  if (clip.state === 'failed') {
    return (
      <ErrorState
        title="The clip was not made"
        detail={explainError(clip.error)}
        onRetry={clip.retry}
      />
    );
  }
  const percent = clip.state === 'making' ? Math.round(clip.percent) : 100;
  return (
    <View style={styles.progress}>
      <Text variant="hero" centred>
        {percent}
        <Text variant="heading" ink="muted">
          %
        </Text>
      </Text>
      <Meter label="Making your clip" percent={percent} />
      <Text variant="small" ink="muted" centred>
        {clip.state === 'making' ? 'Making your clip…' : 'Fetching your clip…'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md },
  stage: { flexGrow: 1, minHeight: 240, justifyContent: 'center', padding: 0, overflow: 'hidden' },
  progress: { gap: space.md, padding: space.xxl },
});
