import { toKg } from '@chalkline/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillIn, openApp, press, restartApp, signUpLifter } from '../support';

/** Not a round number of kilograms, so that any rounding on the way shows. */
const BODYWEIGHT_KG = toKg(151, 'lb');

async function openProfile(sets = []) {
  const lifter = await signUpLifter({ bodyweightKg: BODYWEIGHT_KG });
  for (const set of sets) await lifter.saveLift(set);
  const { device } = await openApp({ lifter, url: '/profile' });
  return { lifter, device };
}

function expectSaved(lifter, fields) {
  return waitFor(async () => expect((await lifter.get('/me')).body).toMatchObject(fields));
}

async function edit(row: RegExp, field: string, text: string) {
  await press(row);
  await fillIn(field, text);
  await press('Save');
}

test('Profile opens with the volume of every set ever logged', async () => {
  await openProfile([
    { weightKg: 140, reps: 5, performedAt: '2020-03-02' },
    { weightKg: 150, reps: 3 },
  ]);

  expect(await screen.findByText('1,150 kg')).toBeOnTheScreen();
  expect(screen.getByText('Since 2 Mar 2020')).toBeOnTheScreen();
});

test('a new name shows on Profile', async () => {
  await openProfile();

  await edit(/^Name/, 'Display name', ' Samira ');

  expect(await screen.findByText('Samira')).toBeOnTheScreen();
});

test('a new bodyweight shows on Profile', async () => {
  await openProfile();

  await edit(/^Bodyweight/, 'Bodyweight (kg)', '70.25');

  expect(await screen.findByText('70.25 kg')).toBeOnTheScreen();
});

test('emptying the bodyweight removes it', async () => {
  await openProfile();

  await edit(/^Bodyweight/, 'Bodyweight (kg)', ' ');

  expect(await screen.findByText('Not set')).toBeOnTheScreen();
});

test('changing the name leaves the bodyweight exactly as it was', async () => {
  const { lifter } = await openProfile();

  await edit(/^Name/, 'Display name', 'Samira');

  await expectSaved(lifter, { displayName: 'Samira', bodyweightKg: BODYWEIGHT_KG });
});

test('changing the unit converts the bodyweight only on screen', async () => {
  const { lifter } = await openProfile();

  await press('Pounds', 'radio');

  expect(await screen.findByText('151 lb')).toBeOnTheScreen();
  await expectSaved(lifter, { unit: 'lb', bodyweightKg: BODYWEIGHT_KG });
});

test('saving an untouched bodyweight does not round it', async () => {
  const { lifter } = await openProfile();

  await press(/^Bodyweight/);
  await press('Save');
  await screen.findByText('68.49 kg');

  await expectSaved(lifter, { bodyweightKg: BODYWEIGHT_KG });
});

test('the leaderboard switch saves by itself', async () => {
  const { lifter } = await openProfile();

  fireEvent(await screen.findByRole('switch'), 'valueChange', false);

  await expectSaved(lifter, { leaderboardOptIn: false });
});

test('a change of unit shows before the server answers', async () => {
  const { device } = await openProfile();
  device.network.holdNextReply('PATCH /me');

  await press('Pounds', 'radio');

  expect(await screen.findByRole('radio', { name: 'Pounds', checked: true })).toBeOnTheScreen();
});

test('an opt-out that was not saved is not shown as made', async () => {
  const { device } = await openProfile();
  device.network.goOffline();

  fireEvent(await screen.findByRole('switch'), 'valueChange', false);

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('the profile is there when the app opens offline', async () => {
  const { device } = await openProfile();
  await waitFor(() => expect(device.cache.contents()).toContain('Sam'));

  device.network.goOffline();
  await restartApp(device, '/profile');

  expect(await screen.findByText('Sam')).toBeOnTheScreen();
});

test('a typed name is not lost without a question', async () => {
  const { device } = await openProfile();
  device.confirm.mockResolvedValue(false);
  await press(/^Name/);
  await fillIn('Display name', 'Samira');

  await act(async () => router.back());

  expect(device.confirm).toHaveBeenCalled();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Samira');
});
