import { MAX_VIDEO_SECONDS } from '@chalkline/shared';
import { Camera as Permissions, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, StyleSheet } from 'react-native';

export interface Recorder {
  /** Resolves to the video's address once it is stopped or reaches the limit. */
  record: () => Promise<string>;
  stop: () => void;
}

export interface ViewfinderProps {
  ref: Ref<Recorder>;
  facing: 'back' | 'front';
  onReady: () => void;
  onFail: () => void;
}

export interface Camera {
  isAllowed: () => Promise<boolean>;
  /** Shows the system's question, unless it has been answered for good. */
  askToAllow: () => Promise<boolean>;
  /** Fills its parent, and keeps the screen awake. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** Sharp enough for the analysis at 720p, and 30 MB for a full minute. */
const BITS_PER_SECOND = 4_000_000;

function Viewfinder({ ref, facing, onReady, onFail }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  // iOS applies props in any order. Video mode ahead of `mute` would reach for the microphone, and
  // the system ends an app that has no text for it. So there, video mode waits for a muted camera.
  const [isSafeToFilm, setSafeToFilm] = useState(Platform.OS !== 'ios');
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    record: async () => {
      // iOS ignores the bit rate unless the codec is named.
      const options = { maxDuration: MAX_VIDEO_SECONDS, codec: 'avc1' } as const;
      const video = await view.current?.recordAsync(options);
      if (!video) throw new Error('The camera gave no video.');
      return video.uri;
    },
    stop: () => view.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={view}
      mode={isSafeToFilm ? 'video' : 'picture'}
      mute
      facing={facing}
      videoQuality="720p"
      videoBitrate={BITS_PER_SECOND}
      // An iPhone on its side then films the right way up. Android has no such setting.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => {
        setSafeToFilm(true);
        onReady();
      }}
      onMountError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  isAllowed: async () => (await Permissions.getCameraPermissionsAsync()).granted,
  askToAllow: async () => (await Permissions.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
