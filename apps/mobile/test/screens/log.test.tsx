import { screen } from '@testing-library/react-native';

import {
  createTestDevice,
  expectOnServer,
  findRow,
  openApp,
  openLog,
  press,
  restartApp,
  saveSet,
  signInAgain,
  signUpLifter,
} from '../support';

test('acceptance check 1: a new Log is empty, with Record and Upload', async () => {
  await openLog();

  expect(screen.getByRole('button', { name: 'Record' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeVisible();
});

test('a session shows its date, top set and best estimate under its month', async () => {
  await openLog([
    { weightKg: 140, reps: 5 },
    { weightKg: 145, reps: 1 },
  ]);

  expect(await screen.findByText('April 2025')).toBeVisible();
  expect(screen.getByRole('heading', { name: /^Tue 1 Apr/ })).toHaveTextContent(
    /Top set 145 kg × 1 · Est. 1RM 163.5 kg/,
  );
});

test('a log that did not load says so, and loads when tried again', async () => {
  const device = await createTestDevice();
  const lifter = await signUpLifter();
  await openApp({ lifter, device });
  await screen.findByText('No lifts yet');
  await device.cache.removeItem(`log:${lifter.userId}`);
  device.network.loseServer();
  await restartApp(device);
  await screen.findByText('Your log did not load');

  device.network.goOnline();
  await press('Try again');

  expect(await screen.findByText('No lifts yet')).toBeVisible();
});

test('a save shows before any call returns', async () => {
  const { device } = await openLog([{ weightKg: 200 }]);
  device.network.holdNextReply('POST /lifts');

  await saveSet('100', '5');

  expect(await findRow('100 kg × 5, Not sent yet')).toBeVisible();
});

test('with no network the app opens to the log, unsent sets included', async () => {
  const { device } = await openLog([{ weightKg: 200 }]);
  device.network.goOffline();
  await saveSet('100', '5');

  await restartApp(device);

  expect(await findRow('200 kg × 5, Current record')).toBeVisible();
  expect(await findRow('100 kg × 5, Not sent yet')).toBeVisible();
  expect(screen.getByText('1 set will send when you are back online.')).toBeVisible();
});

test('a set that meets a 401 is sent once the lifter is back', async () => {
  const { lifter, device } = await openLog();
  device.network.goOffline();
  await saveSet('100', '5');
  await lifter.post('/auth/sign-out');
  device.network.goOnline();
  await screen.findByLabelText('E-mail');

  const back = await signInAgain(lifter);
  screen.unmount();
  await openApp({ lifter: back, device });

  await expectOnServer(back, [{ weightKg: 100 }]);
});

test('a queue that cannot be read just now is left alone until it can', async () => {
  const { device } = await openLog();
  device.network.goOffline();
  await saveSet('100', '5');
  device.storage.getItem.mockRejectedValueOnce(new Error('The disk is busy.'));
  await restartApp(device);
  await screen.findByText('Your log did not open');

  await press('Try again');

  expect(await findRow(/^100 kg × 5/)).toBeVisible();
});
