import { createContext } from 'react';

import { useProvided } from '@/use-provided';

import type { Confirm } from './confirm';
import type { KeyValueStore } from './key-value-store';
import type { WatchNetwork } from './network';
import type { ShareFile } from './share-sheet';

/** What only a phone has. An entry point hands in the real thing or a stand-in. */
export interface Device {
  apiUrl: string;
  /** Holds the sign-in. */
  keychain: KeyValueStore;
  /** Small, for the queue and the last leaderboard. */
  storage: KeyValueStore;
  /** Roomy, for the copy of the log, so that a long log never crowds out the queue. */
  cache: KeyValueStore;
  watchNetwork: WatchNetwork;
  confirm: Confirm;
  shareFile: ShareFile;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useProvided(DeviceContext, 'device');
}
