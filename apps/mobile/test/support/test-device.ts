import type { Device } from '@/device/device';

import { createMemoryStore } from '../stand-ins/key-value-store';
import { createNetwork } from '../stand-ins/network';
import { serverUrl } from './server';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

const networks = [];
afterEach(() => networks.splice(0).forEach((network) => network.close()));

/** A new phone: online, with empty stores and a lifter who says yes to every question. */
export async function createTestDevice(changes: Partial<Device> = {}) {
  const network = await createNetwork(serverUrl);
  networks.push(network);
  return {
    network,
    apiUrl: network.url,
    watchNetwork: network.watch,
    keychain: createMemoryStore(),
    storage: createMemoryStore(),
    cache: createMemoryStore(),
    confirm: jest.fn(async () => true),
    shareFile: jest.fn(async () => {}),
    ...changes,
  };
}
