import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the phone from locking by itself. Returns how to stop. */
export type KeepAwake = () => () => void;

const TAG = 'upload';

// Android refuses both calls while the app has no window, when there is nothing to keep lit.
export const keepAwake: KeepAwake = () => {
  void Promise.allSettled([activateKeepAwakeAsync(TAG)]);
  return () => void Promise.allSettled([deactivateKeepAwake(TAG)]);
};
