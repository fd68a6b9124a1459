import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';

import { Button } from '@/components/ui';
import { appleId } from '@/device/apple-sign-in';

import {
  appleTokenWith,
  createTestDevice,
  openApp,
  press,
  restartApp,
  signUpLifter,
} from '../support';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: ({ givenName, familyName }) => `${givenName} ${familyName}`,
}));

const APPLE = 'Continue with Apple';

/** The phone's own nonce handling, under a button that a test can press. */
async function openOnIphone() {
  const AppleButton = ({ onPress }) => <Button label={APPLE} onPress={onPress} />;
  return openApp({
    device: await createTestDevice({ appleId: { ...appleId, Button: AppleButton } }),
  });
}

function appleVouchesFor(claims = {}) {
  signInAsync.mockImplementation(async ({ nonce }) => ({
    identityToken: await appleTokenWith({ nonce, ...claims }),
    authorizationCode: 'code',
    fullName: { givenName: 'Sam', familyName: 'Carter' },
  }));
}

test('a first Apple sign-in leads to Setup', async () => {
  appleVouchesFor();
  await openOnIphone();

  await press(APPLE);

  expect(await screen.findByText('Set up your log')).toBeOnTheScreen();
});

test("Apple's name prefills Setup, also after the app has been closed", async () => {
  appleVouchesFor();
  const { device } = await openOnIphone();
  await press(APPLE);
  await screen.findByText('Set up your log');

  await restartApp(device);

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Sam Carter');
});

test('an address that Apple has verified opens the account made with that e-mail', async () => {
  appleVouchesFor({ email: (await signUpLifter()).email });
  await openOnIphone();

  await press(APPLE);

  expect(await screen.findByRole('heading', { name: 'Log' })).toBeOnTheScreen();
});

test('a token made for another nonce signs no one in', async () => {
  appleVouchesFor({ nonce: 'another' });
  const { device } = await openOnIphone();

  await press(APPLE);

  expect(await screen.findByText('Apple sign-in did not finish')).toBeOnTheScreen();
  expect(device.keychain.contents()).toBe('');
});

test("closing Apple's sheet is no error", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
  await openOnIphone();

  await press(APPLE);

  expect(await screen.findByRole('button', { name: APPLE })).toBeEnabled();
  expect(screen.queryByText('Apple sign-in did not finish')).toBeNull();
});
