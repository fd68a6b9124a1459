import { frameLifter, type RepFeedback } from '@chalkline/shared';
import { VideoView } from 'expo-video';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTrack } from '@/data/analyses/use-track';
import { dark, FixedPalette } from '@/theme';

import { Annotations } from './annotations';
import { StageMessage } from './stage-message';
import type { Replay } from './use-replay';

interface StageProps {
  replay: Replay;
  liftId: string;
  reps: RepFeedback[];
}

/** The video, zoomed to the lifter, under its drawing. Without a track it plays whole and bare. */
export function Stage({ replay, liftId, reps }: StageProps): ReactNode {
  const { player, status } = replay.video;
  const { data: track, isPending: awaitsTrack } = useTrack(liftId);
  const [size, setSize] = useState(0);
  const picture = useMemo(
    () =>
      track && size > 0
        ? frameLifter(track, reps, { width: size, height: size })
        : { left: 0, top: 0, width: size, height: size },
    [track, reps, size],
  );
  // Shown before its track came, the video would jump as it was zoomed.
  const isShown = status === 'ready' && !awaitsTrack;

  return (
    <FixedPalette value={dark}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width)}>
        <View style={[styles.picture, picture]}>
          <VideoView
            player={player}
            nativeControls={false}
            contentFit="contain"
            allowsVideoFrameAnalysis={false}
            // Android's default surface is drawn apart from the views that must crop it.
            surfaceType="textureView"
            style={styles.video}
          />
        </View>
        {isShown ? (
          <Annotations replay={replay} reps={reps} track={track} picture={picture} />
        ) : (
          <StageMessage preparing={status === 'preparing'} />
        )}
      </View>
    </FixedPalette>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', aspectRatio: 1, overflow: 'hidden', backgroundColor: dark.well },
  picture: { position: 'absolute', pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
