import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  enterSet,
  expectOnServer,
  fillIn,
  openLog,
  press,
  record,
  restartApp,
  saveSet,
} from '../support';

const waitForDisk = (device, text: string) =>
  waitFor(() => expect(device.storage.contents()).toContain(text));

async function expectLogAfterRestart(device) {
  await waitFor(() => expect(device.storage.contents()).not.toContain('draft'));
  await restartApp(device);
  expect(await screen.findByRole('button', { name: 'New set' })).toBeVisible();
}

test('a set that was typed and filmed outlives a killed app', async () => {
  const { lifter, device } = await openLog([{}]);
  await enterSet('152.5', '3');
  await press('Upload');
  await waitForDisk(device, '.mp4');

  await restartApp(device);
  await screen.findByText('This set is not saved yet');
  await press('Save and analyse');

  await expectOnServer(lifter, [{ weightKg: 152.5, reps: 3, status: 'analysed' }, {}]);
});

test('a recording that was still in Preview outlives a killed app', async () => {
  const { device } = await openLog([{}]);
  await press('New set');
  await press('Record');
  await record();
  await waitForDisk(device, '.mp4');

  await restartApp(device);

  expect(await screen.findByText('Video added')).toBeVisible();
  expect(device.videoFolder.count()).toBe(1);
});

test('leaving a set that was brought back asks first', async () => {
  const { device } = await openLog([{}]);
  await enterSet('152.5', '3');
  await waitForDisk(device, '152.5');
  await restartApp(device);
  await screen.findByLabelText('Reps');

  router.back();

  await waitFor(() => expect(device.confirm).toHaveBeenCalled());
});

test('a saved set is not brought back', async () => {
  const { device } = await openLog([{}]);

  await saveSet('150', '3');

  await expectLogAfterRestart(device);
});

test('a discarded set is not brought back', async () => {
  const { device } = await openLog([{}]);
  await enterSet('152.5', '3');
  await waitForDisk(device, '152.5');

  router.back();

  await expectLogAfterRestart(device);
});

test('a form that was put back as it opened is not brought back', async () => {
  const { device } = await openLog([{ weightKg: 140, reps: 5 }]);
  await enterSet('152.5', '5');
  await waitForDisk(device, '152.5');

  await fillIn(/^Weight/, '140');

  await expectLogAfterRestart(device);
});
