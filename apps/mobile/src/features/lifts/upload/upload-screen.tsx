import { formatSet } from '@chalkline/shared';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Meter, RowGroup, Screen, Text } from '@/components/ui';
import { isAwaitingResult, type LoggedLift } from '@/data/log/logged-lift';
import { useUploadPercent } from '@/data/log/use-log';
import { useProfile } from '@/data/profile/use-profile';
import { VideoThumbnail } from '@/features/capture/video-thumbnail';

import { Step } from './step';
import { UploadDelay } from './upload-delay';

export function UploadScreen({ lift }: { lift: LoggedLift }): ReactNode {
  const { unit } = useProfile();
  if (!isAwaitingResult(lift)) return <Redirect href={`/lifts/${lift.id}/analysis`} />;

  // No button: the second tap of a double tap on Save would land on it.
  const footer = (
    <Text variant="small" ink="muted" centred>
      You can leave this screen. We will tell you the result.
    </Text>
  );

  return (
    <Screen footer={footer}>
      <VideoThumbnail fileName={lift.video?.fileName} style={styles.thumbnail} />
      <UploadDelay lift={lift} />
      <RowGroup>
        <Step state="done" title="Set saved" value={formatSet(lift, unit)} />
        <UploadStep lift={lift} />
        {lift.status === 'analysing' ? (
          <Step state="under-way" title="Analysing…" />
        ) : (
          <Step state="to-come" title="Form analysis" />
        )}
      </RowGroup>
    </Screen>
  );
}

function UploadStep({ lift }: { lift: LoggedLift }): ReactNode {
  const percent = useUploadPercent(lift.id);
  if (lift.status === 'pending_upload') return <Step state="to-come" title="Waiting to upload" />;
  if (lift.status === 'analysing') return <Step state="done" title="Video uploaded" />;
  return (
    <Step state="under-way" title="Uploading" value={`${percent}%`}>
      <Meter label="Upload" percent={percent} />
    </Step>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flexGrow: 1, minHeight: 160 },
});
