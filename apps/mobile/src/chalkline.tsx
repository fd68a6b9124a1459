import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { DeviceContext, type Device } from '@/device/device';

const routes = require.context('./app');

/** The whole app, on the device that its entry point hands in. */
export function Chalkline({ device }: { device: Device }): ReactNode {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
