import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Reports whether the phone is connected, now and on each change. Returns how to stop. */
export type WatchNetwork = (report: (online: boolean) => void) => () => void;

export const watchNetwork: WatchNetwork = (report) => {
  // Whether the internet is reachable is not asked: the server may be on the local network.
  const reportState = (state: NetworkState): void => report(state.isConnected !== false);
  const ask = (): void => void getNetworkStateAsync().then(reportState);

  // Android sends no first event, and changes in the background can go unreported.
  ask();
  const onForeground = AppState.addEventListener('change', ask);
  const onChange = addNetworkStateListener(reportState);
  return () => {
    onForeground.remove();
    onChange.remove();
  };
};
