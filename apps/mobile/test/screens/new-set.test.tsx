import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterSet, expectOnServer, fillIn, findRow, openLog, press, saveSet } from '../support';

test('acceptance check 2: 140 kg × 5 shows an estimated 1RM of 163.5 kg and 700 kg of volume', async () => {
  await openLog();

  await saveSet('140', '5');
  await press(/^140 kg × 5/);

  await screen.findByText('Volume');
  expect(screen.getByText('163.5 kg')).toBeVisible();
  expect(screen.getByText('700 kg')).toBeVisible();
});

test('two taps repeat the last set', async () => {
  const { lifter } = await openLog([{ weightKg: 102.05828325, reps: 3, note: 'Belt' }]);

  await press('New set');
  await press('Save set');

  await expectOnServer(lifter, [{ weightKg: 102.05828325, reps: 3, note: null }, { note: 'Belt' }]);
});

test('the estimate follows the steppers', async () => {
  await openLog([], { unit: 'lb' });
  await enterSet('220', '9');

  await press('Add 5 lb');
  await press('Add a rep');

  expect(await screen.findByText('300 lb')).toBeVisible();
});

test('a set can be back-dated and given a note', async () => {
  const { lifter } = await openLog();
  await enterSet('65,5', '8');

  await press(/^Date/);
  await fillIn('Day', '2025-03-09');
  await fillIn('Note', ' Straps ');
  await press('Save set');

  await expectOnServer(lifter, [{ weightKg: 65.5, performedAt: '2025-03-09', note: 'Straps' }]);
});

test('each mistake is shown at its field', async () => {
  await openLog();
  await enterSet('601', '21');

  await press('Save set');

  expect(await screen.findByText('Enter at most 600 kg.')).toBeVisible();
  expect(screen.getByText('Enter 1 to 20 reps.')).toBeVisible();
});

test('a day in the future is refused', async () => {
  await openLog();
  await enterSet('140', '5');

  await press(/^Date/);
  await fillIn('Day', '2999-01-01');
  await press('Save set');

  expect(await screen.findByText('The date cannot be in the future.')).toBeVisible();
});

test('a double tap on Save saves once', async () => {
  const { lifter, device } = await openLog();
  await enterSet('140', '5');
  const save = screen.getByRole('button', { name: 'Save set' });

  fireEvent.press(save);
  fireEvent.press(save);

  await findRow('140 kg × 5, Current record');
  expect(await lifter.readLog()).toHaveLength(1);
  expect(device.celebrate).toHaveBeenCalledTimes(1);
});

test('where the queue cannot be written, the form says so and keeps what was typed', async () => {
  const { lifter, device } = await openLog();
  await enterSet('142.5', '4');
  device.storage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

  await press('Save set');
  await screen.findByText('The set was not saved');
  await press('Save set');

  await expectOnServer(lifter, [{ weightKg: 142.5, reps: 4 }]);
});

test('a lifter who would lose typed text is asked, and can stay', async () => {
  const { lifter, device } = await openLog();
  await enterSet('140', '5');
  device.confirm.mockResolvedValueOnce(false);

  router.back();
  await waitFor(() => expect(device.confirm).toHaveBeenCalled());
  await press('Save set');

  await expectOnServer(lifter, [{ weightKg: 140 }]);
});

test('an untouched form is left with no question', async () => {
  const { device } = await openLog([{}]);
  await press('New set');
  await screen.findByLabelText('Reps');

  router.back();

  await screen.findByRole('button', { name: 'New set' });
  expect(device.confirm).not.toHaveBeenCalled();
});

test('discarding the form removes its video from the phone', async () => {
  const { device } = await openLog([{}]);
  await press('New set');
  await press('Upload');
  await screen.findByText('Video added');

  router.back();

  await screen.findByRole('button', { name: 'New set' });
  expect(device.videoFolder.count()).toBe(0);
});

test('variant and RPE chosen offline reach the server', async () => {
  const { lifter, device } = await openLog();
  device.network.goOffline();
  await enterSet('100', '8');

  await press(/^Variant/);
  await press('Romanian', 'radio');
  await press(/^Effort/);
  await press('RPE 7.5', 'radio');
  await press('Save set');
  device.network.goOnline();

  await expectOnServer(lifter, [{ variant: 'romanian', rpe: 7.5 }]);
});

test('Edit can turn a record into a warm-up', async () => {
  const { lifter } = await openLog([{ rpe: 8 }]);
  await press(/^140 kg × 5/);
  await press('Edit');

  await press('Warm-up', 'checkbox');
  await press('Save changes');

  await expectOnServer(lifter, [{ warmUp: true, rpe: 8, isPrWeight: false }]);
});

test("last time's session is repeated in two taps a set", async () => {
  const lastTime = [
    { weightKg: 60, reps: 5, warmUp: true },
    { weightKg: 180, reps: 3, warmUp: false },
    { weightKg: 100, reps: 8, variant: 'romanian' },
  ];
  const { lifter } = await openLog(lastTime);

  for (const save of ['Save warm-up', 'Save set', 'Save set']) {
    await press('New set');
    await press(save);
  }

  await expectOnServer(lifter, [...lastTime, ...lastTime].reverse());
});

test('a chip fills the form with its set', async () => {
  const romanian = { weightKg: 100, reps: 8, variant: 'romanian' };
  const { lifter } = await openLog([{}, romanian]);
  await press('New set');

  await press(/^Last time, 100 kg × 8/);
  await press('Save set');

  await expectOnServer(lifter, [romanian, romanian, {}]);
});

test('a weight typed over a suggested warm-up is a working set', async () => {
  const { lifter } = await openLog([{ weightKg: 60, warmUp: true }, {}]);

  await saveSet('185', '3');

  await expectOnServer(lifter, [{ weightKg: 185, warmUp: false }, {}, {}]);
});

test('a warm-up that the lifter chose stays one when its weight changes', async () => {
  await openLog([{}]);
  await press('New set');

  await press('Warm-up', 'checkbox');
  await fillIn(/^Weight/, '60');

  await screen.findByText('300 kg');
  expect(screen.getByRole('checkbox', { name: 'Warm-up' })).toBeChecked();
});

test("a warm-up's chip brings its flag", async () => {
  const { lifter } = await openLog([{}, { weightKg: 60, warmUp: true }]);
  await press('New set');

  await press(/^Last time, 60 kg/);
  await press('Save warm-up');

  await expectOnServer(lifter, [{ weightKg: 60, warmUp: true }, {}, {}]);
});

test('the plates for each side follow the weight', async () => {
  await openLog([], { unit: 'lb' });

  await enterSet('370', '1');

  expect(await screen.findByText('3 × 45 + 25 + 2.5')).toBeVisible();
});

describe('a back-dated set', () => {
  async function saveBackDated() {
    const { lifter } = await openLog([{ weightKg: 200 }]);
    await enterSet('100', '5');
    await press(/^Date/);
    await fillIn('Day', '2025-03-09');
    await press('Save set');
    return lifter;
  }

  test('is confirmed with its day', async () => {
    await saveBackDated();

    expect(await screen.findByText('Saved 100 kg × 5 to Sun 9 Mar 2025')).toBeOnTheScreen();
  });

  test('leaves its day chosen for the next', async () => {
    const lifter = await saveBackDated();

    await saveSet('110', '5');

    await expectOnServer(lifter, [{}, { weightKg: 110, performedAt: '2025-03-09' }, {}]);
  });
});
