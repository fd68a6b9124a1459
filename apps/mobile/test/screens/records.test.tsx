import { screen } from '@testing-library/react-native';

import {
  expectOnServer,
  findRow,
  forgetLog,
  openLog,
  openTab,
  press,
  restartApp,
  saveSet,
} from '../support';

const BANNER = 'New personal record';

test('acceptance check 3: 145 kg after a best of 140 kg gets the banner and the flag', async () => {
  const { lifter } = await openLog([{ weightKg: 140 }]);

  await saveSet('145', '1');

  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  await expectOnServer(lifter, [{ weightKg: 145, isPrWeight: true }, { weightKg: 140 }]);
});

test('acceptance check 4: deleting 145 kg gives the standing record back to 140 kg', async () => {
  const { lifter } = await openLog([
    { weightKg: 140, reps: 1 },
    { weightKg: 145, reps: 1 },
  ]);
  await findRow('140 kg × 1, Past record');

  await press(/^145 kg × 1/);
  await press('Delete set');

  expect(await findRow('140 kg × 1, Current record')).toBeVisible();
  await expectOnServer(lifter, [{ weightKg: 140, isPrWeight: true }]);
});

test('a record gets its banner and haptic offline too', async () => {
  const { device } = await openLog([{ weightKg: 140, reps: 5 }]);
  device.network.goOffline();

  await saveSet('140', '6');

  expect(screen.getByText('140 kg × 6 takes your estimated 1RM to 168 kg.')).toBeOnTheScreen();
  expect(device.celebrate).toHaveBeenCalled();
});

test('the banner goes when its set is deleted', async () => {
  await openLog([{}]);
  await saveSet('145', '1');

  await press(/^145 kg × 1/);
  await press('Delete set');

  await findRow('140 kg × 5, Current record');
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('the banner goes when its lifter signs out', async () => {
  await openLog([{}]);
  await saveSet('145', '1');

  await openTab('Profile');
  await press(/^Sign out/);

  await screen.findByLabelText('E-mail');
  expect(screen.queryByText(BANNER)).toBeNull();
});

test("Records lists a variant's best for each rep count, and opens its set", async () => {
  await openLog([{}, { weightKg: 100, reps: 8, variant: 'romanian', note: 'Straps' }]);
  await openTab('Progress');
  await press(/^Records/);
  await screen.findByRole('button', { name: '3 reps, 140 kg, In a set of 5' });

  await press('Romanian', 'radio');
  await press('8 reps, 100 kg, 1 Apr 2025');

  expect(await screen.findByText('Straps')).toBeVisible();
});

test('nothing passes for a record before the log has loaded', async () => {
  const { device } = await openLog([{ weightKg: 200 }]);
  await forgetLog(device);
  device.network.goOffline();
  await restartApp(device);

  await saveSet('60', '5');

  expect(screen.queryByText(BANNER)).toBeNull();
  expect(await findRow('60 kg × 5, Not sent yet')).toBeVisible();
});
