import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device/device';

/** Tells react-query, which the rest of the app asks, about the network and the foreground. */
export function useConnectivityReports(): void {
  const { watchNetwork } = useDevice();

  useEffect(() => watchNetwork((online) => onlineManager.setOnline(online)), [watchNetwork]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

export function useOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

function subscribeToOnline(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}
