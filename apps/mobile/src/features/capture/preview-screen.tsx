import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Text } from '@/components/ui';
import { space } from '@/theme';

interface PreviewScreenProps {
  uri: string;
  onRetake: () => void;
  onUse: () => void;
}

export function PreviewScreen({ uri, onRetake, onUse }: PreviewScreenProps): ReactNode {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    created.muted = true;
    // Otherwise iOS stops the lifter's music.
    created.audioMixingMode = 'mixWithOthers';
  });
  useEffect(() => player.play(), [player]);

  return (
    <View style={styles.screen}>
      <Text variant="strong" role="heading" centred style={styles.words}>
        Preview
      </Text>
      <View style={styles.stage}>
        <VideoView
          aria-label="Your recording"
          player={player}
          contentFit="contain"
          style={styles.video}
        />
      </View>
      <Text variant="small" ink="muted" centred style={styles.words}>
        Check that all of you and the plate stay in the picture.
      </Text>
      <ButtonRow>
        <Button label="Retake" icon="refresh" kind="secondary" onPress={onRetake} />
        <Button label="Use video" icon="checkmark" onPress={onUse} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: space.md, padding: space.lg },
  words: { flexShrink: 0 },
  stage: { flex: 1 },
  video: { width: '100%', height: '100%' },
});
