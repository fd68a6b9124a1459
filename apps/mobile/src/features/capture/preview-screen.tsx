import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Text } from '@/components/ui';
import { space } from '@/theme';

import { LoopingVideo } from './looping-video';

interface PreviewScreenProps {
  uri: string;
  onRetake: () => void;
  onUse: () => void;
}

export function PreviewScreen({ uri, onRetake, onUse }: PreviewScreenProps): ReactNode {
  return (
    <View style={styles.screen}>
      <Text variant="strong" role="heading" centred style={styles.words}>
        Preview
      </Text>
      <View style={styles.stage}>
        <LoopingVideo uri={uri} label="Your recording" />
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
});
