import { VIDEO_TOO_BIG_MESSAGE, VIDEO_TOO_LONG_MESSAGE } from '@chalkline/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  enterSet,
  expectOnServer,
  fillIn,
  openLog,
  press,
  record,
  restartApp,
  sampleVideoUri,
} from '../support';

async function openNewSet() {
  const app = await openLog([{}]);
  await enterSet('150', '3');
  return app;
}

test('acceptance check 8: with the camera denied, Record explains and Upload still works', async () => {
  const { lifter, device } = await openNewSet();
  device.camera.allowed = false;

  await press('Record');
  await screen.findByText('Camera access is off');
  await press('Open Settings');
  await press('Upload a video');
  await press('Save and analyse');

  expect(device.openSettings).toHaveBeenCalled();
  await expectOnServer(lifter, [{ weightKg: 150, status: 'analysed' }, {}]);
});

test('the camera opens on the return from allowing it in Settings', async () => {
  const { device } = await openNewSet();
  device.camera.allowed = false;
  jest.mocked(AppState.addEventListener).mockClear();
  await press('Record');
  await press('Open Settings');

  device.camera.allowed = true;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');

  expect(await screen.findByRole('button', { name: 'Start recording' })).toBeVisible();
});

test('a first set recorded from the empty Log is analysed', async () => {
  const { lifter } = await openLog();

  await press('Record');
  await record();
  await press('Use video');
  await fillIn(/^Weight/, '100');
  await press('Save and analyse');

  await expectOnServer(lifter, [{ weightKg: 100, status: 'analysed' }]);
});

test('a retake leaves only the new video on the phone', async () => {
  const { device } = await openNewSet();
  await press('Record');
  await record();

  await press('Retake');
  await record();
  await press('Use video');

  await screen.findByText('Video added');
  expect(device.videoFolder.count()).toBe(1);
});

test('an interrupted recording loses nothing typed', async () => {
  const { device } = await openNewSet();
  await press('Record');
  await press('Start recording');

  device.camera.interrupt();
  await screen.findByText('The recording was interrupted');
  await press('Close');

  expect(await screen.findByLabelText(/^Weight/)).toHaveDisplayValue('150');
});

test('either camera can film', async () => {
  await openNewSet();
  await press('Record');

  await press('Use the front camera');

  expect(await screen.findByLabelText('The front camera')).toBeOnTheScreen();
});

test.each([
  [VIDEO_TOO_LONG_MESSAGE, { bytes: 1e6, durationSeconds: 62 }],
  [VIDEO_TOO_BIG_MESSAGE, { bytes: 3e8, durationSeconds: 30 }],
])('a clip is refused before any upload: %s', async (message, clip) => {
  const { device } = await openNewSet();
  device.pickVideo.mockResolvedValueOnce({ uri: sampleVideoUri, ...clip });

  await press('Upload');

  expect(await screen.findByText(message)).toBeVisible();
  expect(device.videoFolder.count()).toBe(0);
});

test('with the library denied, Upload offers Settings', async () => {
  const { device } = await openNewSet();
  device.pickVideo.mockResolvedValueOnce('denied');

  await press('Upload');
  await press('Open Settings');

  expect(device.openSettings).toHaveBeenCalled();
});

test('the delay and the camera are remembered after the app is closed', async () => {
  const { device } = await openNewSet();
  await press('Record');
  await press('10 seconds', 'radio');
  await press('Use the front camera');

  await restartApp(device);
  await press('Record');

  expect(await screen.findByRole('radio', { name: '10 seconds' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Use the back camera' })).toBeVisible();
});

test('two choices made before the camera redraws are both kept', async () => {
  await openNewSet();
  await press('Record');

  fireEvent.press(await screen.findByRole('radio', { name: '10 seconds' }));
  fireEvent.press(screen.getByRole('button', { name: 'Use the front camera' }));

  await screen.findByRole('button', { name: 'Use the back camera' });
  expect(screen.getByRole('radio', { name: '10 seconds' })).toBeChecked();
});
