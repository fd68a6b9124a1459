import { readdirSync } from 'node:fs';
import path from 'node:path';

import { render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { KEYCHAIN_KEY } from '@/data/sign-in/sign-in-store';
import { DeviceContext } from '@/device/device';

import type { Lifter } from './server';
import { createTestDevice, type TestDevice } from './test-device';

const ROUTES_DIR = path.join(__dirname, '../../src/app');

/** The app's real routes, as Metro's `require.context` hands them to the router. */
const routes = Object.assign((file) => jest.requireActual(path.join(ROUTES_DIR, file)), {
  keys: () =>
    readdirSync(ROUTES_DIR, { recursive: true })
      .filter((file) => file.endsWith('.tsx'))
      .map((file) => `./${file}`),
});

interface AppOptions {
  /** Opens the app signed in as this lifter. */
  lifter?: Lifter;
  url?: string;
  device?: TestDevice;
}

/** Launches the app, and waits until it shows a screen. */
export async function openApp({ lifter, url = '/', device }: AppOptions = {}) {
  device ??= await createTestDevice();
  if (lifter) {
    const { token, userId } = lifter;
    await device.keychain.setItem(KEYCHAIN_KEY, JSON.stringify({ token, userId }));
  }
  render(
    <DeviceContext value={device}>
      <ExpoRoot context={routes} location={url} />
    </DeviceContext>,
  );
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return { device };
}

/** Closes the app and launches it again. Only what it has written to the device is left. */
export async function restartApp(device: TestDevice, url?: string) {
  screen.unmount();
  await openApp({ device, url });
}
