import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Section, Text } from '@/components/ui';
import { useDevice } from '@/device/device';
import { FocusLine } from '@/features/capture/focus-line';
import { VideoSources } from '@/features/capture/video-sources';
import { VideoThumbnail } from '@/features/capture/video-thumbnail';
import { corner, space } from '@/theme';

import type { SetValues } from './set-values';

interface VideoFieldProps {
  fileName: string | null;
  onChange: (fileName: string | null) => void;
  onTake: (fileName: string | null) => void;
}

export function VideoField({ fileName, onChange, onTake }: VideoFieldProps): ReactNode {
  const { confirm } = useDevice();
  const variant = useWatch<SetValues, 'variant'>({ name: 'variant' });

  async function askToRemove(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove this video?',
      message: 'One that was recorded here is not kept anywhere else.',
      confirmLabel: 'Remove',
    });
    if (isSure) onChange(null);
  }

  return (
    <Section title="Video" aside={fileName === null ? 'None. Add one for a form score' : undefined}>
      {fileName === null ? (
        <VideoSources
          variant={variant}
          onTake={onTake}
          onRetake={() => onTake(null)}
          onChosen={onChange}
        />
      ) : (
        <Card style={styles.chosen}>
          <VideoThumbnail fileName={fileName} style={styles.thumbnail} />
          <View style={styles.words}>
            <Text variant="strong">Video added</Text>
            <Text variant="small" ink="muted">
              It is analysed once you save.
            </Text>
          </View>
          <IconButton
            label="Remove the video"
            icon="close"
            kind="secondary"
            onPress={() => void askToRemove()}
          />
        </Card>
      )}
      <FocusLine variant={variant} />
    </Section>
  );
}

const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  thumbnail: { width: 64, height: 64, borderRadius: corner.small },
  words: { flex: 1 },
});
