import { act, render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const latestProps = () => jest.mocked(CameraView).mock.lastCall[0];

test('an iPhone is muted before it enters video mode', () => {
  render(<camera.Viewfinder facing="back" onReady={jest.fn()} />);
  expect(latestProps()).toMatchObject({ mute: true, mode: 'picture' });

  act(() => latestProps().onCameraReady());

  expect(latestProps()).toMatchObject({ mute: true, mode: 'video' });
});
