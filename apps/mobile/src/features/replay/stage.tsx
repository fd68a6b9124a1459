import { frameLifter, type Lift, type RepFeedback, type StageSize } from '@chalkline/shared';
import { VideoView } from 'expo-video';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useTrack } from '@/data/analyses/use-track';
import { dark, FixedPalette } from '@/theme';

import { Overlay } from './overlay';
import { StageMessage } from './stage-message';
import type { Video } from './use-video';

interface StageProps {
  lift: Lift;
  video: Video;
  seconds: SharedValue<number>;
  /** The reps to frame, whose faults the drawing marks. */
  reps: RepFeedback[];
  drawn: boolean;
  mirrored?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/**
 * The video, zoomed to the lifter, under its drawing. Without a track it plays whole and bare.
 * Its children lie on top once there is a picture.
 */
export function Stage({
  lift,
  video,
  seconds,
  reps,
  drawn,
  mirrored,
  onPress,
  style,
  children,
}: PropsWithChildren<StageProps>): ReactNode {
  const { data: track, isPending: awaitsTrack } = useTrack(lift);
  const [{ width, height }, setSize] = useState<StageSize>({ width: 1, height: 1 });
  const picture = useMemo(
    () =>
      track ? frameLifter(track, reps, { width, height }) : { left: 0, top: 0, width, height },
    [track, reps, width, height],
  );
  // Shown before its track came, the video would jump as it was zoomed.
  const isShown = video.status === 'ready' && !awaitsTrack;

  return (
    <FixedPalette value={dark}>
      <View
        style={[styles.stage, style]}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Pressable
          accessible={false}
          onPress={onPress}
          style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}
        >
          <View style={[styles.picture, picture]}>
            <VideoView
              player={video.player}
              nativeControls={false}
              contentFit="contain"
              allowsVideoFrameAnalysis={false}
              // Android's default surface is drawn apart from the views that must crop it.
              surfaceType="textureView"
              style={styles.video}
            />
          </View>
          {isShown && drawn && track && (
            <Overlay track={track} picture={picture} reps={reps} seconds={seconds} />
          )}
        </Pressable>
        {isShown ? children : <StageMessage preparing={video.status === 'preparing'} />}
      </View>
    </FixedPalette>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: dark.card },
  mirrored: { transform: [{ scaleX: -1 }] },
  picture: { position: 'absolute', pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
