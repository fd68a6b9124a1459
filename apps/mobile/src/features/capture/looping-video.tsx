import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Plays a file on this phone over and over, whole, filling its parent. */
export function LoopingVideo({ uri, label }: { uri: string; label: string }): ReactNode {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    created.muted = true;
    // Otherwise iOS stops the lifter's music.
    created.audioMixingMode = 'mixWithOthers';
  });
  useEffect(() => player.play(), [player]);

  return <VideoView aria-label={label} player={player} contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
