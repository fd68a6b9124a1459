import type { Device } from '@/device/device';

import { createVideoFolders } from '../../../../test/stand-ins/video-folders';
import { createCamera } from '../stand-ins/camera';
import { createCsvFiles } from '../stand-ins/csv-files';
import { DayPicker } from '../stand-ins/day-picker';
import { createMemoryStore } from '../stand-ins/key-value-store';
import { createNetwork } from '../stand-ins/network';
import { sampleVideoUri, serverUrl } from './server';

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
    keepAwake: jest.fn(() => jest.fn()),
    confirm: jest.fn(async () => true),
    captureView: jest.fn(async () => 'file:///card.png'),
    shareFile: jest.fn(async () => {}),
    csvFiles: createCsvFiles(),
    clipFiles: {
      download: jest.fn(async (url, fileName) => `file:///${fileName}`),
      saveToLibrary: jest.fn(async () => 'saved'),
      erase: jest.fn(async () => {}),
    },
    appleId: null,
    reportError: jest.fn(),
    camera: createCamera(sampleVideoUri),
    beep: jest.fn(),
    pickVideo: jest.fn(async () => ({ uri: sampleVideoUri, bytes: 50_000, durationSeconds: 1 })),
    videoFolder: createVideoFolders(),
    DayPicker,
    celebrate: jest.fn(),
    openSettings: jest.fn(async () => {}),
    ...changes,
  };
}
