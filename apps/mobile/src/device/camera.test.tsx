import { native, nativeCameraView } from '../../test/stand-ins/native-code';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { camera } from './camera';

function openViewfinder() {
  const props = { ref: createRef(), onReady: jest.fn(), onFail: jest.fn() };
  render(<camera.Viewfinder facing="back" {...props} />);
  return { ...props, recorder: props.ref.current };
}

test('an iPhone is muted before it enters video mode', () => {
  openViewfinder();
  expect(screen.root.props).toMatchObject({ mute: true, mode: 'picture' });

  fireEvent(screen.root, 'cameraReady');

  expect(screen.root.props).toMatchObject({ mute: true, mode: 'video' });
});

test('a recording is H.264 at 720p, and a minute at most', async () => {
  nativeCameraView.record.mockResolvedValue({ uri: 'file:///take.mov' });

  const uri = await openViewfinder().recorder.record();

  expect(uri).toBe('file:///take.mov');
  expect(screen.root).toHaveProp('videoQuality', '720p');
  expect(nativeCameraView.record).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' });
});

test('a recording that gives no video is a failure', async () => {
  nativeCameraView.record.mockResolvedValue(undefined);

  await expect(openViewfinder().recorder.record()).rejects.toThrow('no video');
});

test('Stop reaches the camera', () => {
  openViewfinder().recorder.stop();

  expect(nativeCameraView.stopRecording).toHaveBeenCalled();
});

test('a camera that cannot start says so', () => {
  const { onFail } = openViewfinder();

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'In use' } });

  expect(onFail).toHaveBeenCalled();
});

test('the screen stays awake for as long as the viewfinder is open', () => {
  const { activate, deactivate } = native.ExpoKeepAwake;
  openViewfinder();
  expect(deactivate).not.toHaveBeenCalled();

  screen.unmount();

  expect(deactivate).toHaveBeenCalledWith(...activate.mock.lastCall);
});

test('access that was given in Settings is read with no new question', async () => {
  native.ExpoCamera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await camera.isAllowed()).toBe(true);
  expect(native.ExpoCamera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("the answer to the system's question is passed on", async () => {
  native.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.askToAllow()).toBe(false);
});
