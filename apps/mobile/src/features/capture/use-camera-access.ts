import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device/device';

type CameraAccess = 'asking' | 'allowed' | 'denied';

/** Asks once, and reads the answer again whenever the lifter comes back, as from Settings. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useDevice();
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    const follow = (answer: Promise<boolean>): void =>
      void answer.then(
        (isAllowed) => setAccess(isAllowed ? 'allowed' : 'denied'),
        () => setAccess('denied'),
      );
    follow(camera.askToAllow());
    const onReturn = AppState.addEventListener('change', (state) => {
      if (state === 'active') follow(camera.isAllowed());
    });
    return () => onReturn.remove();
  }, [camera]);

  return access;
}
