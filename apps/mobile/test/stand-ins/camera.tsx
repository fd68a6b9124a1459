import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A camera whose every recording is the video at `uri`. */
export function createCamera(uri: string) {
  let recording;

  const camera = {
    allowed: true,
    isAllowed: async () => camera.allowed,
    askToAllow: async () => camera.allowed,
    /** Ends the recording with no video, as a phone call can. */
    interrupt: () => recording.reject(new Error('Interrupted')),

    Viewfinder({ ref, facing, onReady }) {
      useEffect(onReady, [onReady]);
      useImperativeHandle(ref, () => ({
        record: () => new Promise((resolve, reject) => (recording = { resolve, reject })),
        stop: () => recording.resolve(uri),
      }));
      return <View aria-label={`The ${facing} camera`} />;
    },
  };
  return camera;
}
