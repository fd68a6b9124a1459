import { native } from '../../test/stand-ins/native-code';

import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { watchNetwork } from './network';

const { getNetworkStateAsync, addListener } = native.ExpoNetwork;

async function watch(state) {
  const [report, remove] = [jest.fn(), jest.fn()];
  getNetworkStateAsync.mockResolvedValue(state);
  addListener.mockReturnValue({ remove });
  const stop = watchNetwork(report);
  await waitFor(() => expect(report).toHaveBeenCalled());
  return { report, remove, stop };
}

test('the state at launch is reported, though the system sends no event', async () => {
  const { report } = await watch({ isConnected: false });

  expect(report).toHaveBeenLastCalledWith(false);
});

test('a network with no internet is online, since the server may be on it', async () => {
  const { report } = await watch({ isConnected: true, isInternetReachable: false });

  expect(report).toHaveBeenLastCalledWith(true);
});

test('a change is reported', async () => {
  const { report } = await watch({ isConnected: true });
  const [, onChange] = addListener.mock.lastCall;

  onChange({ isConnected: false });

  expect(report).toHaveBeenLastCalledWith(false);
});

test('airplane mode turned off in Settings is noticed on the return', async () => {
  const { report } = await watch({ isConnected: false });
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  onAppState('active');

  await waitFor(() => expect(report).toHaveBeenLastCalledWith(true));
});

test('stopping removes the listener', async () => {
  const { remove, stop } = await watch({ isConnected: true });

  stop();

  expect(remove).toHaveBeenCalled();
});
