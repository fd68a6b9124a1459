import { screen, waitFor } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { ProfileScreen } from '@/features/profile/profile-screen';

import { createTestDevice, openApp, openTab, press, signUpLifter } from '../support';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@/features/profile/profile-screen', () => ({ ProfileScreen: jest.fn() }));

const findLog = () => screen.findByRole('heading', { name: 'Log' });
const findSignIn = () => screen.findByLabelText('E-mail');

describe('at launch', () => {
  test('the splash stays until the keychain has been read', async () => {
    hide.mockClear();
    const device = await createTestDevice();
    let finishReading;
    device.keychain.getItem.mockReturnValue(new Promise((resolve) => (finishReading = resolve)));

    const opening = openApp({ device });
    await waitFor(() => expect(device.keychain.getItem).toHaveBeenCalled());
    expect(hide).not.toHaveBeenCalled();

    finishReading(null);
    await opening;
    await waitFor(() => expect(hide).toHaveBeenCalled());
  });

  test('a keychain that cannot be read leads to Sign-in', async () => {
    const device = await createTestDevice();
    device.keychain.getItem.mockRejectedValue(new Error('Could not decrypt'));

    await openApp({ device });

    expect(await findSignIn()).toBeOnTheScreen();
  });
});

describe('an account that did not load', () => {
  async function openWithNoServer() {
    const device = await createTestDevice();
    device.network.loseServer();
    await openApp({ device, lifter: await signUpLifter() });
    await screen.findByText('Your account did not load');
    return device;
  }

  test('can be tried again', async () => {
    const device = await openWithNoServer();

    device.network.goOnline();
    await press('Try again');

    expect(await findLog()).toBeOnTheScreen();
  });

  test('has its failed call reported', async () => {
    const device = await openWithNoServer();

    expect(device.reportError.mock.calls.map(([error]) => error.config.url)).toContain('/me');
  });

  test('can be signed out of', async () => {
    await openWithNoServer();

    await press('Sign out');

    expect(await findSignIn()).toBeOnTheScreen();
  });
});

describe('a link to nowhere', () => {
  test('has a way to the log', async () => {
    await openApp({ lifter: await signUpLifter(), url: '/bench-press' });

    await press('Open Chalkline');

    expect(await findLog()).toBeOnTheScreen();
  });

  test('has a way to Sign-in for a lifter who is signed out', async () => {
    await openApp({ url: '/bench-press' });

    await press('Open Chalkline');

    expect(await findSignIn()).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  const crash = new TypeError('The screen is broken');

  beforeEach(() => {
    ProfileScreen.mockImplementation(() => {
      throw crash;
    });
    // React logs every error that a boundary catches.
    console.error.mockImplementation(() => {});
  });

  async function crashTheApp() {
    const { device } = await openApp({ lifter: await signUpLifter() });
    await openTab('Profile');
    await screen.findByText('Something went wrong');
    return device;
  }

  test('is reported', async () => {
    const device = await crashTheApp();

    expect(device.reportError.mock.calls).toEqual([[crash]]);
  });

  test('leaves a way back to the log', async () => {
    await crashTheApp();

    await press('Reopen Chalkline');

    expect(await findLog()).toBeOnTheScreen();
  });

  test('leaves a way back when a link opened it', async () => {
    await openApp({ lifter: await signUpLifter(), url: '/profile' });

    await press('Reopen Chalkline');

    expect(await findLog()).toBeOnTheScreen();
  });
});
