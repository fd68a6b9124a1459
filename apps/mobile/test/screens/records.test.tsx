import { toKg } from '@chalkline/shared';
import { screen } from '@testing-library/react-native';

import {
  enterSet,
  expectOnServer,
  fillIn,
  findRow,
  openLog,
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

test('225 lb a second time gets no banner', async () => {
  await openLog([{ weightKg: toKg(225, 'lb'), reps: 5 }], { unit: 'lb' });

  await saveSet('225', '5');

  expect(screen.queryByText(BANNER)).toBeNull();
});

test('a back-dated set that has since been beaten gets a flag but no banner', async () => {
  await openLog([{ weightKg: 140, performedAt: '2025-04-01' }]);
  await enterSet('130', '5');
  await press(/^Date/);
  await fillIn('Day', '2025-03-01');

  await press('Save set');

  await findRow('130 kg × 5, Past record');
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('nothing passes for a record before the log has loaded', async () => {
  const { lifter, device } = await openLog([{ weightKg: 200 }]);
  await device.cache.removeItem(`log:${lifter.userId}`);
  device.network.goOffline();
  await restartApp(device);

  await saveSet('60', '5');

  expect(screen.queryByText(BANNER)).toBeNull();
  expect(await findRow('60 kg × 5, Not sent yet')).toBeVisible();
});
