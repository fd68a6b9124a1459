import { toKg } from '@chalkline/shared';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, fillIn, openApp, press, signUpLifter } from '../support';

async function openSetup() {
  const lifter = await signUpLifter(null);
  const { device } = await openApp({ lifter });
  await fillIn('Display name', 'Sam');
  return { lifter, device };
}

async function saveAndRead(lifter) {
  await press('Save');
  await screen.findByRole('heading', { name: 'Log' });
  return (await lifter.get('/me')).body;
}

test('a name alone completes Setup, in kg and on the leaderboard', async () => {
  const { lifter } = await openSetup();

  expect(await saveAndRead(lifter)).toMatchObject({
    displayName: 'Sam',
    unit: 'kg',
    bodyweightKg: null,
    leaderboardOptIn: true,
  });
});

test('a bodyweight is read in the chosen unit, with a comma as its decimal mark', async () => {
  const { lifter } = await openSetup();

  await press('Pounds', 'radio');
  await fillIn('Bodyweight (lb)', '181,5');

  expect(await saveAndRead(lifter)).toMatchObject({ unit: 'lb', bodyweightKg: toKg(181.5, 'lb') });
});

test('a lifter can stay off the leaderboard from the start', async () => {
  const { lifter } = await openSetup();

  fireEvent(screen.getByRole('switch'), 'valueChange', false);

  expect(await saveAndRead(lifter)).toMatchObject({ leaderboardOptIn: false });
});

test('where another phone has finished Setup first, its profile stands', async () => {
  const { lifter } = await openSetup();
  const first = { displayName: 'Kim', unit: 'lb', bodyweightKg: 80, leaderboardOptIn: false };
  await lifter.post('/me', first);

  expect(await saveAndRead(lifter)).toMatchObject(first);
  expect(await screen.findByText('This account was already set up')).toBeOnTheScreen();
});

test('an offensive name is refused on its field', async () => {
  await openSetup();

  await fillIn('Display name', 'shithead');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/offensive/);
});

test('a name that is too short is refused on its field', async () => {
  await openSetup();

  await fillIn('Display name', ' Al ');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Use 3 to 20 characters/);
});

test('the bodyweight limit is given in the chosen unit', async () => {
  await openSetup();

  await press('Pounds', 'radio');
  await fillIn('Bodyweight (lb)', '900');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at most 881.84 lb/);
});

test("the server's refusal lands on its field", async () => {
  const { device } = await openSetup();
  device.network.answerNext('POST /me', 422, {
    message: 'Refused.',
    fields: { bodyweightKg: 'Weigh yourself again.' },
  });

  await press('Save');

  expect(await screen.findByHintText('Weigh yourself again.')).toHaveAccessibleName(
    'Bodyweight (kg)',
  );
});

test('a failed save says so and keeps what was typed', async () => {
  const { device } = await openSetup();
  device.network.goOffline();

  await press('Save');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sam');
});

test('a lifter can sign out from Setup', async () => {
  await openSetup();

  await press('Sign out');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test("a proxy's 404 does not send a lifter back to Setup", async () => {
  const device = await createTestDevice();
  device.network.showSignInPageNext('GET /me', 404);

  await openApp({ device, lifter: await signUpLifter() });

  expect(await screen.findByText('Your account did not load')).toBeOnTheScreen();
});
