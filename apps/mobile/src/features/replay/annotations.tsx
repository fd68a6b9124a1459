import { withOnly, type PictureBox, type RepFeedback, type Track } from '@chalkline/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { space } from '@/theme';

import { Overlay } from './overlay';
import { RepTag } from './rep-tag';
import { StageSwitch } from './stage-switch';
import type { Replay } from './use-replay';

interface AnnotationsProps {
  replay: Replay;
  reps: RepFeedback[];
  track: Track | undefined;
  picture: PictureBox;
}

/** Everything that lies on the video. A tap anywhere else on it plays or pauses. */
export function Annotations({ replay, reps, track, picture }: AnnotationsProps): ReactNode {
  const { seconds, slow } = replay;
  const [drawn, setDrawn] = useState(true);
  const finding = replay.selection?.finding;
  const marked = useMemo(() => (finding ? withOnly(finding, reps) : reps), [finding, reps]);

  return (
    <>
      <Pressable
        accessible={false}
        onPress={replay.togglePlaying}
        style={StyleSheet.absoluteFill}
      />
      {track && drawn && (
        <Overlay track={track} picture={picture} reps={marked} seconds={seconds} />
      )}
      <View style={styles.corners}>
        <RepTag reps={marked} seconds={seconds} />
        <View style={styles.switches}>
          <StageSwitch label="Quarter speed" on={slow} onChange={replay.setSlow}>
            <Text variant="strong" ink={slow ? 'accent' : 'text'} allowFontScaling={false}>
              ¼×
            </Text>
          </StageSwitch>
          {track && (
            <StageSwitch label="Drawing" on={drawn} onChange={setDrawn}>
              <Icon name={drawn ? 'body' : 'body-outline'} ink={drawn ? 'accent' : 'text'} />
            </StageSwitch>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  switches: { gap: space.sm, marginLeft: 'auto' },
});
