import type { RepFeedback } from '@chalkline/shared';
import { VideoView } from 'expo-video';
import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { dark, FixedPalette, space } from '@/theme';

import { frameLifter } from './framing';
import { Overlay } from './overlay';
import { RepTag } from './rep-tag';
import { StageMessage } from './stage-message';
import { StageSwitch } from './stage-switch';
import type { Replay } from './use-replay';
import { useTrack } from './use-track';

interface StageProps {
  replay: Replay;
  liftId: string;
  reps: RepFeedback[];
}

/** The video, zoomed to the lifter, under its drawing. Without a track it plays whole and bare. */
export function Stage({ replay, liftId, reps }: StageProps): ReactNode {
  const { video, seconds, slow } = replay;
  const { data: track, isPending } = useTrack(liftId);
  const [size, setSize] = useState(0);
  const [drawn, setDrawn] = useState(true);
  const picture = useMemo(
    () => (track ? frameLifter(track, size) : { left: 0, top: 0, width: size, height: size }),
    [track, size],
  );
  // The video waits for its track, or it would jump as it is zoomed.
  const status = video.status === 'ready' && isPending ? 'loading' : video.status;

  return (
    <FixedPalette value={dark}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width)}>
        <VideoView
          player={video.player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Android's default surface lies outside the view tree, so it cannot be cropped by it.
          surfaceType="textureView"
          style={[styles.video, picture]}
        />
        {status === 'ready' ? (
          <>
            <Pressable aria-hidden onPress={replay.togglePlaying} style={StyleSheet.absoluteFill} />
            {track && drawn && (
              <Overlay track={track} picture={picture} reps={reps} seconds={seconds} />
            )}
            <View style={styles.corners}>
              <RepTag reps={reps} seconds={seconds} />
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
        ) : (
          <StageMessage preparing={status === 'preparing'} />
        )}
      </View>
    </FixedPalette>
  );
}

const styles = StyleSheet.create({
  stage: { aspectRatio: 1, overflow: 'hidden', backgroundColor: dark.card },
  video: { position: 'absolute' },
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  switches: { gap: space.sm, marginLeft: 'auto' },
});
